import { useContext } from 'react';

import { AppThemeContext } from './appThemeContext';
import type { AppTheme } from './buildAppTheme';

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}
