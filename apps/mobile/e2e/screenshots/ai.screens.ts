import { buildAttachment } from '../../test/support/builders';
import { allowCloud, askQuestion, getMagicSheet, setDeviceOutput } from '../support/aiDriver';
import { recordVoiceMemo } from '../support/mediaDriver';
import { expect, test } from '../support/serverFixtures';

const SUMMARY =
  'Cells release energy from glucose in three stages, for about **30 ATP** in all. The Krebs cycle feeds the electron transport chain, where oxygen takes the electrons.\n\n- Lab report due on Friday at 3pm';
const TRANSCRIPT =
  'So last week we finished with glycolysis, which nets two ATP. Today we follow pyruvate into the mitochondrial matrix';

async function openMagicSheet(app, title) {
  await app.addSampleNotes();
  await app.getText(title).click();
  await app.pressButton('Magic');
  await expect(getMagicSheet(app)).toBeVisible();
}

test('Magic sheet on the device', async ({ app, captureScreen }) => {
  await setDeviceOutput(app, SUMMARY.slice(0, 95), { isFinished: false });
  await openMagicSheet(app, 'Cell biology 7');
  await captureScreen('ai-magic-start');
  await app.pressButton('Summarise');
  await expect(getMagicSheet(app)).toContainText('Cells release energy');
  await captureScreen('ai-summary-streaming');
  await app.pressButton('Stop');
  await expect(getMagicSheet(app)).toContainText('Stopped');
  await captureScreen('ai-summary-stopped');
  await setDeviceOutput(app, SUMMARY);
  await app.pressButton('Summarise');
  await expect(app.getButton('Summarise again')).toBeVisible();
  await expect(getMagicSheet(app)).toContainText('Lab report due');
  await captureScreen('ai-summary');
  await setDeviceOutput(app, `## Overview\n\n${SUMMARY}\n\n`.repeat(4));
  await app.pressButton('Summarise again');
  await expect(getMagicSheet(app)).toContainText('Overview');
  await expect(app.getButton('Summarise again')).toBeVisible();
  await captureScreen('ai-summary-long');
  await app.pressButton('Key sentences');
  await captureScreen('ai-key-sentences');
  await app.pressButton('Detect reminders');
  await captureScreen('ai-detect-reminders');
  await setDeviceOutput(app, 'biology: study\nrespiration: study');
  await app.pressButton('Add tags');
  await expect(app.getButton('Remove tag respiration')).toBeVisible();
  await captureScreen('ai-tags');
});

test('transcription', async ({ app, captureScreen }) => {
  await app.setSwitch('deviceModel');
  await app.addAndOpenNote({
    title: 'Lecture 8',
    attachments: [
      buildAttachment({ kind: 'audio', fileName: 'Lecture.m4a', durationMs: 2_700_000 }),
    ],
  });
  await recordVoiceMemo(app, 12_000);
  await app.pressButton('Magic');
  await app.pressButton('Transcribe');
  await captureScreen('ai-transcribe-choice');
  await app.pressButton('Transcribe recording');
  await expect(getMagicSheet(app)).toContainText('Too long to transcribe');
  await captureScreen('ai-transcribe-too-long');
  await app.setSwitch('microphoneDenied');
  await app.page.getByRole('radio', { name: 'Recording 2' }).click();
  await app.pressButton('Transcribe recording');
  await expect(getMagicSheet(app)).toContainText(/microphone/i);
  await captureScreen('ai-transcribe-denied');
  await setDeviceOutput(app, TRANSCRIPT, { isFinished: false, isSpeech: true });
  await app.page.getByRole('radio', { name: 'Recording 2' }).click();
  await app.pressButton('Transcribe recording');
  await expect(getMagicSheet(app)).toContainText(TRANSCRIPT);
  await captureScreen('ai-transcribe-progress');
  await app.pressButton('Stop');
  await setDeviceOutput(app, `${TRANSCRIPT}.`, { isSpeech: true });
  await app.page.getByRole('radio', { name: 'Recording 2' }).click();
  await app.pressButton('Transcribe recording');
  await expect(app.getButton('Transcribe again')).toBeVisible();
  await captureScreen('ai-transcript');
});

test('Magic sheet with cloud AI', async ({ app, server, captureScreen }) => {
  await openMagicSheet(app, 'Dolomites in June');
  await app.pressButton('Summarise');
  await expect(getMagicSheet(app)).toContainText('AI unavailable on this device');
  await captureScreen('ai-unavailable');
  await allowCloud(app, server);
  await app.pressButton('Summarise');
  await expect(app.getButton('Use cloud')).toBeVisible();
  await captureScreen('ai-cloud-offer');
  await app.setSwitch('offline');
  await app.pressButton('Use cloud');
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen('ai-offline');
  await app.setSwitch('offline', false);
  await app.pressButton('Ask about image');
  await captureScreen('ai-image-start');
  await askQuestion(app, 'Which mountains are these?');
  await expect(app.getButton('Copy')).toBeVisible();
  await captureScreen('ai-image-answer');
  await askQuestion(app, 'And the time of day? [refuse]');
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen('ai-image-refused');
});

test('Ask your notes', async ({ app, captureScreen }) => {
  await app.addSampleNotes();
  await app.pressButton('Ask your notes');
  await expect(app.getText('What would you like to know?')).toBeVisible();
  await captureScreen('ai-ask-start');
  await askQuestion(app, 'Who won the World Cup?');
  await askQuestion(app, 'What do I need lemons for?');
  await expect(app.getText('AI unavailable on this device')).toBeVisible();
  await captureScreen('ai-ask-passages');
  await app.pressButton('New chat');
  await setDeviceOutput(
    app,
    'They’re for the **lemon risotto** [1], and they’re still on your grocery list [2].',
  );
  await askQuestion(app, 'What do I need lemons for?');
  await expect(app.page.getByRole('button', { name: /source 1$/ })).toBeVisible();
  await captureScreen('ai-ask-answer');
  await setDeviceOutput(app, 'Glycolysis nets two ATP for each', { isFinished: false });
  await askQuestion(app, 'How much ATP does glycolysis make?');
  await expect(app.getText('Glycolysis nets two ATP for each')).toBeVisible();
  await captureScreen('ai-ask-streaming');
});

test('AI settings', async ({ app, captureScreen }) => {
  await app.openTab('Settings');
  await app.page.getByRole('radio', { name: 'Allow cloud' }).click();
  await app.page.getByRole('switch', { name: 'Auto-tagging' }).scrollIntoViewIfNeeded();
  await captureScreen('ai-settings');
});
