import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { XIcon } from '../../components/icons';
import { spacing } from '../../theme/tokens';

export function CanvasHeader({ children }: { children?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={XIcon}
        iconSize={24}
        label="Close drawing"
        onPress={() => navigation.goBack()}
        style={styles.closeButton}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  closeButton: { marginRight: 'auto' },
});
