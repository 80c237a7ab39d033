import { MAX_RECORDING_DURATION_MS } from '../../src/domain/media/recording';
import { STATUS_POLL_INTERVAL_MS } from '../../src/services/media/recorderService';
import { buildAttachment } from '../support/builders';
import { readAttachment, readStoredFile } from '../support/storedData';
import { createTestDevice } from '../support/testDevice';
import { waitForToast } from '../support/waitForToast';
import { waitUntil } from '../support/waitUntil';
import { getAttachments, startRecording } from './mediaSupport';

const MAX_ATTACHMENTS = Array.from({ length: 30 }, () => buildAttachment());

let device;
let recorder;
let note;
beforeEach(async () => {
  device = await createTestDevice();
  ({ recorder } = device.media);
  note = await device.addNote({ title: 'Lecture' });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
});

function waitForRecording(durationMs) {
  return waitUntil(async () => {
    expect(await getAttachments(device, note.id)).toMatchObject([{ kind: 'audio', durationMs }]);
    expect(await device.adapters.fileStore.listFiles('captures')).toEqual([]);
  });
}

test('attaches a recording without its paused time', async () => {
  const session = await startRecording(device, note.id, 8_000);
  await recorder.setPaused(true);
  await session.captureSound(60_000);
  await recorder.setPaused(false);
  await session.captureSound(8_000);

  await recorder.stopRecording();

  await waitForRecording(16_000);
});

test('publishes the elapsed time and the input level', async () => {
  const session = await startRecording(device, note.id, 8_000);
  session.status.decibels = 0;

  jest.advanceTimersByTime(STATUS_POLL_INTERVAL_MS);

  const { durationMs, levels } = recorder.store.getState().recording;
  expect({ durationMs, levels: levels.slice(-2) }).toEqual({ durationMs: 8_000, levels: [0, 1] });
});

test('stops and saves at 60 minutes', async () => {
  await startRecording(device, note.id, MAX_RECORDING_DURATION_MS);

  jest.advanceTimersByTime(STATUS_POLL_INTERVAL_MS);

  await waitForRecording(MAX_RECORDING_DURATION_MS);
  await waitForToast(device, '60 minutes');
});

test('saves once when Stop is pressed twice', async () => {
  await startRecording(device, note.id, 8_000);
  await Promise.all([recorder.stopRecording(), recorder.stopRecording()]);
  await waitForRecording(8_000);
});

test('leaves no file and no change after a discard', async () => {
  await startRecording(device, note.id, 8_000);

  await recorder.discardRecording();

  expect(await device.notes.getNote(note.id)).toEqual(note);
  expect(await device.adapters.fileStore.listFiles('captures')).toEqual([]);
});

test('attaches nothing for an empty capture', async () => {
  await startRecording(device, note.id, 0);
  await recorder.stopRecording();
  expect(await device.notes.getNote(note.id)).toEqual(note);
});

test('does not start without the microphone permission', async () => {
  device.adapters.media.deniedPermissions = ['microphone'];

  await expect(recorder.startRecording(note.id)).rejects.toThrow('needs the microphone');
  expect(device.adapters.media.recorder.session).toBeNull();
});

test('does not start in a note with 30 attachments', async () => {
  const fullNote = await device.addNote({ attachments: MAX_ATTACHMENTS });
  await expect(recorder.startRecording(fullNote.id)).rejects.toThrow('up to 30 attachments');
});

test('releases the microphone if it cannot start on a full disk', async () => {
  device.adapters.disk.isFull = true;

  await expect(recorder.startRecording(note.id)).rejects.toThrow();
  expect(device.adapters.media.recorder.session).toBeNull();
});

describe('interruptions', () => {
  test('shows a call as a pause, and resumes on request', async () => {
    const session = await startRecording(device, note.id, 8_000);
    session.status.isRecording = false;
    jest.advanceTimersByTime(STATUS_POLL_INTERVAL_MS);
    expect(recorder.store.getState().recording.phase).toBe('paused');

    await recorder.setPaused(false);

    expect(session.status.isRecording).toBe(true);
  });

  test('stays paused when the platform resumes a recording that the user paused', async () => {
    const session = await startRecording(device, note.id, 8_000);
    await recorder.setPaused(true);

    session.status.isRecording = true;
    jest.advanceTimersByTime(STATUS_POLL_INTERVAL_MS);

    expect(session.status.isRecording).toBe(false);
  });

  test('saves a recording that the platform ends', async () => {
    const session = await startRecording(device, note.id, 8_000);
    session.endFromPlatform();
    await waitForRecording(8_000);
  });

  test('recovers every complete frame after a crash', async () => {
    const { capturePath } = await startRecording(device, note.id, 8_000);
    const { fileStore } = device.adapters;
    await fileStore.appendBytes(capturePath, await fileStore.readBytes(capturePath, 0, 9));

    device = (await device.restart()).start();

    await waitForRecording(8_000);
    await waitForToast(device, 'interrupted recording');
  });

  test.each([
    ['in another format', 0],
    ['that is damaged in the middle', 8_000],
  ])('attaches a capture %s unconverted', async (_name, validDurationMs) => {
    const reportError = jest.spyOn(device.adapters, 'reportError').mockImplementation();
    const session = await startRecording(device, note.id, validDurationMs);
    await device.adapters.fileStore.appendBytes(session.capturePath, Buffer.from('ID3'));
    await session.captureSound(8_000);
    const capture = await readStoredFile(device, session.capturePath);

    await recorder.stopRecording();

    const [attachment] = await getAttachments(device, note.id);
    expect(capture.equals(await readAttachment(device, attachment))).toBe(true);
    expect(reportError).toHaveBeenCalledTimes(1);
  });

  test('keeps the recording on a full disk, and attaches it once there is space', async () => {
    device.start();
    await startRecording(device, note.id, 8_000);
    device.adapters.disk.isFull = true;
    await recorder.stopRecording();
    await waitForToast(device, 'Free some space');

    device.adapters.disk.isFull = false;
    device.adapters.appLifecycle.setState('foreground');

    await waitForRecording(8_000);
  });

  test.each([
    ['is trashed', { state: 'trashed', trashedAt: Date.now() }],
    ['reaches 30 attachments', { attachments: MAX_ATTACHMENTS }],
  ])('saves to a new private note if the private note %s meanwhile', async (_name, fields) => {
    await startRecording(device, note.id, 8_000);
    await device.notes.editNote(note.id, (stored) => ({ ...stored, ...fields, isPrivate: true }));

    await recorder.stopRecording();

    const newNoteId = (await device.notes.listNoteIds({})).find((id) => id !== note.id);
    expect(await device.notes.getNote(newNoteId)).toMatchObject({
      state: 'active',
      isPrivate: true,
      attachments: [{ durationMs: 8_000 }],
    });
  });

  test('saves the recording of a note that was deleted meanwhile', async () => {
    await startRecording(device, note.id, 8_000);
    await device.noteActions.deleteForever([note.id]);

    await recorder.stopRecording();

    await waitForRecording(8_000);
  });
});
