import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';

interface LoadingViewProps {
  message?: string;
}

export function LoadingView({ message }: LoadingViewProps): ReactElement {
  const { colours } = useAppTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={message ?? 'Loading'} color={colours.secondaryText} />
      {message ? (
        <AppText variant="callout" colour="secondaryText" style={styles.message}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  message: { textAlign: 'center' },
});
