import { randomUUID } from 'node:crypto';

import { recoverDraft, startDraftSaving } from '../../src/services/canvas/drawingDraft';
import { createDrawingSession } from '../../src/services/canvas/drawingSession';
import { createTestDevice } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

const target = { noteId: randomUUID(), replacedAttachmentId: null };
let device;

beforeEach(async () => {
  device = await createTestDevice();
  const session = createDrawingSession([]);
  startDraftSaving(device, target, session);
  session.beginStroke({ x: 40, y: 60 });
  session.endStroke();
  device.adapters.appLifecycle.setState('background');
  await waitUntil(async () => expect(await device.notes.getNote(target.noteId)).not.toBeNull());
});

async function recoverPointsAfterRestart(reopenedTarget) {
  const session = createDrawingSession([]);
  await recoverDraft(await device.restart(), reopenedTarget, session);
  return session.store.getState().shapes.flatMap((shape) => shape.stroke.points);
}

test('recovers the unsaved strokes of a new note after the app is killed in the background', async () => {
  expect(await recoverPointsAfterRestart(target)).toEqual([[40, 60, 0.5]]);
});

test('does not show the strokes in another note', async () => {
  expect(await recoverPointsAfterRestart({ ...target, noteId: randomUUID() })).toEqual([]);
});

test('deletes the draft when the app returns to the foreground', async () => {
  const { appLifecycle, fileStore } = device.adapters;
  appLifecycle.setState('foreground');
  await waitUntil(async () => expect(await fileStore.listFiles('drawing-drafts')).toEqual([]));
});

test('keeps the draft when a covered private note is closed without an unlock', async () => {
  device.privacy.store.setState({ unlockedNoteIds: [target.noteId], suspendedAt: 1 });
  device.adapters.appLifecycle.setState('foreground');
  device.privacy.lockAllNotes();
  expect(await recoverPointsAfterRestart(target)).toHaveLength(1);
});
