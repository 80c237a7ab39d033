import { parseDrawing, serializeDrawing } from '../../src/domain/canvas/drawingFormat';
import { createDrawingSession } from '../../src/services/canvas/drawingSession';
import { createPointerInput } from '../../src/services/canvas/pointerInput';

const SECOND_POINTER = { id: 1, x: 5000, y: 5000 };
let session, input;

beforeEach(() => {
  session = createDrawingSession([]);
  input = createPointerInput(session);
});

const buildPointer = (x) => ({ id: 0, x, y: 0 });
const getStrokes = () => session.store.getState().shapes.map((shape) => shape.stroke);

function startStroke({ isStylus, pressure = 0.3 }) {
  input.setPressure(pressure);
  input.handleDown([buildPointer(0)], { pointerCount: 1, isStylus });
  input.handleMove([buildPointer(100)]);
}

test('a palm neither ends nor moves the stroke of a stylus', () => {
  startStroke({ isStylus: true });
  input.handleDown([SECOND_POINTER], { pointerCount: 2, isStylus: false });
  input.handleMove([SECOND_POINTER]);
  input.handleUp([SECOND_POINTER]);
  input.handleMove([buildPointer(200)]);
  input.handleUp([buildPointer(200)]);

  expect(getStrokes()).toMatchObject([{ points: [0, 100, 200].map((x) => [x, 0, 0.3]) }]);
});

test.each([
  [
    'a second finger starts a pinch',
    () => input.handleDown([SECOND_POINTER], { pointerCount: 2, isStylus: false }),
  ],
  ['the system cancels the touch', () => input.handleCancel([buildPointer(100)])],
])('a finger leaves no ink if %s', (_name, interruptTouch) => {
  startStroke({ isStylus: false });
  interruptTouch();
  expect(session.store.getState()).toMatchObject({ shapes: [], activeStroke: null });
});

test('keeps the stroke of a stylus that the system cancels', () => {
  startStroke({ isStylus: true });
  input.handleCancel([buildPointer(100)]);
  expect(getStrokes()).toHaveLength(1);
});

test.each([
  ['a finger', { isStylus: false }],
  ['a stylus that reports 0', { isStylus: true, pressure: 0 }],
  ['a stylus that reports NaN', { isStylus: true, pressure: NaN }],
])('stores a readable stroke without pressure for %s', (_name, pointerDetails) => {
  startStroke(pointerDetails);
  input.handleUp([buildPointer(100)]);
  expect(parseDrawing(serializeDrawing(getStrokes()))).toMatchObject([{ hasPressure: false }]);
});
