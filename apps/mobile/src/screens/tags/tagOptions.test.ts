import { listTagOptions } from './tagOptions';

const sources = {
  summaries: ['work', 'café', 'home'].map((name) => ({ name, category: null, noteCount: 2 })),
  noteTags: [],
  leadingKeys: [],
  filterText: '',
};

test('lists the leading tags first and the others alphabetically', () => {
  const options = listTagOptions({ ...sources, leadingKeys: ['work'] });

  expect(options.map(({ name }) => name)).toEqual(['work', 'café', 'home']);
});

test('filters without regard to accents and letter case', () => {
  expect(listTagOptions({ ...sources, filterText: 'CAFE' })).toMatchObject([{ name: 'café' }]);
});

test('lists "Work" and "work" as one tag', () => {
  const options = listTagOptions({ ...sources, noteTags: [{ name: 'Work' }], filterText: 'work' });

  expect(options).toMatchObject([{ name: 'work', isOnNote: true }]);
});

test('lists a tag that only the open private note has', () => {
  const options = listTagOptions({ ...sources, summaries: [], noteTags: [{ name: 'health' }] });

  expect(options).toMatchObject([{ name: 'health', noteCount: 1, isOnNote: true }]);
});
