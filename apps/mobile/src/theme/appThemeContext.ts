import { createContext } from 'react';

import { buildAppTheme } from './buildAppTheme';

/** The default lets the recovery screens render before the settings have loaded. */
export const AppThemeContext = createContext(
  buildAppTheme({ scheme: 'light', dynamicPalette: null }),
);
