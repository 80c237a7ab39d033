import { NOTE_COLOURS, type NoteColour } from '../domain/note/noteStyle';
import { blendColours } from './colourMath';
import type { ColourScheme } from './themeColours';

export interface NotePalette {
  fill: string;
  /** Colours chips, patterns and secondary text on `fill`. */
  foreground: string;
}

export type NotePalettes = Record<NoteColour, NotePalette>;

export const NOTE_PALETTES: Record<ColourScheme, NotePalettes> = {
  light: {
    white: { fill: '#FFFFFF', foreground: '#55555C' },
    red: { fill: '#FFDAD6', foreground: '#9A2A20' },
    orange: { fill: '#FFE2C2', foreground: '#854600' },
    yellow: { fill: '#FFF2B3', foreground: '#6B5600' },
    green: { fill: '#D8F2D2', foreground: '#23622B' },
    teal: { fill: '#CDF0EC', foreground: '#0B605A' },
    blue: { fill: '#D6E8FF', foreground: '#15519F' },
    purple: { fill: '#E7DEFF', foreground: '#5A3BAA' },
    pink: { fill: '#FFDDEE', foreground: '#962662' },
    grey: { fill: '#E3E4E9', foreground: '#4C4F58' },
  },
  dark: {
    white: { fill: '#1C1C1E', foreground: '#B4B4BC' },
    red: { fill: '#44201D', foreground: '#FFB4AB' },
    orange: { fill: '#432A10', foreground: '#FFC48A' },
    yellow: { fill: '#3B3410', foreground: '#EBD675' },
    green: { fill: '#1B351E', foreground: '#A3DBA0' },
    teal: { fill: '#113533', foreground: '#8BD9D0' },
    blue: { fill: '#162C4A', foreground: '#A6C9FF' },
    purple: { fill: '#2E2449', foreground: '#CDBBFF' },
    pink: { fill: '#432033', foreground: '#FFB0D6' },
    grey: { fill: '#2E3035', foreground: '#C3C6CF' },
  },
};

/** Opaque, so that it hides the note's pattern behind a chip's small text. */
export function getChipColour({ fill, foreground }: NotePalette): string {
  return blendColours(fill, foreground, 0.13);
}

const TAG_COLOURS = NOTE_COLOURS.filter((colour) => colour !== 'white' && colour !== 'grey');

/** Hashes `tagName`, so that a tag has the same swatch on every device. */
export function getTagColour(tagName: string): NoteColour {
  let hash = 0;
  for (const character of tagName.toLowerCase()) {
    hash = (hash * 29 + character.charCodeAt(0)) % 65521;
  }
  return TAG_COLOURS[hash % TAG_COLOURS.length] ?? 'blue';
}
