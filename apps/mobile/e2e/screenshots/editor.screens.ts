import { expect, test } from '../support/fixtures';

test('editor: writing', async ({ app, page, captureScreen }) => {
  await app.launch('/new');
  await expect(app.bodyEditor).toBeVisible();
  await captureScreen('editor-new');

  await app.addAndOpenNote({
    title: 'Cell biology 7',
    colour: 'purple',
    tagNames: ['study', 'biology'],
  });
  await app.typeBody(
    '## Cellular respiration\nThe **Krebs cycle** runs in the mitochondrial matrix and feeds the *electron transport chain*.\n- Glycolysis nets 2 ATP\nOxygen is the final acceptor\n\nSlides are at example.com/bio7 ',
  );
  await expect(app.getText('Saved')).toBeVisible();
  await captureScreen('editor-formatting');

  await app.pressButton('Link');
  await page.getByLabel('Address').fill('not a link');
  await app.pressButton('Save');
  await captureScreen('editor-link-dialog');
});

test('editor: checklist', async ({ app, captureScreen }) => {
  await app.addAndOpenNote({
    title: 'Packing for the Dolomites',
    colour: 'teal',
    pattern: 'mountains',
    tagNames: ['travel'],
    isPinned: true,
    items: [
      '[x] Passport',
      '[x] Hut reservations',
      'Rain jacket, gloves and something warm for the evenings at altitude',
      'Head torch',
      'Blister plasters',
    ],
  });
  await captureScreen('editor-checklist');
  await app.pressButton('Note options');
  await captureScreen('editor-menu');
});

test('editor: failures', async ({ app, captureScreen }) => {
  await app.addAndOpenNote({
    title: 'Old plan',
    text: 'Paint the hall.',
    state: 'trashed',
    colour: 'orange',
  });
  await captureScreen('editor-trashed');

  await app.addAndOpenNote({
    title: 'Budget',
    body: {
      type: 'doc',
      content: [{ type: 'table', content: [{ type: 'text', text: 'Rent 900' }] }],
    },
  });
  await captureScreen('editor-unsupported');

  await app.addAndOpenNote({
    title: 'Kitchen remodel',
    text: 'Oak worktop.',
    colour: 'red',
    pattern: 'blueprint',
  });
  await expect(app.bodyEditor).toBeVisible();
  await app.setSwitch('diskFull');
  await app.titleInput.fill('A very long title for the kitchen remodel. '.repeat(5));
  await expect(app.getText('Not saved')).toBeVisible();
  await captureScreen('editor-save-failed');
  await app.pressButton('Back');
  await captureScreen('editor-leave-dialog');

  await app.launch('/note/missing?switches=');
  await captureScreen('editor-missing-note');
});

test('history', async ({ app, page, captureScreen }) => {
  await app.addAndOpenNote({
    title: 'Trail notes',
    text: 'North ridge is closed until May.\nTake the lake path.',
    colour: 'green',
  });
  await app.selectMenuItem('Note options', 'History');
  await captureScreen('history-empty');
  await app.pressButton('Close');

  await app.typeBody(' Bring water.');
  await app.pressButton('Checklist');
  await app.selectMenuItem('Note options', 'History');
  await captureScreen('history-list');
  await page.getByRole('button', { name: 'Before your edit' }).click();
  await captureScreen('history-preview');
});

test('private notes', async ({ app, page, captureScreen }) => {
  await app.setSwitch('unlockFails');
  const [note] = await app.addNotes([{ title: 'Diary', text: 'A quiet week.', isPrivate: true }]);
  await app.launch(`/note/${note.id}`);
  await captureScreen('privacy-locked');

  await app.setSwitch('unlockFails', false);
  await app.pressButton('Unlock');
  await expect(app.bodyEditor).toBeVisible();
  await captureScreen('privacy-unlocked');

  await page.evaluate(() => window.inkfold.services.privacy.store.setState({ suspendedAt: 0 }));
  await captureScreen('privacy-cover');
  await app.pressButton('Close note');

  await app.openTab('Settings');
  await page.getByRole('button', { name: /^Priva/ }).click();
  await captureScreen('privacy-settings');
});

test('recovery', async ({ app, page, captureScreen }) => {
  await app.setSwitch('databaseUnavailable');
  await page.reload();
  await expect(app.getText('Couldn’t open your notes')).toBeVisible();
  await captureScreen('recovery-database');
});
