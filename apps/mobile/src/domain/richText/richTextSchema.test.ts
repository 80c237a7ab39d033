import { createDocument, createDocumentFromText } from './richText';
import { isSupportedDocument } from './richTextSchema';

test('accepts paragraphs of text', () => {
  expect(isSupportedDocument(createDocumentFromText('one\n\ntwo'))).toBe(true);
});

test.each([
  ['an unknown node', { type: 'table' }],
  [
    'an unknown mark',
    { type: 'paragraph', content: [{ type: 'text', text: 'a', marks: [{ type: 'blink' }] }] },
  ],
  ['an empty text node', { type: 'paragraph', content: [{ type: 'text', text: '' }] }],
  ['an empty list', { type: 'bulletList', content: [] }],
])('refuses %s', (_name, block) => {
  expect(isSupportedDocument(createDocument([block]))).toBe(false);
});
