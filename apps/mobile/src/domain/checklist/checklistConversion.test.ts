import { randomUUID } from 'node:crypto';

import { buildNote } from '../../../test/support/builders';
import { createDocument, createParagraph, getPlainText } from '../richText/richText';
import { isSupportedDocument } from '../richText/richTextSchema';
import { appendToNote, convertToBody, convertToChecklist } from './checklistConversion';
import { removeItem } from './checklistItems';

const getItems = (note) => note.checklistItems.map(({ text, done }) => [text, done]);
const convertBlocks = (blocks) =>
  convertToChecklist(buildNote({ body: createDocument(blocks) }), randomUUID);

describe('convertToChecklist', () => {
  test('makes one item per non-blank line', () => {
    const note = convertToChecklist(buildNote({ text: 'eggs\n\n  flour ' }), randomUUID);
    expect(getItems(note)).toEqual([
      ['eggs', false],
      ['flour', false],
    ]);
  });

  test.each([
    ['- [x] milk', 'milk', true],
    ['* [X] milk', 'milk', true],
    ['☑ milk', 'milk', true],
    ['- [ ] milk', 'milk', false],
    ['• milk', 'milk', false],
    ['-5 degrees', '-5 degrees', false],
    ['[x]-axis', '[x]-axis', false],
    ['2. milk', '2. milk', false],
  ])('reads %j as %j with done = %j', (line, text, done) => {
    expect(getItems(convertBlocks([createParagraph(line)]))).toEqual([[text, done]]);
  });

  test('includes nested list items', () => {
    const createList = (...content) => ({
      type: 'bulletList',
      content: [{ type: 'listItem', content }],
    });
    const note = convertBlocks([
      createList(createParagraph('fruit'), createList(createParagraph('pears'))),
    ]);
    expect(getItems(note)).toEqual([
      ['fruit', false],
      ['pears', false],
    ]);
  });

  test('keeps the address of a link', () => {
    const marks = [{ type: 'link', attrs: { href: 'https://example.com/pie' } }];
    const note = convertBlocks([
      { type: 'paragraph', content: [{ type: 'text', text: 'recipe', marks }] },
    ]);
    expect(getItems(note)).toEqual([['recipe (https://example.com/pie)', false]]);
  });
});

describe('convertToBody', () => {
  test('makes a bulleted list that the editor supports', () => {
    const { body } = convertToBody(buildNote({ items: ['eggs', '', '[x] flour'] }), randomUUID);
    expect(body.content.map((block) => block.type)).toEqual(['bulletList']);
    expect(isSupportedDocument(body)).toBe(true);
  });

  test('leaves a deleted item deleted', () => {
    const checklist = convertToChecklist(buildNote({ text: 'eggs\nflour' }), randomUUID);
    const checklistItems = removeItem(checklist.checklistItems, checklist.checklistItems[0].id);
    expect(getPlainText(convertToBody({ ...checklist, checklistItems }, randomUUID).body)).toBe(
      'flour',
    );
  });

  test('keeps ticks through a round trip', () => {
    const note = convertToBody(buildNote({ items: ['eggs', '[x] flour'] }), randomUUID);
    expect(getItems(convertToChecklist(note, randomUUID))).toEqual([
      ['eggs', false],
      ['flour', true],
    ]);
  });
});

test('appends blocks to a checklist as items', () => {
  const note = appendToNote(buildNote({ items: ['eggs'] }), [createParagraph('flour')], randomUUID);
  expect(getItems(note)).toEqual([
    ['eggs', false],
    ['flour', false],
  ]);
});
