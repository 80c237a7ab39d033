const PREFERRED_COLUMN_WIDTH = 215;
const MIN_COLUMN_WIDTH = 130;
const MAX_COLUMN_COUNT = 5;

/** Two columns on a phone and three to five on a tablet; fewer when the text is enlarged. */
export function getColumnCount(gridWidth: number, fontScale: number): number {
  const scaledWidth = gridWidth / Math.max(1, fontScale);
  if (scaledWidth < MIN_COLUMN_WIDTH * 2) return 1;
  return Math.min(MAX_COLUMN_COUNT, Math.max(2, Math.floor(scaledWidth / PREFERRED_COLUMN_WIDTH)));
}
