import { expect, test } from './support/fixtures';

test('acceptance 2: a new note autosaves its title and bold text', async ({ app, page }) => {
  await app.pressButton('New note');
  await app.titleInput.fill('Lecture notes');
  await app.typeBody('Plain and ');
  await app.pressButton('Bold');
  await expect(app.bodyEditor).toBeFocused();
  await page.keyboard.type('important');
  await app.closeEditor();

  await app.launch();
  await app.getText('Lecture notes').click();

  await expect(app.bodyEditor.locator('strong')).toHaveText('important');
});

test('keeps text that looks like code as text', async ({ app }) => {
  const text = 'It\'s "quoted" `${ticks}` C:\\new </script><img src=x onerror=alert(1)> $& \u2028';
  const note = await app.addAndOpenNote({ title: 'Symbols', text });

  await app.typeBody('!');
  await app.closeEditor();

  const { body } = await app.getStoredNote(note.id);
  expect(body.content[0].content[0].text).toBe(`${text}!`);
});

test('applies headings, lists and links from the format bar', async ({ app, page }) => {
  await app.addAndOpenNote({ title: 'Formats' });
  await app.typeBody('Steps');
  await app.pressButton('Heading 2');
  await expect(app.bodyEditor).toBeFocused();
  await page.keyboard.type('\nRead ');
  await app.pressButton('Numbered list');
  await app.pressButton('Link');
  await page.getByLabel('Address').fill('example.com');
  await app.pressButton('Save');

  await expect(app.bodyEditor.locator('h2')).toHaveText('Steps');
  await expect(app.bodyEditor.locator('ol a')).toHaveAttribute('href', 'https://example.com');
});

test('turns a typed address into a link that ends at the space', async ({ app }) => {
  await app.addAndOpenNote({ title: 'Slides' });

  await app.typeBody('https://example.com/7 today');

  await expect(app.bodyEditor.locator('a')).toHaveText('https://example.com/7');
});

test('does not change a note that was only opened', async ({ app }) => {
  // The editor adds default attributes to this link when it loads it.
  const link = { type: 'text', text: 'Map', marks: [{ type: 'link', attrs: { href: 'tel:1' } }] };
  const body = { type: 'doc', content: [{ type: 'paragraph', content: [link] }] };
  const note = await app.addAndOpenNote({ title: 'Imported', body });
  await expect(app.bodyEditor).toHaveText('Map');

  await app.closeEditor();

  expect(await app.getStoredNote(note.id)).toEqual(note);
});

test('continues in the body after Enter in the title', async ({ app }) => {
  await app.addAndOpenNote({ title: 'Plan' });
  await expect(app.bodyEditor).toBeVisible();

  await app.titleInput.press('Enter');

  await expect(app.bodyEditor).toBeFocused();
  await expect(app.titleInput).toHaveValue('Plan');
});

test('saves the last keystrokes of a long note on Back', async ({ app }) => {
  const text = `${'A long line of a lecture. '.repeat(40)}\n`.repeat(400);
  const note = await app.addAndOpenNote({ title: 'Long', text });

  await app.typeBody('XYZ');
  await app.closeEditor();

  expect(JSON.stringify(await app.getStoredNote(note.id)).includes('XYZ')).toBe(true);
});

test('saves the last keystroke when a link replaces the editor', async ({ app, page }) => {
  const note = await app.addAndOpenNote({ title: 'First' });
  await page.evaluate(() => {
    window.onmessage = ({ data }) =>
      data.noteId && window.inkfold.services.noteOpener.openNote(data.noteId);
  });

  await app.typeBody('last');
  // Messages arrive in order, so this one directly follows the last keystroke's.
  await app.bodyEditor.evaluate(() => parent.postMessage({ noteId: 'missing' }, '*'));

  await expect.poll(async () => JSON.stringify(await app.getStoredNote(note.id))).toContain('last');
});

test('makes a trashed note editable after Restore', async ({ app }) => {
  await app.addAndOpenNote({ title: 'Old plan', text: 'Paint', state: 'trashed' });
  await expect(app.bodyEditor).toHaveAttribute('contenteditable', 'false');

  await app.pressButton('Restore');

  await expect(app.bodyEditor).toHaveAttribute('contenteditable', 'true');
});

test('undoes and redoes typing', async ({ app }) => {
  await app.addAndOpenNote({ title: 'Undo' });
  await app.typeBody('x');

  await app.pressButton('Undo typing');
  await expect(app.bodyEditor).toHaveText('');
  await app.pressButton('Redo typing');
  await expect(app.bodyEditor).toHaveText('x');
});

test('keeps the text of a pasted table and quotation editable', async ({ app }) => {
  await app.addAndOpenNote({ title: 'Paste' });
  await app.bodyEditor.evaluate((element) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData(
      'text/html',
      '<table><tr><td>Rent</td></tr></table><blockquote><h5>Due</h5></blockquote>',
    );
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  });
  await app.closeEditor();

  await app.getText('Paste').click();

  await expect(app.bodyEditor).toHaveText('RentDue');
});

test('never saves over a body that the editor cannot load', async ({ app }) => {
  const body = {
    type: 'doc',
    content: [{ type: 'table', content: [{ type: 'text', text: 'Rent' }] }],
  };
  const note = await app.addAndOpenNote({ title: 'Budget', body });

  await app.titleInput.fill('Budget 2027');
  await app.closeEditor();

  expect(await app.getStoredNote(note.id)).toMatchObject({ title: 'Budget 2027', body });
});

test('shows a restored version in the open editor', async ({ app, page }) => {
  await app.addAndOpenNote({ title: 'Draft', text: 'First wording' });
  await app.bodyEditor.fill('Second wording');

  await app.selectMenuItem('Note options', 'History');
  await page.getByRole('button', { name: 'Before your edit' }).click();
  await app.pressButton('Restore');

  await expect(app.bodyEditor).toHaveText('First wording');
});
