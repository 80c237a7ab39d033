import { TEST_PASSWORD } from '../../test/support/testServer';

export async function openAccountScreen(app) {
  await app.openTab('Settings');
  await app.page.getByRole('button', { name: 'Account & Sync' }).click();
}

export function selectServer(app, server) {
  return app.page.evaluate((url) => window.inkfold.services.account.selectServer(url), server.url);
}

/** Fills the fields named by the keys of `valuesByLabel`, and presses `buttonName`. */
export async function submitForm(app, valuesByLabel, buttonName) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await app.page.getByRole('textbox', { name: label, exact: true }).fill(value);
  }
  await app.pressButton(buttonName);
}

export function submitSignIn(app, email, password = TEST_PASSWORD) {
  return submitForm(app, { Email: email, Password: password }, 'Sign in');
}

export function pressDialogButton(app, name) {
  return app.page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}
