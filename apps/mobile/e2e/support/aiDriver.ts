import { expect } from '@playwright/test';

import { registerApp } from './serverFixtures';

export function getMagicSheet(app) {
  return app.page.getByRole('dialog', { name: 'Magic' });
}

export function getEngineSwitch(app) {
  return app.page.getByRole('switch', { name: 'Cloud AI' });
}

export async function allowCloud(app, server) {
  await registerApp(app, server);
  await app.updateSettings({ aiMode: 'allowCloud' });
}

export async function closeMagicSheet(app) {
  await getMagicSheet(app).getByRole('button', { name: 'Close' }).click();
  await expect(getMagicSheet(app)).toBeHidden();
}

export async function askQuestion(app, question) {
  await app.page.getByRole('textbox', { name: 'Question' }).fill(question);
  await app.pressButton('Send');
}

/** Makes the device's text or speech model write `text`, and then finish or stay busy. */
export async function setDeviceOutput(app, text, { isFinished = true, isSpeech = false } = {}) {
  await app.setSwitch('deviceModel');
  await app.page.evaluate(
    (output) => {
      const { textModel, speechRecognizer, textRecognizer } = window.inkfold.services.adapters.ai;
      const writeOutput = (_input, { onText, onPosition }) => {
        onText(output.text);
        onPosition?.(5000);
        return new Promise((resolve) => output.isFinished && resolve(output.text));
      };
      if (output.isSpeech) speechRecognizer.transcribeFile = writeOutput;
      else textModel.generateText = writeOutput;
      // Recognized text would start auto-tagging, which would take the model's turn.
      textRecognizer.isAvailable = () => false;
    },
    { text, isFinished, isSpeech },
  );
}
