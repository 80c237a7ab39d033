import { createDocument, getPlainText } from '../richText/richText';
import { convertMarkdownToBlocks } from './parseMarkdown';

const getText = (markdown) => getPlainText(createDocument(convertMarkdownToBlocks(markdown)));
const getInlineNodes = (markdown) => convertMarkdownToBlocks(markdown)[0].content;

test('converts bold, italic, strikethrough, underline and code', () => {
  const nodes = getInlineNodes('**a** *b* ~~c~~ <u>d</u> `e`').filter((node) => node.marks);

  expect(nodes.map((node) => node.marks[0].type)).toEqual([
    'bold',
    'italic',
    'strike',
    'underline',
    'code',
  ]);
});

test('limits headings to level 3', () => {
  const blocks = convertMarkdownToBlocks('# One\n##### Five');

  expect(blocks.map((block) => block.attrs.level)).toEqual([1, 3]);
});

test('nests a list inside its item', () => {
  const [list] = convertMarkdownToBlocks('3. Pack\n   - Tent\n4. Leave');

  expect(list).toMatchObject({
    type: 'orderedList',
    attrs: { start: 3 },
    content: [
      { content: [{ type: 'paragraph' }, { type: 'bulletList' }] },
      { content: [{ type: 'paragraph' }] },
    ],
  });
});

test.each([
  ['a table', '| Item | Cost |\n|---|---|\n| Tea | 3 |', 'Item | Cost\nTea | 3'],
  ['a code block', '```\nif (a < b) {\n\n  run();\n}\n```', 'if (a < b) {\n\n  run();\n}'],
  ['a quotation', '> To be\n> or not', 'To be\nor not'],
  ['task items', '- [x] Milk\n- [ ] Eggs', '☑ Milk\n☐ Eggs'],
  [
    'angle brackets',
    'Use List<String> & <script>x</script>',
    'Use List<String> & <script>x</script>',
  ],
])('keeps the text of %s', (_description, markdown, expectedText) => {
  expect(getText(markdown)).toBe(expectedText);
});

test('turns a remote image into a link', () => {
  expect(getInlineNodes('![Chart](https://example.com/a.png)')).toEqual([
    {
      type: 'text',
      text: 'Chart',
      marks: [{ type: 'link', attrs: { href: 'https://example.com/a.png' } }],
    },
  ]);
});

test('drops the address of a script link', () => {
  expect(getInlineNodes('[Open](javascript:alert(1))')).toEqual([{ type: 'text', text: 'Open' }]);
});

test('returns no blocks for blank input', () => {
  expect(convertMarkdownToBlocks(' \n')).toEqual([]);
});

test('keeps the text of a paragraph with thousands of unclosed delimiters', () => {
  const markdown = '_a *b ~c '.repeat(5000).trim();

  expect(getText(markdown)).toBe(markdown);
});
