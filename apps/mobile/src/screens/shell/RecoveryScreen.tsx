import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ErrorView } from '../../components/ErrorView';
import { AppThemeProvider } from '../../theme/AppThemeProvider';
import { buildAppTheme } from '../../theme/buildAppTheme';

interface RecoveryScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

/** Uses the system's theme, because it must render when the settings could not be loaded. */
export function RecoveryScreen({ title, message, onRetry }: RecoveryScreenProps): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useMemo(() => buildAppTheme({ scheme, dynamicPalette: null }), [scheme]);
  return (
    <AppThemeProvider theme={theme}>
      <SafeAreaView style={[styles.screen, { backgroundColor: theme.colours.background }]}>
        <ErrorView title={title} message={message} onRetry={onRetry} />
      </SafeAreaView>
    </AppThemeProvider>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
