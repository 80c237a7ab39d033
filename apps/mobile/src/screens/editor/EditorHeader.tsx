import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { ChevronLeftIcon, XIcon } from '../../components/icons';
import { spacing } from '../../theme/tokens';

export interface EditorNavigationProps {
  /** True beside the list on a tablet. */
  isEmbedded?: boolean;
  onClose(): void;
}

export function EditorHeader({
  isEmbedded,
  onClose,
  children,
}: EditorNavigationProps & { children?: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        { marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right },
      ]}
    >
      {isEmbedded ? (
        <IconButton icon={XIcon} label="Close note" onPress={onClose} />
      ) : (
        <IconButton icon={ChevronLeftIcon} iconSize={26} label="Back" onPress={onClose} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
});
