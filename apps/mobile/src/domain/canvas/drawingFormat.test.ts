import { parseDrawing, serializeDrawing } from './drawingFormat';

const STROKE = {
  tool: 'pen',
  colour: '#1C1C1E',
  width: 70,
  hasPressure: true,
  points: [
    [0, 40, 0.25],
    [90, 55, 1],
  ],
};

test('reads the strokes that it wrote', () => {
  expect(parseDrawing(serializeDrawing([STROKE]))).toEqual([STROKE]);
});

test('asks for an update when the format is newer', () => {
  expect(() => parseDrawing('{"version":2,"layers":[]}')).toThrow('newer version');
});

test.each(['', 'null', '{"strokes":[]}', '{"version":1}', serializeDrawing([STROKE]).slice(0, -5)])(
  'reports the file %j as damaged',
  (json) => expect(() => parseDrawing(json)).toThrow('damaged'),
);

test.each([
  ['an unknown tool', { tool: 'spray' }],
  ['a colour that is not hex', { colour: 'url(#pattern)' }],
  ['no width', { width: 0 }],
  ['no points', { points: [] }],
  ['a coordinate that is text', { points: [['1', 2, 0.5]] }],
  ['a coordinate out of range', { points: [[1e300, 2, 0.5]] }],
  ['too many points', { points: Array(601).fill([1, 2, 0.5]) }],
])('reports a stroke with %s as damaged', (_name, fields) => {
  expect(() => parseDrawing(serializeDrawing([{ ...STROKE, ...fields }]))).toThrow('damaged');
});
