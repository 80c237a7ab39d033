import {
  createMaterial3Theme,
  getMaterial3Theme,
  isDynamicThemeSupported,
} from '@pchmn/expo-material3-theme';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { ThemeAdapters } from '../../theme/themeAdapters';

export function createThemeAdapters(): ThemeAdapters {
  return {
    getWallpaperPalettes: () => (isDynamicThemeSupported ? getMaterial3Theme() : null),
    derivePalettes: createMaterial3Theme,
    setNativeScheme: (scheme) =>
      Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
    setWindowColour: setBackgroundColorAsync,
  };
}
