// The mark is a page with a folded corner and an ink drop that is also a pen nib.
// `AppLogo` and the store icons both draw these paths, in a 100 × 100 box.

export const LOGO_PATHS = {
  page: 'M32 19H57L76 38V73a8 8 0 0 1 -8 8H32a8 8 0 0 1 -8 -8V27a8 8 0 0 1 8 -8Z',
  fold: 'M57 19L76 38H63a6 6 0 0 1 -6 -6Z',
  nib: 'M49.1 37.6C45.5 45 37 52 37 60.5a13 13 0 0 0 26 0C63 52 54.5 45 50.9 37.6V56.7a3.4 3.4 0 1 1 -1.8 0Z',
} as const;

export const LOGO_COLOURS = {
  gradientStart: '#2B8CFF',
  gradientEnd: '#004FB0',
  page: '#FFFFFF',
  fold: '#FFD25E',
  nib: '#0060CA',
} as const;
