import { classifyNote } from './classifyNote';

function getTagNames(title, text, existingNames = []) {
  return classifyNote({ title, text }, existingNames).map((tag) => tag.name);
}

test.each([
  ['work', 'Monday', 'Send the client the proposal before the deadline'],
  ['study', 'Cells', 'Revise mitosis for the exam'],
  ['shopping', '', 'milk\neggs\nbread'],
  ['travel', 'Lisbon', 'Flights and a hotel for 3 nights'],
  ['food', 'Pancakes', 'milk\neggs\nflour\nWhisk, then fry'],
  ['health', 'HEADACHES', 'Worse after screens'],
  ['finance', '', 'Pay back Ali £40'],
  ['home', '', 'The boiler is leaking'],
  ['ideas', '', 'What if libraries lent tools'],
])('tags a note about %s', (expectedName, title, text) => {
  expect(classifyNote({ title, text })).toEqual([{ name: expectedName, category: expectedName }]);
});

test.each([
  ['one specific term', '', 'refill Lexapro', 'health'],
  ['the suffix of an unlisted drug', '', 'started candesartan', 'health'],
  ['a heading', 'Weight', '82.4, 81.9, 81.3', 'health'],
  ['a flight number', '', 'BA117 08:25', 'travel'],
  ['an ingredient as the title', 'Salmon', 'lemon, dill, 12 min', 'food'],
  ['the phrasing of an idea', '', 'alarm clock that donates money when you snooze', 'ideas'],
])('finds the topic from %s', (_evidence, title, text, expectedName) => {
  expect(getTagNames(title, text)).toEqual([expectedName]);
});

test.each([
  '',
  'She said it was in the kitchen',
  'dentist, buy stamps, email boss, water plants',
  'Call Sam back after 6',
  'No idea why it doesn’t work',
  'constructor __proto__',
  '明天见',
])('abstains on %j', (text) => {
  expect(getTagNames('', text)).toEqual([]);
});

test('abstains on a long note that mentions a topic in passing', () => {
  expect(
    getTagNames('', `${'We talked for hours by the river. '.repeat(20)}She is a dentist.`),
  ).toEqual([]);
});

test('abstains if the title names a kind of note that has no topic', () => {
  expect(getTagNames('Playlist', 'Vienna, Africa')).toEqual([]);
});

test('puts a tag of the user first if the note mentions it', () => {
  expect(
    getTagNames('Standup', 'Project Atlas ships on Friday', ['Garden', 'project atlas']),
  ).toEqual(['project atlas', 'work']);
});

test('does not find a tag of the user inside a longer word', () => {
  expect(getTagNames('', 'Start of the party', ['art'])).toEqual([]);
});

test('uses the name that the user already has for a topic', () => {
  expect(getTagNames('', 'milk, eggs, bread', ['Groceries'])).toEqual(['Groceries']);
});

test('returns at most three tags', () => {
  expect(getTagNames('Standup', 'red green blue', ['red', 'green', 'blue'])).toHaveLength(3);
});
