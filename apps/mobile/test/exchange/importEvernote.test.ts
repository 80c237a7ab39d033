import { randomBytes } from 'node:crypto';

import { SKIP_REASONS } from '../../src/domain/exchange/skipReasons';
import { isSupportedDocument } from '../../src/domain/richText/richTextSchema';
import { readAttachment } from '../support/storedData';
import { formatItems, runImport } from './exchangeSupport';
import { buildEnex, buildEnexResource } from './sourceBuilders';

const importEnexNote = (note) => runImport({ 'notebook.enex': buildEnex([note]) });

function buildTask(title, status, sortWeight) {
  return `<task><title>${title}</title><created>20200101T000000Z</created><taskStatus>${status}</taskStatus>
    <sortWeight>${sortWeight}</sortWeight><taskGroupNoteLevelID>g-1</taskGroupNoteLevelID></task>`;
}

test('keeps the title, tags and dates', async () => {
  const { note } = await importEnexNote({
    title: '\n  Fruit &amp; veg\n',
    elements:
      '<created>\n20190304T050607Z\n</created><updated>20200102T000000Z</updated><tag>a</tag><tag>b c</tag>',
  });

  expect(note).toMatchObject({
    title: 'Fruit & veg',
    tags: [{ name: 'a' }, { name: 'b c' }],
    createdAt: Date.UTC(2019, 2, 4, 5, 6, 7),
    updatedAt: Date.UTC(2020, 0, 2),
  });
});

test.each([
  [
    'en-todo elements',
    { content: '<div><en-todo checked="true"/>Dig</div><div><en-todo></en-todo> Sow</div>' },
  ],
  [
    'en-todo elements in one block',
    { content: '<en-todo checked="true"/>Dig<br/><en-todo checked="false"/>Sow<br/>' },
  ],
  [
    'styled list items',
    {
      content:
        '<ul style="--en-todo:true;"><li style="--en-checked:true;"><div>Dig</div></li><li style="--en-checked:false;"><div> Sow</div></li></ul>',
    },
  ],
  [
    'tasks',
    {
      content:
        '<div style="--en-task-group:true; --en-id:g-1;"><div>Content not supported</div></div>',
      elements: buildTask('Sow', 'open', 'N') + buildTask('Dig', 'completed', 'B'),
    },
  ],
])('makes a checklist of %s', async (_description, enexNote) => {
  expect(formatItems((await importEnexNote(enexNote)).note)).toEqual(['[x] Dig', 'Sow']);
});

test.each(['', 'Jobs'])(
  'takes the heading of a to-do list as the title of a note titled %j',
  async (title) => {
    const { note } = await importEnexNote({
      title,
      content: '<h1>Jobs</h1><div><en-todo/>Dig</div>',
    });

    expect([note.title, formatItems(note)]).toEqual(['Jobs', ['Dig']]);
  },
);

test.each([
  [
    'checkboxes among text',
    '<h1>Jobs</h1><div><en-todo checked="true"/>Dig</div><div>It rained.</div>',
    'Jobs\n☑ Dig\nIt rained.',
  ],
  [
    'a table',
    '<table><tr><td><div>Bed</div></td><td>Crop</td></tr>\n<tr><td>1</td><td><b>Kale</b></td></tr></table>',
    'Bed | Crop\n1 | Kale',
  ],
  [
    'blank lines',
    '<div><br/></div><div>One</div><div><br/></div><div>Two&nbsp;&eacute;</div>',
    'One\n\nTwo é',
  ],
  [
    'a web clip',
    '<div style="display:none">x</div><style>p{}</style><section>An\n   article</section>',
    'An article',
  ],
  ['a CDATA section that ends early', '<div>a</div>]]><div>b &amp; c</div><![CDATA[', 'a\nb & c'],
  ['very deep lists', '<ul><li>x'.repeat(60), Array(60).fill('x').join('\n')],
])('keeps the text of %s', async (_description, content, expectedText) => {
  const { note, text } = await importEnexNote({ content });

  expect(text).toBe(expectedText);
  expect(isSupportedDocument(note.body)).toBe(true);
});

test.each(['<ul><li>Kale</li></ul>', '<li><ul><li>Kale</li></ul></li>'])(
  'nests %s under the item before it',
  async (sublist) => {
    const { note } = await importEnexNote({ content: `<ul><li>Bed</li>${sublist}</ul>` });

    expect(note.body.content[0].content).toMatchObject([
      { content: [{ type: 'paragraph' }, { type: 'bulletList' }] },
    ]);
  },
);

test('decodes resources that span many chunks', async () => {
  const bytes = randomBytes(200_000);

  const { device, note } = await importEnexNote({
    elements:
      buildEnexResource(bytes, 'application/pdf', 'plan.pdf') + buildEnexResource('x', 'image/png'),
  });

  expect(note.attachments).toMatchObject([
    { fileName: 'plan.pdf', kind: 'file' },
    { fileName: 'Attachment.png', kind: 'image', sizeBytes: 1 },
  ]);
  expect(bytes.equals(await readAttachment(device, note.attachments[0]))).toBe(true);
});

test.each([
  [
    'future',
    '<reminder-time>20300101T090000Z</reminder-time>',
    [{ fireAt: Date.UTC(2030, 0, 1, 9) }],
  ],
  ['past', '<reminder-time>20200101T090000Z</reminder-time>', []],
  [
    'done',
    '<reminder-time>20300101T090000Z</reminder-time><reminder-done-time>20200101T090000Z</reminder-done-time>',
    [],
  ],
])(
  'schedules only an open future reminder: %s',
  async (_description, attributes, expectedReminders) => {
    const { note } = await importEnexNote({
      elements: `<note-attributes>${attributes}</note-attributes>`,
    });

    expect(note.reminders).toMatchObject(expectedReminders);
  },
);

test('reports a resource with damaged data', async () => {
  const elements = buildEnexResource('abc', 'image/png', 'shed.png').replace('YWJj', 'YW?j');

  const { note, skippedItems } = await importEnexNote({ elements });

  expect(note.attachments).toEqual([]);
  expect(skippedItems).toEqual([
    { name: '“Allotment”: shed.png', reason: SKIP_REASONS.damagedAttachment },
  ]);
});

test('reports encrypted text', async () => {
  const { text, skippedItems } = await importEnexNote({
    content: '<div>Gate</div><en-crypt>RU5DMA==</en-crypt>',
  });

  expect(text).toBe('Gate');
  expect(skippedItems).toEqual([{ name: 'Allotment', reason: SKIP_REASONS.encryptedText }]);
});

test('keeps the complete notes of a file that ends early', async () => {
  const enex = buildEnex([{ title: 'Complete' }, { title: 'Partial' }]).slice(0, -40);

  const { notes, skippedItems } = await runImport({ 'notebook.enex': enex });

  expect(notes).toMatchObject([{ title: 'Complete' }]);
  expect(skippedItems).toEqual([{ name: 'notebook.enex', reason: SKIP_REASONS.truncatedEnex }]);
});
