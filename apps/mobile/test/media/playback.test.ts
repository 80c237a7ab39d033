import { buildAttachment } from '../support/builders';
import { createTestDevice } from '../support/testDevice';
import { attachFile } from './mediaSupport';

let device;
let playback;
let noteId;
let attachment;
beforeEach(async () => {
  device = await createTestDevice();
  ({ playback } = device.media);
  ({ noteId, attachment } = await attachFile(device, { fileName: 'first.m4a' }));
});

function getOpenSessions() {
  return [...device.adapters.media.player.openSessions];
}

test('pauses and continues at the same position', async () => {
  await playback.togglePlayback(attachment);
  await playback.seekTo(5_000);
  await playback.togglePlayback(attachment);
  expect(playback.store.getState()).toMatchObject({ phase: 'paused', positionMs: 5_000 });

  await playback.togglePlayback(attachment);
  expect(playback.store.getState()).toMatchObject({ phase: 'playing', positionMs: 5_000 });
});

test('plays only the latest of several requested recordings', async () => {
  const { attachment: second } = await attachFile(device, { fileName: 'second.m4a' });
  const { attachment: third } = await attachFile(device, { fileName: 'third.m4a' });
  await playback.togglePlayback(attachment);

  await Promise.all([playback.togglePlayback(second), playback.togglePlayback(third)]);

  expect(getOpenSessions()).toMatchObject([{ uri: expect.stringContaining(third.id) }]);
});

test.each([
  [-15_000, 0],
  [75_000, 60_000],
])('limits a seek to %d ms to the recording', async (positionMs, expectedMs) => {
  await playback.togglePlayback(attachment);
  await playback.seekTo(positionMs);
  expect(getOpenSessions()[0].status.positionMs).toBe(expectedMs);
});

test('keeps the speed for the next playback', async () => {
  await playback.togglePlayback(attachment);
  playback.selectNextRate();
  getOpenSessions()[0].emitStatus({ hasEnded: true });

  await playback.togglePlayback(attachment);

  expect(getOpenSessions()).toMatchObject([{ rate: 1.25 }]);
});

test('says so when the file cannot be played', async () => {
  await playback.togglePlayback(attachment);

  getOpenSessions()[0].emitStatus({ hasFailed: true });

  expect(device.toasts.store.getState().toast.message).toContain('can’t play');
  expect(getOpenSessions()).toEqual([]);
});

test('asks for a sign-in to play a file that is not on the device', async () => {
  const note = await device.addNote({ attachments: [buildAttachment({ kind: 'audio' })] });

  await expect(playback.togglePlayback(note.attachments[0])).rejects.toThrow('Sign in');
  expect(playback.store.getState().attachmentId).toBeNull();
});

test('does not play during a recording', async () => {
  await playback.togglePlayback(attachment);

  await device.media.recorder.startRecording(noteId);

  expect(getOpenSessions()).toEqual([]);
  await expect(playback.togglePlayback(attachment)).rejects.toThrow('Stop recording');
  await device.media.recorder.discardRecording();
});
