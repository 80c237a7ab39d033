import type { DynamicPalette } from '../platform/theme/themeAdapters';
import { blendColours } from './colourMath';
import { NOTE_PALETTES, type NotePalettes } from './notePalettes';
import { type ColourScheme, DEFAULT_COLOURS, type ThemeColours } from './themeColours';

export interface AppTheme {
  scheme: ColourScheme;
  colours: ThemeColours;
  notePalettes: NotePalettes;
}

interface AppThemeOptions {
  scheme: ColourScheme;
  dynamicPalette: DynamicPalette | null;
}

export const LIGHT_THEME = buildAppTheme({ scheme: 'light', dynamicPalette: null });

export function buildAppTheme({ scheme, dynamicPalette }: AppThemeOptions): AppTheme {
  return {
    scheme,
    colours: dynamicPalette ? buildDynamicColours(scheme, dynamicPalette) : DEFAULT_COLOURS[scheme],
    notePalettes: NOTE_PALETTES[scheme],
  };
}

/** Material fixes the tone of `primary`, so these tints keep their contrast for every hue. */
function buildDynamicColours(scheme: ColourScheme, palette: DynamicPalette): ThemeColours {
  const defaults = DEFAULT_COLOURS[scheme];
  const { primary, onPrimary, inversePrimary } = palette;
  const isDark = scheme === 'dark';
  return {
    ...defaults,
    accent: primary,
    onAccent: onPrimary,
    accentTint: blendColours(defaults.surface, primary, 0.17),
    inverseAccent: isDark ? primary : inversePrimary,
    background: blendColours(isDark ? defaults.background : defaults.surface, primary, 0.07),
    sheetBackground: blendColours(isDark ? defaults.background : defaults.surface, primary, 0.09),
    surface: blendColours(defaults.surface, primary, isDark ? 0.06 : 0.01),
    fill: blendColours(defaults.fill, primary, 0.03),
    separator: blendColours(defaults.separator, primary, 0.06),
  };
}
