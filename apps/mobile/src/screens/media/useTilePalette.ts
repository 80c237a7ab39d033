import type { NoteColour } from '../../domain/note/noteStyle';
import { blendColours } from '../../theme/colourMath';
import type { NotePalette } from '../../theme/notePalettes';
import { useAppTheme } from '../../theme/useAppTheme';

/** The colours of a tile or bar on a note of `colour`. */
export function useTilePalette(colour: NoteColour): NotePalette {
  const { scheme, colours, notePalettes } = useAppTheme();
  const { fill, foreground } = notePalettes[colour];
  const isWhite = colour === 'white';
  const lightFill = isWhite ? colours.background : blendColours(fill, colours.surface, 0.7);
  return {
    fill: scheme === 'dark' ? blendColours(fill, colours.text, 0.08) : lightFill,
    foreground: isWhite ? colours.accent : foreground,
  };
}
