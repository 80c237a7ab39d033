import { readFile } from 'node:fs/promises';

import { unzipSync } from 'fflate';

import {
  buildEnex,
  buildEnexResource,
  buildKeepJson,
  buildZip,
} from '../test/exchange/sourceBuilders';
import { chooseImportFiles, openImportExport } from './support/exchangeDriver';
import { expect, test } from './support/fixtures';
import { getCards } from './support/noteGridDriver';

test('imports Keep and Evernote files, reports what it skipped, and opens the notes', async ({
  app,
}) => {
  await openImportExport(app);

  await chooseImportFiles(app, {
    'takeout.zip': buildZip({
      'Takeout/Keep/Seeds.json': buildKeepJson({
        title: 'Seeds',
        listContent: [{ text: 'Kale', isChecked: true }, { text: 'Leek' }],
      }),
    }),
    'Garden.enex': buildEnex([
      {
        title: 'Plot',
        content: '<ul><li><b>Dig</b></li><ul><li>Bed 1</li></ul></ul>',
        elements: buildEnexResource('%PDF', 'application/pdf', 'plan.pdf'),
      },
    ]),
    'Budget.xlsx': 'cells',
  });

  await expect(app.getText('Imported 2 notes')).toBeVisible();
  await expect(app.getText('Budget.xlsx')).toBeVisible();
  await app.pressButton('View notes');
  await expect(getCards(app, 'Seeds')).toContainText('1/2');
  await getCards(app, 'Plot').click();
  await expect(app.bodyEditor.locator('strong, li li')).toHaveText(['Dig', 'Bed 1']);
  await expect(app.getButton('Open plan.pdf')).toBeVisible();
});

test('offers an export without private notes when the unlock fails', async ({ app, page }) => {
  await app.addNotes([{ title: 'Recipe' }, { title: 'Diary', isPrivate: true }]);
  await app.setSwitch('unlockFails');
  await openImportExport(app);
  await page.getByRole('button', { name: 'Export all notes' }).click();

  const download = page.waitForEvent('download');
  await app.pressButton('Export without them');

  const zip = await readFile(await (await download).path());
  expect(Object.keys(unzipSync(zip))).toEqual(['Notes/Recipe.md']);
  await expect(app.getText('Exported 1 note')).toBeVisible();
});

test('a share that starts the app opens as a new note', async ({ app }) => {
  await app.launch(`/?share=${encodeURIComponent('Read https://example.com/tea')}`);

  await expect(app.bodyEditor.getByRole('link')).toHaveAttribute('href', 'https://example.com/tea');
});
