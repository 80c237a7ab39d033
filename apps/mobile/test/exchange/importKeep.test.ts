import { SKIP_REASONS } from '../../src/domain/exchange/skipReasons';
import { readAttachment } from '../support/storedData';
import { formatItems, runImport } from './exchangeSupport';
import { buildKeepJson, buildZip } from './sourceBuilders';

const importKeepNote = (fields) => runImport({ 'note.json': buildKeepJson(fields) });

test('keeps the title, text, labels, colour, pin and dates', async () => {
  const { note, text } = await importKeepNote({
    textContent: 'Sow beans\n\n  *not* Markdown',
    labels: [{ name: 'Garden' }, { name: 'garden' }],
    color: 'CERULEAN',
    isPinned: true,
    createdTimestampUsec: Date.UTC(2021, 1, 3) * 1000,
  });

  expect(text).toBe('Sow beans\n\n  *not* Markdown');
  expect(note).toMatchObject({
    title: 'Allotment',
    tags: [{ name: 'Garden' }],
    colour: 'blue',
    isPinned: true,
    createdAt: Date.UTC(2021, 1, 3),
    updatedAt: Date.UTC(2022, 4, 6),
  });
});

test.each([undefined, 0])(
  'uses the edit time when the creation time is %s',
  async (createdTimestampUsec) => {
    const { note } = await importKeepNote({ createdTimestampUsec });

    expect(note.createdAt).toBe(Date.UTC(2022, 4, 6));
  },
);

test('keeps the ticks of a list', async () => {
  const { note } = await importKeepNote({
    listContent: [
      { text: 'Twine', isChecked: true },
      { text: 'Canes', isChecked: false },
      { text: '' },
    ],
  });

  expect(formatItems(note)).toEqual(['[x] Twine', 'Canes']);
});

test('keeps an archived note in the archive', async () => {
  expect((await importKeepNote({ isArchived: true })).note.state).toBe('archived');
});

test('gives an old trashed note 30 more days in the trash', async () => {
  const { device, note } = await importKeepNote({ isTrashed: true, isArchived: true });

  await device.noteActions.purgeExpiredTrash();

  expect(await device.notes.getNote(note.id)).toMatchObject({ state: 'trashed' });
});

test('takes formatting from the HTML', async () => {
  const { note } = await importKeepNote({
    textContent: 'Plan\nDig',
    textContentHtml:
      '<h2><span style="font-weight:400;">Plan</span></h2><p><span style="font-weight:700;">Dig</span></p>',
  });

  expect(note.body.content).toMatchObject([
    { attrs: { level: 2 } },
    { content: [{ marks: [{ type: 'bold' }] }] },
  ]);
});

test('takes the plain text where the HTML lacks some of it', async () => {
  const { text } = await importKeepNote({
    textContent: 'Dig and weed',
    textContentHtml: '<p>Dig</p>',
  });

  expect(text).toBe('Dig and weed');
});

test('appends only the link previews that the text lacks', async () => {
  const { text } = await importKeepNote({
    textContent: 'See example.com',
    annotations: [
      { url: 'http://example.com/' },
      { url: 'https://example.org/seeds', title: 'Seeds' },
    ],
  });

  expect(text).toBe('See example.com\nSeeds: https://example.org/seeds');
});

test('reads a Takeout ZIP with localised names and another image extension', async () => {
  const { device, notes, note, skippedItems } = await runImport({
    'takeout.zip': buildZip({
      'Takeout/Archiv_Übersicht.html': '<html>',
      'Takeout/Google Notizen/Beet.json': buildKeepJson({
        attachments: [{ filePath: '17.42.jpeg', mimetype: 'image/jpeg' }],
      }),
      'Takeout/Google Notizen/Beet.html': '<html>',
      'Takeout/Google Notizen/Etiketten.txt': 'Garten\n',
      'Takeout/Google Notizen/17.42.jpg': 'photo bytes',
    }),
  });

  expect(notes).toHaveLength(1);
  expect(skippedItems).toEqual([]);
  expect(String(await readAttachment(device, note.attachments[0]))).toBe('photo bytes');
});

test('finds an attachment in another part of a split export', async () => {
  const { note } = await runImport({
    'takeout-001.zip': buildZip({
      'Takeout/Keep/a.json': buildKeepJson({
        attachments: [{ filePath: 'memo.3gp', mimetype: 'audio/3gp' }],
      }),
    }),
    'takeout-002.zip': buildZip({ 'Takeout/Keep/memo.3gpp': 'audio bytes' }),
  });

  expect(note.attachments).toMatchObject([{ kind: 'audio' }]);
});

test('imports a note without its missing attachment, and names both', async () => {
  const { note, skippedItems } = await importKeepNote({ attachments: [{ filePath: 'shed.png' }] });

  expect(note.attachments).toEqual([]);
  expect(skippedItems).toEqual([
    { name: '“Allotment”: shed.png', reason: SKIP_REASONS.missingAttachment },
  ]);
});

test('keeps the whole of an over-long title as the first line', async () => {
  const title = '😀'.repeat(201);

  const { note, text } = await importKeepNote({ title });

  expect([note.title, text]).toEqual(['😀'.repeat(200), title]);
});
