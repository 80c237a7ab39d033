import { randomUUID } from 'node:crypto';

import { createDrawingDraft, startDraftCleanup } from '../../src/services/canvas/drawingDraft';
import { createDrawingSession } from '../../src/services/canvas/drawingSession';
import { readTextFile } from '../../src/services/fileChunks';
import { createTestDevice } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

const noteId = randomUUID();
let device, canvas;

function openCanvas(target = { noteId, replacedAttachmentId: null }) {
  const session = createDrawingSession([]);
  const draft = createDrawingDraft(device, target, session);
  draft.start();
  return { session, draft };
}

async function readDrafts() {
  const { fileStore } = device.adapters;
  const paths = await fileStore.listFiles('drawing-drafts');
  return Promise.all(paths.map((path) => readTextFile(fileStore, path)));
}

async function drawDot({ session }, x) {
  session.beginStroke({ x, y: 0 });
  session.endStroke();
  await waitUntil(async () => expect((await readDrafts()).join()).toContain(`[${x},0,`));
}

const getDotPositions = ({ session }) =>
  session.store.getState().shapes.map(({ stroke }) => stroke.points[0][0]);

beforeEach(async () => {
  device = await createTestDevice();
  canvas = openCanvas();
  await drawDot(canvas, 40);
});

test('recovers the unsaved strokes after each of two crashes in the foreground', async () => {
  device = await device.restart();
  const secondCanvas = openCanvas();
  await waitUntil(() => expect(getDotPositions(secondCanvas)).toEqual([40]));
  await drawDot(secondCanvas, 80);

  device = await device.restart();
  const thirdCanvas = openCanvas();

  await waitUntil(() => expect(getDotPositions(thirdCanvas)).toEqual([40, 80]));
});

test('stores a new note with its first stroke, so that the draft can be reached', async () => {
  expect(await device.notes.getNote(noteId)).not.toBeNull();
});

test.each([
  ['note', { noteId: randomUUID(), replacedAttachmentId: null }],
  ['drawing', { noteId, replacedAttachmentId: randomUUID() }],
])('keeps a separate draft for another %s', async (_name, target) => {
  await drawDot(openCanvas(target), 80);
  expect(await readDrafts()).toHaveLength(2);
});

test.each([
  ['the drawing is saved or discarded', () => canvas.draft.deleteDraft()],
  ['every edit is undone', () => canvas.session.undoEdit()],
])('deletes the draft when %s', async (_name, runAction) => {
  runAction();
  await waitUntil(async () => expect(await readDrafts()).toEqual([]));
});

test("deleting a note forever deletes its draft and no other note's", async () => {
  startDraftCleanup(device);
  await drawDot(openCanvas({ noteId: randomUUID(), replacedAttachmentId: null }), 80);

  await device.noteActions.deleteForever([noteId]);

  await waitUntil(async () =>
    expect(await readDrafts()).toEqual([expect.stringContaining('[80,0,')]),
  );
});
