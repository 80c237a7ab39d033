import { createContext } from 'react';

import { LIGHT_THEME } from './buildAppTheme';

export const AppThemeContext = createContext(LIGHT_THEME);
