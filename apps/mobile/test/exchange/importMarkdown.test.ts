import { SKIP_REASONS } from '../../src/domain/exchange/skipReasons';
import { formatItems, runImport } from './exchangeSupport';
import { buildZip } from './sourceBuilders';

const importMarkdown = (markdown) => runImport({ 'File name.md': markdown });

test.each([
  ['the front matter', '---\ntitle: 1.10\n---\nText', '1.10', 'Text'],
  ['the only top-level heading', '# Heading\nText', 'Heading', 'Text'],
  ['the file name', '# One\n# Two', 'File name', 'One\nTwo'],
])('takes the title from %s', async (_description, markdown, expectedTitle, expectedText) => {
  const { note, text } = await importMarkdown(markdown);

  expect([note.title, text]).toEqual([expectedTitle, expectedText]);
});

test.each(['[home, to do]', '\n  - "#home"\n  - to do', 'home, to do'])(
  'reads the tags %j',
  async (tags) => {
    const { note } = await importMarkdown(`---\nTags: ${tags}\n---\n`);

    expect(note.tags.map(({ name }) => name)).toEqual(['home', 'to do']);
  },
);

test('reads dates without an offset as local time', async () => {
  const { note } = await importMarkdown(
    '---\ndate: 2021-03-04\nupdated: 2021-05-06 07:08:09Z\n---\n',
  );

  expect([note.createdAt, note.updatedAt]).toEqual([
    new Date(2021, 2, 4).getTime(),
    Date.UTC(2021, 4, 6, 7, 8, 9),
  ]);
});

test('keeps an ambiguous date and unknown properties as text', async () => {
  const { text } = await importMarkdown(
    '---\ncreated: 01/02/2024\nauthors: [Sam, Kim]\naliases: []\nbook:\n  pages: 90\n---\nText',
  );

  expect(text).toBe('Text\n\ncreated: 01/02/2024\nauthors: Sam, Kim\nbook: pages: 90');
});

test('reports the unknown properties of a checklist', async () => {
  const { skippedItems } = await importMarkdown('---\nauthor: Sam\n---\n- [ ] Dig');

  expect(skippedItems).toEqual([
    { name: 'File name.md: author: Sam', reason: SKIP_REASONS.unusedProperties },
  ]);
});

test('reads hashtags, but not numbers, colours, anchors or code', async () => {
  const { note } = await importMarkdown(
    '#garden/veg and #खेत, bed #12 in #FFAA00 a#b `#code` https://example.com/#top',
  );

  expect(note.tags.map(({ name }) => name)).toEqual(['garden/veg', 'खेत']);
});

test('keeps wiki links to notes with a dot in their name as text', async () => {
  const markdown = '![[Week 1.2]] [[Dr. Jones|the vet]] [[a <b> & c]]';

  expect(await importMarkdown(markdown)).toMatchObject({ text: markdown, skippedItems: [] });
});

test('titles a TextBundle with the name of its directory', async () => {
  const { note } = await runImport({ 'a.zip': buildZip({ 'Seeds.textbundle/text.md': 'Kale' }) });

  expect(note.title).toBe('Seeds');
});

test('keeps a leading block that is no front matter as text', async () => {
  expect((await importMarkdown('---\nJust words\n\n---\nMore')).text).toBe('Just words\nMore');
});

test('makes a checklist of a task list, and writes out its links', async () => {
  const { note } = await importMarkdown(
    '# Jobs\n- [X] Dig\n  - [ ] Buy [seeds](https://example.com)',
  );

  expect(formatItems(note)).toEqual(['[x] Dig', 'Buy seeds (https://example.com)']);
});

test.each([
  ['an introduction', 'Before we go:\n- [x] Dig', ['Before we go:', '[x] Dig']],
  ['section headings', '## May\n- [x] Dig\n## June\n- [ ] Sow', ['May', '[x] Dig', 'June', 'Sow']],
  ['a closing remark', '- [x] Dig\n- [ ] Sow\n\nAsk Kim', ['[x] Dig', 'Sow', 'Ask Kim']],
])('makes a checklist of a task list with %s', async (_description, markdown, expectedItems) => {
  expect(formatItems((await importMarkdown(markdown)).note)).toEqual(expectedItems);
});

test('keeps a long paragraph and its tasks as text', async () => {
  const paragraph = 'We agreed on the plan.'.repeat(10);

  const { text } = await importMarkdown(`${paragraph}\n- [x] Dig\n- [ ] Sow`);

  expect(text).toBe(`${paragraph}\n☑ Dig\n☐ Sow`);
});

test('keeps a text file as it is', async () => {
  const { note, text } = await runImport({ 'Notes.txt': '# not a heading\n<b> & *' });

  expect([note.title, text]).toEqual(['Notes', '# not a heading\n<b> & *']);
});

test('attaches linked, wiki-embedded and inline files, but not other notes', async () => {
  const { notes, skippedItems } = await runImport({
    'vault.zip': buildZip({
      'vault/trips/A.md':
        '![](../media/caf%C3%A9%201.png) ![[Map.png|300]] [Ticket](ticket.pdf) [[Visa.pdf]] [B](B.md) ![](data:image/png;base64,AAEC)',
      'vault/trips/B.md': 'Other',
      'vault/trips/ticket.pdf': 'pdf',
      'vault/media/Visa.pdf': 'pdf',
      'vault/media/cafe\u0301 1.png': 'png',
      'vault/media/map.PNG': 'png',
      'vault/.obsidian/app.json': '{}',
      '__MACOSX/vault/trips/._A.md': '\0',
    }),
  });

  expect(notes.map((note) => note.attachments.map(({ fileName }) => fileName))).toEqual([
    ['café 1.png', 'Map.png', 'ticket.pdf', 'Visa.pdf', 'Attachment.png'],
    [],
  ]);
  expect(skippedItems).toEqual([]);
});

test('dates a note without front matter by its ZIP entry', async () => {
  const mtime = new Date(2020, 5, 7, 8, 9, 10);

  const { note } = await runImport({ 'notes.zip': buildZip({ 'A.md': 'Text' }, { mtime }) });

  expect(note.updatedAt).toBe(mtime.getTime());
});
