import { randomUUID } from 'node:crypto';

import { buildNote } from '../../../test/support/builders';
import { moveItem, setItemText } from './checklistItems';

const items = buildNote({ items: ['eggs', 'flour'] }).checklistItems;

test('splits an item at a typed line break', () => {
  const result = setItemText(items, items[0].id, 'eg\ngs', randomUUID);
  expect(result.map((item) => item.text)).toEqual(['eg', 'gs', 'flour']);
});

test('reads the boxes of pasted lines', () => {
  const result = setItemText(items, items[1].id, '- [x] tea\r\n- [ ] jam', randomUUID);
  expect(result.slice(1)).toMatchObject([
    { text: 'tea', done: true },
    { text: 'jam', done: false },
  ]);
});

test('skips the blank lines of pasted text', () => {
  const result = setItemText(items, items[1].id, 'tea\n\n \njam', randomUUID);
  expect(result.map((item) => item.text)).toEqual(['eggs', 'tea', 'jam']);
});

test('keeps the tick with its text after Enter at the start of an item', () => {
  const { checklistItems } = buildNote({ items: ['[x] eggs'] });
  expect(setItemText(checklistItems, checklistItems[0].id, '\neggs', randomUUID)).toMatchObject([
    { text: '', done: false },
    { text: 'eggs', done: true },
  ]);
});

test('renumbers items after a move', () => {
  expect(moveItem(items, 1, 0)).toMatchObject([
    { text: 'flour', order: 0 },
    { text: 'eggs', order: 1 },
  ]);
});
