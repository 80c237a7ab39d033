export const DEFAULT_SEED_COLOUR = '#6B4EC7';

/** The colours that a dynamic palette can derive from where there is no wallpaper palette. */
export const SEED_COLOURS = [
  { name: 'Violet', colour: DEFAULT_SEED_COLOUR },
  { name: 'Indigo', colour: '#3B55C9' },
  { name: 'Ocean', colour: '#006C99' },
  { name: 'Lagoon', colour: '#00756A' },
  { name: 'Forest', colour: '#2E7531' },
  { name: 'Olive', colour: '#6B6B00' },
  { name: 'Amber', colour: '#9A5B00' },
  { name: 'Brick', colour: '#B53D26' },
  { name: 'Rose', colour: '#BA2A63' },
  { name: 'Plum', colour: '#953AA3' },
] as const;
