import { expect, test } from './support/fixtures';
import {
  advanceRecording,
  expectRecordingToPlay,
  getPlaybackSeconds,
  recordVoiceMemo,
  startVoiceMemo,
} from './support/mediaDriver';

test('plays a voice memo, with seek and speed', async ({ app, page }) => {
  await app.addAndOpenNote({ title: 'Lecture' });
  await recordVoiceMemo(app, 120_000);
  await expect(app.getButton('Play recording')).toHaveText(/^2:\d\d$/);
  await expectRecordingToPlay(app);

  await page.getByRole('slider', { name: 'Playback position' }).click();
  await expect.poll(() => getPlaybackSeconds(app)).toBeGreaterThan(60);
  await app.pressButton('Playback speed 1×');
  await expect(app.getButton('Playback speed 1.25×')).toBeVisible();
});

test('keeps recording while the user types and after the note is closed', async ({ app }) => {
  await app.addAndOpenNote({ title: 'Lecture' });
  await startVoiceMemo(app);
  await app.pressButton('Type while recording');
  await app.typeBody('Krebs cycle');
  await app.closeEditor();
  await app.pressButton('Stop recording');

  await app.getText('Lecture').click();
  await expect(app.bodyEditor).toHaveText('Krebs cycle');
  await expect(app.getButton('Play recording')).toBeVisible();
});

test('recovers a recording after the app is killed', async ({ app }) => {
  await app.addAndOpenNote({ title: 'Lecture' });
  await startVoiceMemo(app);
  await advanceRecording(app, 30_000);
  await app.pressButton('Pause');
  await expect(app.getText('Paused')).toBeVisible();
  await app.launch();

  await app.getText('Lecture').click();
  await expectRecordingToPlay(app);
});

test('discards a recording after a confirmation', async ({ app, page }) => {
  const note = await app.addAndOpenNote({ title: 'Lecture' });
  await startVoiceMemo(app);
  await app.pressButton('Discard');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('dialog', { name: 'Voice memo' })).toBeHidden();
  expect(await app.getStoredNote(note.id)).toEqual(note);
});
