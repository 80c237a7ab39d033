import fc from 'fast-check';

import { appendText } from '../html/textLines';
import { createParagraph } from '../richText/richText';
import { formatMarkdown } from './formatMarkdown';
import { convertMarkdownToBlocks } from './parseMarkdown';

const TEXT_FRAGMENTS = [
  ...'ab é字😀\t\\`*_[]()<>~|#!&-+=:.@"\u00a0',
  ...[
    'word',
    '  ',
    '1. ',
    '2)',
    '&amp;',
    '<b>',
    '---',
    '[x] ',
    'www.a.io',
    'https://a.io/x_y',
    'me@a.io',
  ],
];
const LINK_MARK = { type: 'link', attrs: { href: 'https://example.com/a_(b)?c=1&d=2' } };

const textArbitrary = fc.string({
  unit: fc.constantFrom(...TEXT_FRAGMENTS),
  minLength: 1,
  maxLength: 4,
});
const marksArbitrary = fc.oneof(
  fc.constant([]),
  fc.constantFrom('bold', 'italic', 'strike', 'code').map((type) => [{ type }]),
  fc.subarray([LINK_MARK, ...['bold', 'italic', 'underline', 'strike'].map((type) => ({ type }))]),
);
const contentArbitrary = fc
  .array(fc.option(fc.tuple(textArbitrary, marksArbitrary)), { maxLength: 5 })
  .map((runs) => {
    const nodes = [];
    for (const run of runs) {
      if (run) appendText(nodes, ...run);
      else nodes.push({ type: 'hardBreak' });
    }
    return nodes;
  })
  .filter((nodes) => nodes.some((node) => node.text?.trim()));
const paragraphArbitrary = contentArbitrary.map((content) => ({ type: 'paragraph', content }));

const { block: blockArbitrary } = fc.letrec((getArbitrary) => ({
  items: fc.array(
    fc
      .tuple(paragraphArbitrary, fc.array(getArbitrary('block'), { maxLength: 2 }))
      .map(([paragraph, blocks]) => ({ type: 'listItem', content: [paragraph, ...blocks] })),
    { minLength: 1, maxLength: 2 },
  ),
  block: fc.oneof(
    { maxDepth: 2 },
    paragraphArbitrary,
    fc.constant(createParagraph('')),
    contentArbitrary.map((content) => ({ type: 'heading', attrs: { level: 2 }, content })),
    getArbitrary('items').map((content) => ({ type: 'bulletList', content })),
    fc
      .tuple(fc.constantFrom(1, 9), getArbitrary('items'))
      .map(([start, content]) => ({ type: 'orderedList', attrs: { start }, content })),
  ),
}));

test('writes ordinary formatting as ordinary Markdown', () => {
  const markdown =
    '# Trip\n\n**Note:** pack *light*, see <https://example.com>\n\n- Tent\n  1. Poles\n- `map.pdf`';

  expect(formatMarkdown(convertMarkdownToBlocks(markdown))).toBe(markdown);
});

test('parses back into the same blocks', () => {
  fc.assert(
    fc.property(fc.array(blockArbitrary, { maxLength: 3 }), (blocks) => {
      expect(convertMarkdownToBlocks(formatMarkdown(blocks))).toEqual(blocks);
    }),
    { numRuns: 300, seed: 1 },
  );
});
