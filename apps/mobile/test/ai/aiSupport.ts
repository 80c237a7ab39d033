import { createSignedInDevices } from '../support/signedInDevices';
import { createTestDevice } from '../support/testDevice';

export const RECORDING_FIELDS = {
  kind: 'audio',
  fileName: 'memo.aac',
  mime: 'audio/aac',
  durationMs: 1000,
};

export async function createModelDevice() {
  const device = await createTestDevice();
  device.adapters.ai.hasModels = true;
  return device;
}

export async function createCloudDevice(server) {
  const [device] = await createSignedInDevices(server, 1);
  await device.settings.updateSettings({ aiMode: 'allowCloud' });
  return device;
}

/** Resolves to the stored note after the run, and to the run's failure or null. */
export async function runMagicTask(device, { id: noteId }, task, requestedEngine = 'device') {
  await device.ai.magic.startRun({ noteId, task, requestedEngine });
  const run = device.ai.magic.store.getState().runs.find((candidate) => candidate.task === task);
  return { storedNote: await device.notes.getNote(noteId), failure: run?.failure ?? null };
}

export async function searchTitles(device, text) {
  const query = { text, tagName: null, hasReminder: false, sort: 'modified' };
  return (await device.notes.searchNotes(query, { offset: 0, limit: 10 })).map(
    ({ title }) => title,
  );
}

export async function askNotes(device, question, requestedEngine = 'device') {
  await device.ai.askNotes.askQuestion(question, requestedEngine);
  return device.ai.askNotes.store.getState().runs.at(-1);
}
