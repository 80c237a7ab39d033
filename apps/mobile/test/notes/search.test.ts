import { buildAttachment, buildReminder } from '../support/builders';
import { createTestDevice } from '../support/testDevice';

async function searchNotes(fieldSets, query) {
  const device = await createTestDevice();
  await device.addNotes(fieldSets);
  return runSearch(device, query);
}

function runSearch(device, query) {
  return device.notes.searchNotes(
    { text: '', tagName: null, hasReminder: false, sort: 'modified', ...query },
    { offset: 0, limit: 50 },
  );
}

const getTitles = (results) => results.map((result) => result.title);

describe('matching', () => {
  test.each([
    ['cafe', 'Meet at the café'],
    ['café', 'Meet at the cafe'],
    ['café', 'Meet at the cafe\u0301'],
    ['2115', 'Order 122115897'],
    ['好', '你好世界'],
    ['世界', '你好世界'],
    ['ПРИВЕТ', 'привет'],
    ['ΟΔΟΣ', 'οδός'],
    ['istanbul', 'İstanbul'],
    ['lodz', 'Łódź'],
    ['한국', '한국어 수업'],
    ['milk oat', 'Buy oat milk'],
    ["don't", 'Don’t forget'],
    ['"', 'A 12" record'],
    ['*', '2 * 3'],
    ['50%', 'Save 50% today'],
    ['C++', 'Learn C++'],
    ['AND', 'salt and pepper'],
    ['NEAR(a', 'near(a, b)'],
    ['🎉', 'Party 🎉'],
  ])('finds %j in %j only', async (text, noteText) => {
    const results = await searchNotes(
      [
        { title: 'Hit', text: noteText },
        { title: 'Other', text: 'zzz' },
      ],
      { text },
    );
    expect(getTitles(results)).toEqual(['Hit']);
  });

  test.each([
    ['title', { title: 'Zebra' }],
    ['checklist item', { items: ['zebra'] }],
    ['tag', { tagNames: ['zebra'] }],
    ['transcript', { attachments: [buildAttachment({ kind: 'audio', transcript: 'a zebra' })] }],
    ['image text', { attachments: [buildAttachment({ recognizedText: 'a zebra' })] }],
  ])('searches the %s', async (_name, fields) => {
    expect(await searchNotes([fields], { text: 'zebra' })).toHaveLength(1);
  });

  test('requires every term', async () => {
    expect(await searchNotes([{ text: 'oat milk' }], { text: 'oat tea' })).toEqual([]);
  });

  test('returns the latest matches of a term that hundreds of notes contain', async () => {
    const fieldSets = Array.from({ length: 1000 }, (_, index) => ({
      title: `${index}`,
      text: index % 2 === 0 ? 'zebra' : 'horse',
    }));
    const results = await searchNotes(fieldSets, { text: 'zebra' });
    expect(getTitles(results).slice(0, 3)).toEqual(['0', '2', '4']);
  });

  test('finds a note by a pasted page of its text', async () => {
    const text = Array.from({ length: 2000 }, (_, index) => `word${index}`).join(' ');
    expect(await searchNotes([{ text }], { text })).toHaveLength(1);
  });

  test('does not match a term whose parts occur only separately', async () => {
    expect(await searchNotes([{ text: 'carton stone' }], { text: 'artone' })).toEqual([]);
  });

  test('accepts a NUL character in the query', async () => {
    expect(await searchNotes([{ text: 'oat milk' }], { text: 'oat\0' })).toEqual([]);
  });

  test('finds archived notes and not trashed ones', async () => {
    const results = await searchNotes(
      [
        { text: 'zebra', state: 'archived' },
        { text: 'zebra', state: 'trashed' },
      ],
      { text: 'zebra' },
    );
    expect(results.map((result) => result.state)).toEqual(['archived']);
  });

  test('stops matching text that an edit removed', async () => {
    const device = await createTestDevice();
    const note = await device.addNote({ title: 'Zebra' });
    await device.notes.editNote(note.id, (stored) => ({ ...stored, title: 'Horse' }));
    expect(await runSearch(device, { text: 'zebra' })).toEqual([]);
  });

  test('does not match a deleted note in the note that reuses its row', async () => {
    const device = await createTestDevice();
    const note = await device.addNote({ title: 'Zebra' });
    await device.noteActions.deleteForever([note.id]);
    await device.addNote({ title: 'Horse' });
    expect(await runSearch(device, { text: 'zebra' })).toEqual([]);
  });
});

describe('snippets', () => {
  test('shows the original text around a late match', async () => {
    const text = `${'🎉 filler words '.repeat(100)}meet at the Café Noir`;
    const [result] = await searchNotes([{ title: 'Plan', text }], { text: 'cafe' });
    expect(result.snippet).toMatch(/^….*meet at the Café Noir$/);
  });

  test('is empty when only the title matches', async () => {
    const [result] = await searchNotes([{ title: 'Café', text: 'Tuesday' }], { text: 'cafe' });
    expect(result.snippet).toBe('');
  });
});

describe('filters', () => {
  test('filters by tag in any letter case', async () => {
    const results = await searchNotes([{ title: 'A', tagNames: ['Work'] }, { title: 'B' }], {
      tagName: 'work',
    });
    expect(getTitles(results)).toEqual(['A']);
  });

  test('filters by scheduled reminders', async () => {
    const results = await searchNotes(
      [
        { title: 'A', reminders: [buildReminder()] },
        { title: 'B', reminders: [buildReminder({ status: 'suggested' })] },
      ],
      { hasReminder: true },
    );
    expect(getTitles(results)).toEqual(['A']);
  });
});

describe('sorting', () => {
  test('sorts titles without regard to case and accents', async () => {
    const results = await searchNotes([{ title: 'Zoo' }, { title: 'Éclair' }, { title: 'apple' }], {
      sort: 'title',
    });
    expect(getTitles(results)).toEqual(['apple', 'Éclair', 'Zoo']);
  });

  test('sorts numbers in titles by value', async () => {
    const results = await searchNotes([{ title: 'Lecture 10' }, { title: 'Lecture 2' }], {
      sort: 'title',
    });
    expect(getTitles(results)).toEqual(['Lecture 2', 'Lecture 10']);
  });

  test('sorts by swatch order, then by the latest change', async () => {
    const results = await searchNotes(
      [
        { title: 'Blue', colour: 'blue', updatedAt: 4 },
        { title: 'Old red', colour: 'red', updatedAt: 1 },
        { title: 'New red', colour: 'red', updatedAt: 3 },
        { title: 'White', colour: 'white', updatedAt: 2 },
      ],
      { sort: 'colour' },
    );
    expect(getTitles(results)).toEqual(['White', 'New red', 'Old red', 'Blue']);
  });
});
