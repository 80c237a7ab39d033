import {
  createMaterial3Theme,
  getMaterial3Theme,
  isDynamicThemeSupported,
} from '@pchmn/expo-material3-theme';

import type { PaletteSource } from '../paletteSource';

export function createMaterialPaletteSource(): PaletteSource {
  return {
    getWallpaperPalettes: () => (isDynamicThemeSupported ? getMaterial3Theme() : null),
    derivePalettes: (seedColour) => createMaterial3Theme(seedColour),
  };
}
