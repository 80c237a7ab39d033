import { applyJournal, serializeJournalEntry } from './draftJournal';
import { createStrokeShape } from './strokeShape';

const shapes = [0, 1, 2, 3].map((index) =>
  createStrokeShape(
    { tool: 'pen', colour: '#000000', width: 70, hasPressure: false, points: [[index, 0, 0.5]] },
    index,
  ),
);
const selectShapes = (indices) => indices.map((index) => shapes[index]);
const selectStrokes = (indices) => indices.map((index) => shapes[index].stroke);
const serializeEdit = (previous, next) =>
  serializeJournalEntry(selectShapes(previous), selectShapes(next));

test.each([
  ['a new stroke', [0, 1], [0, 1, 2]],
  ['an erased stroke', [0, 1, 2], [0, 2]],
  ['two erased strokes', [0, 1, 2, 3], [1, 3]],
  ['an undone erasure', [0, 2], [0, 1, 2]],
  ['a cleared page', [0, 1], []],
])('replays %s', (_name, previous, next) => {
  const journal = serializeEdit(previous, next);
  expect(applyJournal(selectStrokes(previous), journal)).toEqual(selectStrokes(next));
});

test('an entry holds no unchanged stroke', () => {
  expect(JSON.parse(serializeEdit([0, 2, 3], [0, 1, 2, 3])).strokes).toEqual(selectStrokes([1]));
});

test('skips a truncated entry', () => {
  const journal =
    serializeEdit([], [0]) +
    serializeEdit([0], [0, 1]).slice(0, 30) +
    serializeEdit([0], [0, 1, 2]);
  expect(applyJournal([], journal)).toEqual(selectStrokes([0, 1, 2]));
});
