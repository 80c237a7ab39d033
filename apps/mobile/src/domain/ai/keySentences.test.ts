import { extractKeySentences } from './keySentences';

test('picks the sentences on the main subject, unchanged and in order', () => {
  const text =
    'The bridge budget was approved. It rained. Bridge repairs close the north lane. Hello all. The repairs budget covers new steel.';
  expect(extractKeySentences(text, 'Bridge repairs')).toEqual([
    'The bridge budget was approved.',
    'Bridge repairs close the north lane.',
    'The repairs budget covers new steel.',
  ]);
});

test('does not end a sentence at an abbreviation or a decimal point', () => {
  const text = 'Dr. Shah said to take 2.5 mg, e.g. with breakfast.';
  expect(extractKeySentences(text, '')).toEqual([text]);
});

test('splits Chinese sentences', () => {
  expect(extractKeySentences('今天开会。预算已经批准。', '')).toEqual([
    '今天开会。',
    '预算已经批准。',
  ]);
});

test('keeps the digest of a transcript without punctuation short', () => {
  const text = Array.from({ length: 5000 }, (_, index) => `word${index}`).join(' ');
  expect(extractKeySentences(text, '').join('').length).toBeLessThan(3000);
});

test('returns nothing for text without words', () => {
  expect(extractKeySentences(' \n… ', 'Title')).toEqual([]);
});
