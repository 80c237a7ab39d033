import { createSignedInDevices, setUpTestServer, syncDevices } from '../support/signedInDevices';
import { listNotesByTitle, runImport } from './exchangeSupport';
import { buildKeepJson } from './sourceBuilders';

const SOURCES = {
  'Seeds.json': buildKeepJson({
    title: 'Seeds',
    listContent: [{ text: 'Kale' }],
    labels: [{ name: 'x'.repeat(60) }],
  }),
  'Plot.md': '1. **Dig**',
};
const EXPECTED_NOTES = [{ title: 'Plot' }, { title: 'Seeds', checklistItems: [{ text: 'Kale' }] }];

const server = setUpTestServer();

test('importing the same files on two devices gives one set of notes', async () => {
  const [phone, tablet] = await createSignedInDevices(server);
  await runImport(SOURCES, phone);
  tablet.adapters.clock.advanceTime(1000);
  await runImport(SOURCES, tablet);

  await syncDevices(phone, tablet, phone);

  expect(await listNotesByTitle(phone)).toMatchObject(EXPECTED_NOTES);
});

test('notes that were deleted forever can be imported and synced again', async () => {
  const [phone, tablet] = await createSignedInDevices(server);
  const { notes } = await runImport(SOURCES, phone);
  await syncDevices(phone);
  await phone.noteActions.deleteForever(notes.map(({ id }) => id));
  await syncDevices(phone, tablet);

  await runImport(SOURCES, phone);
  await syncDevices(phone, tablet);

  expect(await listNotesByTitle(tablet)).toMatchObject(EXPECTED_NOTES);
});
