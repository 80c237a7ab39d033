import fc from 'fast-check';

import { parseDrawing, serializeDrawing } from '../../src/domain/canvas/drawingFormat';
import { DRAWING_TOOLS, PAGE_COLOUR } from '../../src/domain/canvas/stroke';
import { createDrawingSession } from '../../src/services/canvas/drawingSession';

const HORIZONTAL_LINE = [
  [1000, 1000],
  [5000, 1000],
];
const LOWER_LINE = [
  [1000, 6000],
  [5000, 6000],
];
const CROSSING_LINE = [
  [3000, 0],
  [3000, 3000],
];

let session;

beforeEach(() => {
  session = createDrawingSession([]);
});

function movePointer([[x, y], ...nextPositions], pressure = null) {
  session.beginStroke({ x, y });
  for (const position of nextPositions)
    session.extendStroke({ x: position[0], y: position[1] }, pressure);
}

function drawStroke(positions, pressure) {
  movePointer(positions, pressure);
  session.endStroke();
}

const buildLongLine = (pointCount) =>
  Array.from({ length: pointCount }, (_, index) => [index * 5, 100]);
const getStrokes = () => session.store.getState().shapes.map((shape) => shape.stroke);

test('each tool keeps its own colour and width', () => {
  session.updateToolSetting({ colour: '#D92D20', width: 6 });
  session.selectTool('marker');
  drawStroke(HORIZONTAL_LINE);
  session.selectTool('pen');
  drawStroke(LOWER_LINE);

  expect(getStrokes()).toMatchObject([
    { tool: 'marker', colour: '#0060CA', width: 180 },
    { tool: 'pen', colour: '#D92D20', width: 120 },
  ]);
});

test('records stylus pressure from the first point', () => {
  drawStroke(HORIZONTAL_LINE, 0.123);
  expect(getStrokes()).toMatchObject([
    {
      hasPressure: true,
      points: [
        [1000, 1000, 0.12],
        [5000, 1000, 0.12],
      ],
    },
  ]);
});

test('a move leaves the finished strokes untouched', () => {
  drawStroke(HORIZONTAL_LINE);
  const { shapes } = session.store.getState();
  movePointer(LOWER_LINE);
  expect(session.store.getState().shapes).toBe(shapes);
});

test('undo returns to the loaded drawing, and redo repeats the stroke', () => {
  drawStroke(HORIZONTAL_LINE);
  session.undoEdit();
  expect(session.store.getState().shapes).toBe(session.initialShapes);
  session.redoEdit();
  expect(getStrokes()).toHaveLength(1);
});

test('a new stroke empties the redo stack', () => {
  drawStroke(HORIZONTAL_LINE);
  session.undoEdit();
  drawStroke(LOWER_LINE);
  expect(session.store.getState().redoStack).toEqual([]);
});

test('clearing the page can be undone', () => {
  drawStroke(HORIZONTAL_LINE);
  session.replaceStrokes([]);
  expect(getStrokes()).toEqual([]);
  session.undoEdit();
  expect(getStrokes()).toHaveLength(1);
});

test('splits a very long stroke without a gap, and undoes it in one step', () => {
  drawStroke(buildLongLine(1000));
  const [first, second] = parseDrawing(serializeDrawing(getStrokes()));
  expect(second.points[0]).toEqual(first.points.at(-1));

  session.undoEdit();
  expect(getStrokes()).toEqual([]);
});

test('the area eraser covers ink with the page colour', () => {
  drawStroke(HORIZONTAL_LINE);
  session.selectTool('eraser');
  drawStroke(CROSSING_LINE);
  expect(getStrokes()).toMatchObject([{ tool: 'pen' }, { tool: 'eraser', colour: PAGE_COLOUR }]);
});

test('the stroke eraser removes only the stroke that a fast swipe crosses', () => {
  drawStroke(HORIZONTAL_LINE);
  drawStroke(LOWER_LINE);
  const expectedStrokes = getStrokes().slice(1);
  session.selectTool('eraser');
  session.setEraserMode('stroke');

  drawStroke(CROSSING_LINE);

  expect(getStrokes()).toEqual(expectedStrokes);
});

test.each([
  ['discards the start of a pinch', 3, 0],
  ['keeps a stroke in progress', 40, 1],
])('a second finger %s', (_name, pointCount, expectedCount) => {
  movePointer(buildLongLine(pointCount));
  session.interruptStroke();
  session.endStroke();
  expect(getStrokes()).toHaveLength(expectedCount);
});

test('any stroke has a valid path and survives saving', () => {
  const coordinate = fc.integer({ min: 0, max: 6 }).map((step) => step * 70);
  const positions = fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 });
  const pressures = fc.option(fc.double({ min: 0, max: 2, noNaN: true }));
  fc.assert(
    fc.property(fc.constantFrom(...DRAWING_TOOLS), positions, pressures, (tool, path, pressure) => {
      session = createDrawingSession([]);
      drawStroke(HORIZONTAL_LINE);
      session.selectTool(tool);
      drawStroke(path, pressure);

      const { shapes } = session.store.getState();
      expect(shapes[1].path).toMatch(/^M[-\d .Qa]+Z$/);
      expect(
        createDrawingSession(parseDrawing(serializeDrawing(getStrokes()))).initialShapes,
      ).toEqual(shapes);
    }),
    { seed: 1, numRuns: 300 },
  );
});
