import { DRAWING_TOOLS } from './stroke';
import { splitIntoLayers } from './strokeLayers';
import { createStrokeShape } from './strokeShape';

function buildLineShape({ pressure = 0.5, ...fields }) {
  const points = Array.from({ length: 30 }, (_, index) => [1000 + 100 * index, 1000, pressure]);
  return createStrokeShape(
    { tool: 'pen', colour: '#000000', width: 100, hasPressure: false, points, ...fields },
    0,
  );
}

function measureThickness({ path }) {
  const yValues = path.match(/\d+/g).filter((_, index) => index % 2 === 1);
  return Math.max(...yValues) - Math.min(...yValues);
}

test.each(DRAWING_TOOLS)('a slightly unsteady tap of the %s makes a dot of its width', (tool) => {
  const { path } = buildLineShape({
    tool,
    points: [
      [500, 500, 0.5],
      [510, 505, 0.5],
    ],
  });
  expect(path).toBe('M450 500a50 50 0 1 0 100 0a50 50 0 1 0 -100 0Z');
});

test('stylus pressure widens the pen and not the marker', () => {
  const measureLine = (tool, pressure) =>
    measureThickness(buildLineShape({ tool, pressure, hasPressure: true }));
  expect(measureLine('pen', 1)).toBeGreaterThan(2 * measureLine('pen', 0.1));
  expect(measureLine('marker', 1)).toBe(measureLine('marker', 0.1));
});

test('ink shows through the highlighter and not through the eraser', () => {
  expect(buildLineShape({ tool: 'highlighter' }).opacity).toBeLessThan(0.5);
  expect(buildLineShape({ tool: 'eraser' }).opacity).toBe(1);
});

test.each([0, 15, 16, 512, 1999])(
  'layers hold %i strokes in order, with few in the top one',
  (count) => {
    const strokes = Array.from({ length: count }, (_, index) => index);
    const layers = splitIntoLayers(strokes);
    expect(layers.flat()).toEqual(strokes);
    expect(layers.at(-1).length).toBeLessThan(16);
  },
);
