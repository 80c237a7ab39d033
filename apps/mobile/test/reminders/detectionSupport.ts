import { createDocumentFromText } from '../../src/domain/richText/richText';
import { flushBackgroundWork, formatLocalTime } from './reminderSupport';

export const NOTE_ID = '0b6f6a3e-3c0b-4f55-9c55-1f2d5d7c9a10';

/** Saves each text in turn as the note's body, as consecutive autosaves do. */
export async function saveTexts(session, ...texts) {
  for (const text of texts) {
    session.updateDraft({ body: createDocumentFromText(text) });
    await session.saveNow();
    await flushBackgroundWork();
  }
}

export async function getReminders(device, noteId = NOTE_ID) {
  await flushBackgroundWork();
  return (await device.notes.getNote(noteId)).reminders;
}

export async function describeReminders(device, noteId = NOTE_ID) {
  return (await getReminders(device, noteId)).map(
    ({ status, fireAt }) => `${status} ${formatLocalTime(fireAt)}`,
  );
}

export function pressUndo(device) {
  return device.toasts.store.getState().toast.action.run();
}
