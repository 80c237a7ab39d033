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

export interface ThemeAdapters {
  /** Null except on Android 12 and later. */
  getWallpaperPalettes(): DynamicPalettes | null;
  derivePalettes(seedColour: string): DynamicPalettes;
  /** Applies the user's theme to native menus, pickers and keyboards. */
  setNativeScheme(scheme: 'system' | 'light' | 'dark'): void;
  /** The window shows behind the app during rotations and screen transitions. */
  setWindowColour(colour: string): Promise<void>;
}
