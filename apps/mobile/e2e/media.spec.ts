import { readFile } from 'node:fs/promises';

import { attachFiles } from './support/mediaDriver';
import { createDocumentFile, createImageFile, createVideoFile } from './support/mediaFiles';
import { expect, registerApp, signInApp, test } from './support/serverFixtures';

async function spreadTwoFingers(page) {
  const session = await page.context().newCDPSession(page);
  for (const [index, offset] of [40, 60, 80, 120, 160, 200, 240].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-offset, offset].map((offsetY, id) => ({ id, x: 195, y: 420 + offsetY })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('shows photos and a video in the viewer, with zoom, swipe and Undo', async ({ app, page }) => {
  await app.addAndOpenNote({ title: 'Dolomites' });
  const files = [await createImageFile(app, 'Sunset.jpg'), await createVideoFile(app, 'Lake.webm')];
  await attachFiles(app, files, 'Photo library');
  await expect(app.getButton('Open Lake.webm')).toContainText('0:08');

  await app.pressButton('Open Sunset.jpg');
  const picture = page.getByRole('img', { name: 'Sunset.jpg' });
  const getImageWidth = async () => (await picture.locator('img').boundingBox()).width;
  const fittedWidth = await getImageWidth();
  await spreadTwoFingers(page);
  await expect.poll(getImageWidth).toBeGreaterThan(fittedWidth * 1.5);
  await picture.dblclick();
  await expect.poll(getImageWidth).toBeCloseTo(fittedWidth, 0);

  await page.mouse.wheel(300, 0);
  await expect(page.getByRole('heading', { name: 'Lake.webm' })).toBeVisible();
  const getVideoTime = () => page.locator('video').evaluate((video) => video.currentTime);
  await expect.poll(getVideoTime).toBeGreaterThan(0);

  await app.pressButton('Remove from note');
  await expect(page.getByRole('heading', { name: 'Sunset.jpg' })).toBeVisible();
  await app.pressButton('Undo');
  await app.pressButton('Close viewer');
  await expect(app.getButton('Open Lake.webm')).toBeVisible();
});

test('explains denied camera access and leaves the note unchanged', async ({ app }) => {
  const note = await app.addAndOpenNote({ title: 'Receipts' });
  await app.setSwitch('cameraDenied');
  await app.pressButton('Attach');
  await app.pressButton('Take photo');

  await expect(app.getText('Camera access is off')).toBeVisible();
  await expect(app.getButton('Open settings')).toBeVisible();
  expect(await app.getStoredNote(note.id)).toEqual(note);
});

test('a second device shows a placeholder, then opens the identical file', async ({
  app,
  secondApp,
  server,
}) => {
  const file = createDocumentFile('Relevé de compte');
  await signInApp(secondApp, server, await registerApp(app, server));
  const note = await app.addAndOpenNote({ title: 'Bank' });
  await app.page.route(`${server.url}/media/*`, (route) => route.abort());
  await attachFiles(app, [file]);

  await expect
    .poll(async () => (await secondApp.getStoredNote(note.id))?.attachments.length)
    .toBe(1);
  await secondApp.page.getByRole('button', { name: /^Bank/ }).click();
  await secondApp.pressButton(`Open ${file.name}`);
  await expect(secondApp.getText('Your other device hasn’t uploaded this file yet.')).toBeVisible();

  await app.page.unrouteAll();
  await app.setSwitch('offline', false);
  await expect(secondApp.getText('Synced')).toBeVisible({ timeout: 60_000 });
  const downloadStarted = secondApp.page.waitForEvent('download');
  await secondApp.pressButton('Open in another app');
  const download = await downloadStarted;
  expect(download.suggestedFilename()).toContain(file.name);
  expect(await readFile(await download.path())).toEqual(file.buffer);
});
