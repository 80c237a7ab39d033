import { expect, type Page } from '@playwright/test';

/** Drives one instance of the browser preview. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async launch(path = '/') {
    // A running preview would reload the page whenever a source file changes.
    await this.page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await this.page.goto(path);
    await this.page.waitForFunction(() => window.inkfold !== undefined, null, { timeout: 60_000 });
  }

  /** Takes the fields of `buildNote`, and resolves to the stored notes. */
  addNotes(fieldSets) {
    return this.page.evaluate((sets) => window.inkfold.addNotes(sets), fieldSets);
  }

  addSampleNotes() {
    return this.page.evaluate(() => window.inkfold.addSampleNotes());
  }

  async addAndOpenNote(fields) {
    const [note] = await this.addNotes([fields]);
    await this.page.evaluate(
      (noteId) => window.inkfold.services.noteOpener.openNote(noteId),
      note.id,
    );
    await expect(this.titleInput).toBeVisible();
    return note;
  }

  getStoredNote(noteId) {
    return this.page.evaluate((id) => window.inkfold.services.notes.getNote(id), noteId);
  }

  setSwitch(name, isEnabled = true) {
    return this.page.evaluate(
      (parameters) => window.inkfold.setSwitch(...parameters),
      [name, isEnabled],
    );
  }

  updateSettings(changes) {
    return this.page.evaluate(
      (values) => window.inkfold.services.settings.updateSettings(values),
      changes,
    );
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  async selectMenuItem(menuName, itemName) {
    await this.pressButton(menuName);
    await this.page.getByRole('menuitem', { name: itemName, exact: true }).click();
  }

  get titleInput() {
    return this.page.getByRole('textbox', { name: 'Title', exact: true });
  }

  get bodyEditor() {
    return this.page
      .frameLocator('iframe[title="Note body"]:visible')
      .getByRole('textbox', { name: 'Note text' });
  }

  async typeBody(text) {
    await this.bodyEditor.click();
    await this.page.keyboard.type(text);
  }

  async closeEditor() {
    await this.pressButton('Back');
    await expect(this.titleInput).toBeHidden();
  }
}
