import { expect } from '@playwright/test';

/** Attaches Playwright file payloads through the open editor's attach sheet. */
export async function attachFiles(app, files, sourceLabel = 'Files') {
  await app.pressButton('Attach');
  const chooserOpened = app.page.waitForEvent('filechooser');
  await app.pressButton(sourceLabel);
  await (await chooserOpened).setFiles(files);
}

export async function startVoiceMemo(app) {
  await app.pressButton('Record');
  await expect(app.getButton('Stop')).toBeEnabled();
}

/** The preview's recorder follows the page's clock, so this adds `durationMs` of sound at once. */
export async function advanceRecording(app, durationMs) {
  await app.page.clock.setSystemTime((await app.page.evaluate(() => Date.now())) + durationMs);
  await app.page.waitForFunction((minimumMs) => {
    const { recording } = window.inkfold.services.media.recorder.store.getState();
    return !recording || recording.durationMs >= minimumMs;
  }, durationMs);
}

/** Records a voice memo of at least `durationMs` in the open editor. */
export async function recordVoiceMemo(app, durationMs) {
  await startVoiceMemo(app);
  await advanceRecording(app, durationMs);
  await app.pressButton('Stop');
  await expect(app.page.getByRole('dialog', { name: 'Voice memo' })).toBeHidden();
}

export function getPlaybackSeconds(app) {
  const slider = app.page.getByRole('slider', { name: 'Playback position' });
  return slider.getAttribute('aria-valuenow').then(Number);
}

/** Plays the first recording until its position has advanced. */
export async function expectRecordingToPlay(app) {
  await app.getButton('Play recording').first().click();
  await expect.poll(() => getPlaybackSeconds(app)).toBeGreaterThan(0);
}
