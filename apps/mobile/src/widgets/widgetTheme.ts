import type { NoteColour } from '../domain/note/noteStyle';
import { NOTE_PALETTES } from '../theme/notePalettes';
import { type ColourScheme, DEFAULT_COLOURS } from '../theme/themeColours';

export type HexColour = `#${string}`;

export interface WidgetTheme {
  background: HexColour;
  text: HexColour;
  secondaryText: HexColour;
  accent: HexColour;
  onAccent: HexColour;
  notePalettes: Record<NoteColour, { fill: HexColour; foreground: HexColour }>;
}

/** Widgets follow the system's scheme, like the home screen around them. */
export const WIDGET_THEMES: Record<ColourScheme, WidgetTheme> = {
  light: buildWidgetTheme('light'),
  dark: buildWidgetTheme('dark'),
};

function buildWidgetTheme(scheme: ColourScheme): WidgetTheme {
  const {
    sheetBackground: background,
    text,
    secondaryText,
    accent,
    onAccent,
  } = DEFAULT_COLOURS[scheme];
  const notePalettes = NOTE_PALETTES[scheme];
  return { background, text, secondaryText, accent, onAccent, notePalettes } as WidgetTheme;
}
