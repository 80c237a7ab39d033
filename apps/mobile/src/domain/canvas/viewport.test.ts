import { UNITS_PER_POINT } from './stroke';
import { createStrokeShape } from './strokeShape';
import {
  applyPinch,
  convertToPagePosition,
  getFitScale,
  getImageBounds,
  getViewBox,
  NO_ZOOM,
} from './viewport';

const PHONE_FRAME = { width: 400, height: 600 };
const TABLET_FRAME = { width: 800, height: 1000 };
const TABLET_EXTENT = { width: 800 * UNITS_PER_POINT, height: 900 * UNITS_PER_POINT };

function buildDot(x, y, tool = 'pen') {
  return createStrokeShape({ tool, colour: '#000000', width: 40, points: [[x, y, 0.5]] }, 0);
}

test('shrinks a tablet drawing until all of it fits a phone', () => {
  const viewBox = getViewBox(PHONE_FRAME, getFitScale(TABLET_EXTENT, PHONE_FRAME), NO_ZOOM);
  expect(viewBox).toEqual({ x: 0, y: 0, width: 16_000, height: 24_000 });
});

test('keeps the size of a drawing that fits', () => {
  expect(getFitScale(TABLET_EXTENT, TABLET_FRAME)).toBe(UNITS_PER_POINT);
});

test('a pinch keeps the ink under the fingers', () => {
  const zoom = applyPinch(NO_ZOOM, { x: 0.5, y: 0.5 }, { x: 0.25, y: 0.75 }, 2);
  const viewBox = getViewBox(PHONE_FRAME, UNITS_PER_POINT, zoom);
  expect(convertToPagePosition({ x: 100, y: 450 }, PHONE_FRAME, viewBox)).toEqual({
    x: 4000,
    y: 6000,
  });
});

test('a pinch cannot show more than the page', () => {
  expect(applyPinch({ scale: 2, x: 0.5, y: 0.5 }, { x: 1, y: 0 }, { x: 0, y: 1 }, 0.1)).toEqual(
    NO_ZOOM,
  );
});

test('moves a touch outside the frame to its edge', () => {
  const viewBox = getViewBox(PHONE_FRAME, UNITS_PER_POINT, NO_ZOOM);
  expect(convertToPagePosition({ x: -9, y: 700 }, PHONE_FRAME, viewBox)).toEqual({
    x: 0,
    y: 12_000,
  });
});

test('centres the image on the ink and ignores the eraser', () => {
  const bounds = getImageBounds([buildDot(3000, 5000), buildDot(9000, 9000, 'eraser')]);
  expect(bounds).toEqual({ x: 1000, y: 3000, width: 4000, height: 4000 });
});
