/** The Material 3 roles that dynamic colour needs, for one scheme, as `#RRGGBB`. */
export interface DynamicPalette {
  primary: string;
  onPrimary: string;
  inversePrimary: string;
}

export interface DynamicPalettes {
  light: DynamicPalette;
  dark: DynamicPalette;
}

export interface PaletteSource {
  /** Null except on Android 12 and later. */
  getWallpaperPalettes(): DynamicPalettes | null;
  derivePalettes(seedColour: string): DynamicPalettes;
}
