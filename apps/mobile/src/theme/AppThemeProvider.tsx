import type { ReactElement, ReactNode } from 'react';

import { AppThemeContext } from './appThemeContext';
import type { AppTheme } from './buildAppTheme';

interface AppThemeProviderProps {
  theme: AppTheme;
  children: ReactNode;
}

export function AppThemeProvider({ theme, children }: AppThemeProviderProps): ReactElement {
  return <AppThemeContext value={theme}>{children}</AppThemeContext>;
}
