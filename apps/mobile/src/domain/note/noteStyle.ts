/** Swatch order. Sorting by colour follows this order. */
export const NOTE_COLOURS = [
  'white',
  'red',
  'orange',
  'yellow',
  'green',
  'teal',
  'blue',
  'purple',
  'pink',
  'grey',
] as const;

export const NOTE_SHAPES = [
  'rounded',
  'square',
  'stickyNote',
  'perforatedPaper',
  'frostedGlass',
  'washiTape',
  'foldedCorner',
  'tornEdge',
  'ticket',
  'indexCard',
  'spiralNotebook',
  'speechBubble',
  'postageStamp',
] as const;

export const NOTE_PATTERNS = [
  'none',
  'blueprint',
  'topography',
  'mountains',
  'dots',
  'grid',
  'ruled',
  'waves',
  'honeycomb',
  'stripes',
  'confetti',
  'stars',
  'leaves',
] as const;

export type NoteColour = (typeof NOTE_COLOURS)[number];
export type NoteShape = (typeof NOTE_SHAPES)[number];
export type NotePattern = (typeof NOTE_PATTERNS)[number];

export interface NoteStyle {
  colour: NoteColour;
  shape: NoteShape;
  pattern: NotePattern;
}
