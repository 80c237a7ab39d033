import { buildAttachment } from '../../test/support/builders';
import {
  advanceRecording,
  attachFiles,
  expectRecordingToPlay,
  startVoiceMemo,
} from '../support/mediaDriver';
import { createDocumentFile, createImageFile, createVideoFile } from '../support/mediaFiles';
import { expect, registerApp, test } from '../support/serverFixtures';

const LECTURE = {
  title: 'Cell biology 7',
  text: 'The Krebs cycle runs in the mitochondrial matrix and feeds the electron transport chain.',
  colour: 'purple',
};
const LONG_FILE_NAME = 'Réservation du refuge et horaires des téléphériques, version finale.pdf';

async function openTransfers(app) {
  await app.openTab('Settings');
  await app.pressButton('Transfers');
}

test('attachments', async ({ app, page, captureScreen }) => {
  await app.addAndOpenNote({ title: 'Dolomites in June', text: 'Hut to hut, four days.' });
  await app.pressButton('Attach');
  await captureScreen('media-attach');
  await app.setSwitch('cameraDenied');
  await app.pressButton('Take photo');
  await captureScreen('media-camera-denied');
  await app.pressButton('Close');

  await attachFiles(app, [
    await createImageFile(app, 'Sunset at Seceda.jpg'),
    await createVideoFile(app, 'Lago di Braies.webm'),
    createDocumentFile(LONG_FILE_NAME, 1_400_000),
    { name: 'Damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(900) },
  ]);
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.pressButton('Open Sunset at Seceda.jpg');
  await captureScreen('media-viewer');
  await page.getByRole('tab', { name: 'Lago di Braies.webm' }).click();
  await captureScreen('media-viewer-video');
  await page.getByRole('tab', { name: 'Damaged.jpg' }).click();
  await captureScreen('media-viewer-damaged');
  await app.pressButton('Close viewer');
  await captureScreen('media-strip');
  await app.pressButton(`Open ${LONG_FILE_NAME}`);
  await captureScreen('media-details');
});

test('limits', async ({ app, page, captureScreen }) => {
  const attachments = Array.from({ length: 29 }, () => buildAttachment({ sizeBytes: 2_400_000 }));
  await app.addAndOpenNote({ title: 'Receipts', colour: 'yellow', attachments });
  await app.getButton('Open photo.jpg').nth(2).click();
  await captureScreen('media-viewer-placeholder');
  await app.pressButton('Close viewer');
  await captureScreen('media-strip-placeholders');
  const files = ['March.pdf', 'April.pdf', 'May.pdf'].map((name) => createDocumentFile(name));
  await attachFiles(app, files);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('media-attach-limit');
});

test('full disk', async ({ app, page, captureScreen }) => {
  await app.addAndOpenNote(LECTURE);
  await app.setSwitch('diskFull');
  await app.pressButton('Record');
  await expect(app.getText('Can’t record')).toBeVisible();
  await captureScreen('media-recorder-failed');
  await app.pressButton('Close');
  await expect(page.getByRole('dialog')).toBeHidden();

  await attachFiles(app, [await createImageFile(app, 'capture.jpg')], 'Take photo');
  await expect(app.getButton('Save it somewhere else')).toBeVisible();
  await captureScreen('media-capture-failed');
});

test('recorder', async ({ app, page, captureScreen }) => {
  await app.addAndOpenNote(LECTURE);
  await app.setSwitch('microphoneDenied');
  await app.pressButton('Record');
  await captureScreen('media-microphone-denied');
  await app.pressButton('Close');
  await app.setSwitch('microphoneDenied', false);

  await startVoiceMemo(app);
  await expect(page.getByRole('timer')).toHaveText(/0:(0[7-9]|1\d)/);
  await captureScreen('media-recorder');
  await app.pressButton('Type while recording');
  await captureScreen('media-recording-bar');
  await app.pressButton('Stop recording');
  await attachFiles(app, [await createImageFile(app, 'Slide 4.jpg')]);
  await expectRecordingToPlay(app);
  await page.getByRole('slider', { name: 'Playback position' }).click();
  await app.pressButton('Pause');
  await captureScreen('media-playback');

  await app.setSwitch('notificationsDenied');
  await startVoiceMemo(app);
  await advanceRecording(app, 56 * 60_000);
  await captureScreen('media-recorder-near-limit');
  await app.pressButton('Pause');
  await captureScreen('media-recorder-paused');
  await app.pressButton('Discard');
  await captureScreen('media-recorder-discard');
  await app.pressButton('Keep');
  await app.pressButton('Resume');
  await app.pressButton('Close');
  await app.closeEditor();
  await captureScreen('media-recording-bar-list');
});

test('transfers', async ({ app, page, server, captureScreen }) => {
  await openTransfers(app);
  await captureScreen('media-transfers-signed-out');
  await registerApp(app, server);
  await captureScreen('media-transfers-empty');

  const remoteFile = {
    kind: 'audio',
    fileName: 'Lecture 7.m4a',
    sizeBytes: 5_800_000,
    durationMs: 1_450_000,
  };
  await app.addAndOpenNote({ ...LECTURE, attachments: [buildAttachment(remoteFile)] });
  await page.route(`${server.url}/media/*`, (route) =>
    route.request().method() === 'PUT' ? route.fulfill({ status: 413 }) : route.continue(),
  );
  await attachFiles(app, [await createVideoFile(app, 'Mitosis.webm')]);
  await expect(page.getByRole('img', { name: /too large/ })).toBeVisible();
  await page.unrouteAll();

  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 100_000,
  });
  const photo = await createImageFile(app, 'Slide 4.jpg');
  await attachFiles(app, [{ ...photo, buffer: Buffer.concat([photo.buffer], 3_000_000) }]);
  await expect(page.getByRole('img', { name: 'Uploading' })).toBeVisible();
  await captureScreen('media-strip-transfers');
  await app.closeEditor();
  await captureScreen('media-transfers');
  await app.pressButton('Cancel Slide 4.jpg');
  await expect(app.getButton('Retry Slide 4.jpg')).toBeVisible();
  await captureScreen('media-transfers-cancelled');
  await app.setSwitch('offline');
  await captureScreen('media-transfers-offline');
});

test('transfers that fail to load', async ({ app, page, server, captureScreen }) => {
  await registerApp(app, server);
  await page.evaluate(() => {
    const failure = new Promise((_resolve, reject) => (window.failQuery = reject));
    window.inkfold.services.media.transfers.listUnsyncedTransfers = () => failure;
  });
  await openTransfers(app);
  await captureScreen('media-transfers-loading');
  await page.evaluate(() => window.failQuery(new Error('SQLITE_IOERR')));
  await captureScreen('media-transfers-error');
});
