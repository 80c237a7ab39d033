import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { AppThemeProvider } from '../../theme/AppThemeProvider';
import { buildAppTheme } from '../../theme/buildAppTheme';

export function SettingsThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useMemo(() => buildAppTheme({ scheme, dynamicPalette: null }), [scheme]);
  return <AppThemeProvider theme={theme}>{children}</AppThemeProvider>;
}
