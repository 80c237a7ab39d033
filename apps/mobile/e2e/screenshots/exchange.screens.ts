import { buildKeepJson, buildZip } from '../../test/exchange/sourceBuilders';
import { chooseImportFiles, openImportExport } from '../support/exchangeDriver';
import { expect, test } from '../support/fixtures';

function buildTakeout(noteCount, getFields = () => ({})) {
  const entries = Array.from({ length: noteCount }, (_value, index) => [
    `Takeout/Keep/${index}.json`,
    buildKeepJson({ title: `Garden diary, week ${index + 1}`, ...getFields(index) }),
  ]);
  return { 'takeout.zip': buildZip(Object.fromEntries(entries)) };
}

/** Blocks the import at its second batch, and resolves to a handle that unblocks it. */
function pauseImport(page) {
  return page.evaluateHandle(() => {
    const { notes } = window.inkfold.services;
    const { runTransaction } = notes;
    const resumption = Promise.withResolvers();
    let batchCount = 0;
    notes.runTransaction = async (update) => {
      if (++batchCount === 2) await resumption.promise;
      return runTransaction(update);
    };
    return resumption;
  });
}

test('import', async ({ app, page, captureScreen }) => {
  await openImportExport(app);
  await captureScreen('exchange-empty');

  const resumption = await pauseImport(page);
  await chooseImportFiles(app, buildTakeout(400));
  await expect(page.getByText(/^[2-5]\d%$/)).toBeVisible();
  await captureScreen('exchange-progress');

  await app.pressButton('Cancel');
  await resumption.evaluate(({ resolve }) => resolve());
  await expect(app.getText('Import cancelled')).toBeVisible();
  await captureScreen('exchange-cancelled');

  await chooseImportFiles(app, {
    ...buildTakeout(260, (index) => ({
      isArchived: index > 250,
      attachments: index > 254 ? [{ filePath: `bed-${index}.jpg` }] : [],
    })),
    'Minutes of the allotment society’s annual general meeting, final version.docx': 'text',
  });
  await expect(app.getText('Imported 60 notes')).toBeVisible();
  await captureScreen('exchange-report');

  await app.setSwitch('diskFull');
  await chooseImportFiles(app, buildTakeout(1));
  await expect(app.getText('Import stopped')).toBeVisible();
  await captureScreen('exchange-failed');
});

test('export', async ({ app, page, captureScreen }) => {
  await app.addNotes([{ title: 'Recipe' }, { title: 'Plan' }, { title: 'Diary', isPrivate: true }]);
  await app.setSwitch('unlockFails');
  await openImportExport(app);
  await page.getByRole('button', { name: 'Export all notes' }).click();
  await expect(app.getText('You have private notes')).toBeVisible();
  await captureScreen('exchange-export-locked');

  await app.pressButton('Export without them');
  await expect(app.getText('Exported 2 notes')).toBeVisible();
  await captureScreen('exchange-exported');
});
