import { addPrivateNoteWithConflictCopy, PRIVATE_TEXT } from '../support/privateNotes';
import { createTestDevice } from '../support/testDevice';

let device;
let note;

function leaveAppFor(durationMs) {
  device.adapters.appLifecycle.setState('background');
  device.adapters.clock.advanceTime(durationMs);
  device.adapters.appLifecycle.setState('foreground');
}

const isCovered = () => device.privacy.store.getState().suspendedAt !== null;

beforeEach(async () => {
  device = await createTestDevice();
  ({ note } = await addPrivateNoteWithConflictCopy(device, { tagNames: [PRIVATE_TEXT] }));
  device.privacy.start();
});

test('makes a private duplicate of a private note', async () => {
  const copyId = await device.noteActions.duplicateNote(note);
  expect(await device.notes.getNote(copyId)).toMatchObject({ isPrivate: true });
});

test('lists no tag that only private notes have', async () => {
  expect(await device.tags.listTags()).toEqual([]);
});

test('keeps a note locked when the prompt is refused', async () => {
  device.adapters.privacy.unlockResult = 'refused';
  await device.privacy.unlockNote(note.id);
  expect(device.privacy.store.getState().unlockedNoteIds).toEqual([]);
});

test('explains that a screen lock is required', async () => {
  device.adapters.privacy.unlockResult = 'noScreenLock';
  await expect(device.privacy.unlockNote(note.id)).rejects.toThrow('screen lock');
});

test('covers an open private note as soon as the app is left', async () => {
  await device.privacy.unlockNote(note.id);
  device.adapters.appLifecycle.setState('background');
  expect(isCovered()).toBe(true);
});

test('removes the cover after a short absence', async () => {
  await device.privacy.unlockNote(note.id);
  leaveAppFor(5000);
  expect(isCovered()).toBe(false);
});

test('keeps the cover after a long absence, even if a short one follows', async () => {
  await device.privacy.unlockNote(note.id);
  leaveAppFor(60_000);
  leaveAppFor(1000);
  expect(isCovered()).toBe(true);
});

test('shows no cover when no private note is open', () => {
  leaveAppFor(60_000);
  expect(isCovered()).toBe(false);
});

test('locks a note and removes the cover when its editor closes', async () => {
  const session = await device.editor.openSession(note.id);
  await device.privacy.unlockNote(note.id);
  leaveAppFor(60_000);

  await device.editor.closeSession(session);

  expect(device.privacy.store.getState()).toEqual({ unlockedNoteIds: [], suspendedAt: null });
});

test('still covers a note after the second of its two editors closes', async () => {
  await device.editor.openSession(note.id);
  await device.privacy.unlockNote(note.id);
  await device.editor.closeSession(await device.editor.openSession(note.id));

  leaveAppFor(60_000);

  expect(isCovered()).toBe(true);
});

test('blocks screen capture while a private note is open', async () => {
  await device.privacy.unlockNote(note.id);
  expect(device.adapters.privacy.isScreenCaptureBlocked).toBe(true);
});

test('allows screen capture again when the private note closes', async () => {
  await device.privacy.unlockNote(note.id);
  device.privacy.lockNote(note.id);
  expect(device.adapters.privacy.isScreenCaptureBlocked).toBe(false);
});
