import fc from 'fast-check';

import { splitIntoChunks } from './chunking';

test('splits any text into whole characters within the limit and loses none', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', size: 'medium' }),
      fc.integer({ min: 4, max: 40 }),
      (text, maxBytes) => {
        const chunks = splitIntoChunks(text, maxBytes);
        expect(chunks.join('')).toBe(text);
        expect(
          chunks.filter((chunk) => Buffer.byteLength(chunk) > maxBytes || !chunk.isWellFormed()),
        ).toEqual([]);
      },
    ),
  );
});

test('ends a chunk at a sentence rather than at a later space', () => {
  expect(splitIntoChunks('The first one. A second one.', 20)).toEqual([
    'The first one. ',
    'A second one.',
  ]);
});
