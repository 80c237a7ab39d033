import { composeText, normalizeSearchText, splitByMatches } from './searchText';

test('marks a match in the original spelling', () => {
  expect(splitByMatches('Le Café 🎉 noir', ['cafe', 'noir'])).toEqual([
    { text: 'Le ', isMatch: false },
    { text: 'Café', isMatch: true },
    { text: ' 🎉 ', isMatch: false },
    { text: 'noir', isMatch: true },
  ]);
});

test('keeps the length of every character, which snippets and highlights rely on', () => {
  const characters = Array.from({ length: 0x20000 }, (_, codePoint) =>
    String.fromCodePoint(codePoint),
  );
  expect(
    characters.filter((text) => normalizeSearchText(text).length !== composeText(text).length),
  ).toEqual([]);
});
