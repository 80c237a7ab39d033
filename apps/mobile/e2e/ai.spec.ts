import { resolve } from 'node:path';

import { buildEnex, buildKeepJson, buildZip } from '../test/exchange/sourceBuilders';
import {
  allowCloud,
  askQuestion,
  closeMagicSheet,
  getEngineSwitch,
  getMagicSheet,
  setDeviceOutput,
} from './support/aiDriver';
import { chooseImportFiles, openImportExport } from './support/exchangeDriver';
import { attachFiles, expectRecordingToPlay, recordVoiceMemo } from './support/mediaDriver';
import { expect, test } from './support/serverFixtures';

const IMAGE_PATH = resolve(__dirname, '../assets/icon.png');
const LECTURE = {
  title: 'Cell biology',
  text: 'The Krebs cycle feeds the electron transport chain. Lab report due tomorrow at 3pm.',
};

test('acceptance 6: transcribing with cloud AI while offline says so, and the recording still plays', async ({
  app,
  server,
}) => {
  await allowCloud(app, server);
  await app.setSwitch('offline');
  const note = await app.addAndOpenNote({ title: 'Interview' });
  await recordVoiceMemo(app, 120_000);

  await app.pressButton('Magic');
  await getEngineSwitch(app).click();
  await app.pressButton('Transcribe');

  await expect(app.getButton('Retry')).toBeVisible();
  await expect(app.getText('You’re offline')).toBeVisible();
  expect(await app.getStoredNote(note.id)).toMatchObject({
    aiResults: [],
    attachments: [{ transcript: null }],
  });
  await closeMagicSheet(app);
  await expectRecordingToPlay(app);
});

test('every cloud action runs through the server', async ({ app, server }) => {
  await allowCloud(app, server);
  await app.addAndOpenNote(LECTURE);
  await attachFiles(app, IMAGE_PATH);
  await expect(app.getButton('Open icon.png')).toBeVisible();
  await recordVoiceMemo(app, 2000);
  await app.pressButton('Magic');
  const sheet = getMagicSheet(app);

  await app.pressButton('Transcribe');
  await app.pressButton('Use cloud');
  await expect(sheet).toContainText('Sample transcript');

  await app.pressButton('Summarise');
  await expect(sheet).toContainText('From the text, 1 recording and 1 image');
  await expect(sheet).toContainText('Sample summary');

  await app.pressButton('Ask about image');
  await askQuestion(app, 'What is this?');
  await expect(sheet).toContainText('received the picture');

  await app.pressButton('Add tags');
  await expect(sheet.getByRole('button', { name: 'Remove tag sample tag' })).toBeVisible();
});

test('a summary reopens, copies and inserts as rich text', async ({ app, page }) => {
  await setDeviceOutput(app, 'Cells make **ATP**.\n\n- Hand in the report');
  await app.addAndOpenNote(LECTURE);
  await app.pressButton('Magic');
  await app.pressButton('Summarise');
  await expect(app.getText('From the text')).toBeVisible();
  await closeMagicSheet(app);

  await app.pressButton('Magic');
  await app.pressButton('Copy');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('Cells make ATP.');
  await app.pressButton('Insert into note');

  await expect(app.bodyEditor.locator('strong')).toHaveText('ATP');
  await expect(app.bodyEditor.getByRole('listitem')).toHaveText('Hand in the report');
});

test('Stop keeps the partial output in view and stores nothing', async ({ app }) => {
  await setDeviceOutput(app, 'Cells make', { isFinished: false });
  const note = await app.addAndOpenNote(LECTURE);
  await app.pressButton('Magic');
  await app.pressButton('Summarise');
  await expect(app.getText('Cells make')).toBeVisible();

  await app.pressButton('Stop');

  await expect(getMagicSheet(app)).toContainText(/Cells make\s*Stopped/);
  expect(await app.getStoredNote(note.id)).toEqual(note);
});

test('model output loads no URL and runs no HTML', async ({ app, page }) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  const url = new URL('/model-output', page.url()).href;
  await setDeviceOutput(
    app,
    `![a](${url}.png) [![b](${url}.svg)](${url}) [link](${url}) <img src="${url}.gif"> <b>end</b>`,
  );
  await app.addAndOpenNote(LECTURE);
  await app.pressButton('Magic');
  await app.pressButton('Summarise');

  await expect(getMagicSheet(app)).toContainText('<b>end</b>');
  await expect(getMagicSheet(app).getByRole('link')).toHaveCount(0);
  await app.pressButton('Insert into note');
  await expect(app.bodyEditor).toContainText('link');
  await expect(app.bodyEditor.locator('a, img')).toHaveCount(0);
  expect(requestedUrls.filter((requestedUrl) => requestedUrl.startsWith(url))).toEqual([]);
});

test('without a model, Key sentences and Detect reminders still work', async ({ app }) => {
  await app.addAndOpenNote(LECTURE);
  await app.pressButton('Magic');
  const sheet = getMagicSheet(app);

  await app.pressButton('Summarise');
  await expect(sheet).toContainText('AI unavailable on this device');
  await expect(getEngineSwitch(app)).toBeHidden();
  await app.pressButton('Key sentences');
  await expect(sheet).toContainText('The Krebs cycle feeds the electron transport chain.');
  await app.pressButton('Detect reminders');
  await expect(sheet.getByRole('button', { name: /^Remind me/ })).toBeVisible();
});

test('a question about imported notes is answered with a citation that opens the right note', async ({
  app,
  page,
  server,
}) => {
  await allowCloud(app, server);
  await openImportExport(app);
  await chooseImportFiles(app, {
    'takeout.zip': buildZip({
      'Takeout/Keep/Skye.json': buildKeepJson({
        title: 'Skye',
        textContent: 'Ferries from Mallaig at 09:40 and 14:10.',
      }),
    }),
    'Lectures.enex': buildEnex([{ title: LECTURE.title, content: LECTURE.text }]),
    'Glasgow.md': 'The train leaves at 08:21.',
  });
  await expect(app.getText('Imported 3 notes')).toBeVisible();
  await app.pressButton('View notes');

  await app.pressButton('Ask your notes');
  await getEngineSwitch(app).click();
  await askQuestion(app, 'When does the ferry leave?');
  await expect(page.getByText('The closest passage is in this note [1].')).toBeVisible();
  await app.pressButton('Open Skye, source 1');

  await expect(app.titleInput).toHaveValue('Skye');
  await expect(app.bodyEditor).toContainText('Ferries from Mallaig');
});
