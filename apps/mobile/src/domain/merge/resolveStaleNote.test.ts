import { buildNote } from '../../../test/support/builders';
import { setNoteState } from '../note/note';
import { resolveStaleNote } from './resolveStaleNote';

const base = buildNote({ title: 'Plan' });

test.each([
  ['the higher version', { version: 3, updatedAt: 1, deviceId: 'a' }],
  ['the later updatedAt at equal versions', { version: 2, updatedAt: 3, deviceId: 'a' }],
  ['the greater deviceId at equal times', { version: 2, updatedAt: 2, deviceId: 'c' }],
])('prefers %s', (_name, fields) => {
  const preferred = { ...base, ...fields, colour: 'red' };
  const other = { ...base, version: 2, updatedAt: 2, deviceId: 'b', colour: 'blue' };
  expect(resolveStaleNote(base, preferred, other).note.colour).toBe('red');
  expect(resolveStaleNote(base, other, preferred).note.colour).toBe('red');
});

test('takes the remote note itself when the local change adds nothing to it', () => {
  const remote = { ...base, colour: 'red', version: 2 };
  expect(resolveStaleNote(base, { ...remote, version: 5 }, remote).note).toBe(remote);
});

test('keeps a note that was restored from the trash while another device purged it', () => {
  expect(resolveStaleNote(setNoteState(base, 'trashed', 1), null, base).note).toBe(base);
});

test('deletes nothing without a base', () => {
  expect(resolveStaleNote(null, base, null).note).toBe(base);
  expect(resolveStaleNote(null, null, base).note).toBe(base);
});

test('leaves a note deleted that both sides deleted', () => {
  expect(resolveStaleNote(base, null, null).note).toBeNull();
});
