/** Each layer but the last ends at a multiple of its step. */
const LAYER_STEPS = [512, 16, 1];

/**
 * Splits strokes into three layers, oldest first. A phone redraws a whole SVG view when one of its
 * paths changes, and keeps a bitmap per view. With these layers a new stroke usually redraws fewer
 * than 16 others, and the number of bitmaps stays constant.
 */
export function splitIntoLayers<Item>(strokes: Item[]): Item[][] {
  const endIndices = LAYER_STEPS.map((step) => strokes.length - (strokes.length % step));
  return endIndices.map((endIndex, index) => strokes.slice(endIndices[index - 1] ?? 0, endIndex));
}
