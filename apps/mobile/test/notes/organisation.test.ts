import { millisecondsInDay } from 'date-fns/constants';

import { buildNotePreview, getPreviewHeading } from '../../src/domain/note/notePreview';
import { buildAttachment, buildReminder } from '../support/builders';
import { createTestDevice } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

let device;

async function listTitles(filter = { state: 'active' }) {
  const previews = await device.notes.listNotes(filter, { offset: 0, limit: 10 });
  return previews.map((preview) => preview.title);
}

const listTags = async () =>
  (await device.tags.listTags()).map(({ name, noteCount }) => [name, noteCount]);

beforeEach(async () => {
  device = await createTestDevice();
});

describe('the list', () => {
  test('shows pinned notes first, then the latest modified', async () => {
    await device.addNotes([
      { title: 'Old', updatedAt: 2 },
      { title: 'New', updatedAt: 3 },
      { title: 'Pinned', updatedAt: 1, isPinned: true },
    ]);
    expect(await listTitles()).toEqual(['Pinned', 'New', 'Old']);
  });

  test('puts a note back in its position on Undo', async () => {
    const [, note] = await device.addNotes([{ title: 'A' }, { title: 'B' }, { title: 'C' }]);
    const undo = await device.noteActions.moveNotes([note.id], 'archived');
    device.adapters.clock.advanceTime(1000);
    await undo();
    expect(await listTitles()).toEqual(['A', 'B', 'C']);
  });

  test('keeps a later edit when a colour change is undone', async () => {
    const note = await device.addNote({ title: 'A', colour: 'teal' });
    const undo = await device.noteActions.setColour([note.id], 'red');
    await device.notes.editNote(note.id, (stored) => ({ ...stored, title: 'B' }));
    await undo();
    expect(await device.notes.getNote(note.id)).toMatchObject({ title: 'B', colour: 'teal' });
  });

  test('duplicates a note with its attachments and without its reminders', async () => {
    const note = await device.addNote({
      title: 'A',
      attachments: [buildAttachment()],
      reminders: [buildReminder()],
    });
    const copy = await device.notes.getNote(await device.noteActions.duplicateNote(note));
    expect(copy).toMatchObject({ title: 'A (copy)', attachments: note.attachments, reminders: [] });
  });
});

describe('the trash', () => {
  test('purges a note 30 days after it was trashed', async () => {
    const now = device.adapters.clock.now();
    await device.addNotes(
      [30, 29].map((dayCount) => ({
        title: `${dayCount} days`,
        state: 'trashed',
        trashedAt: now - dayCount * millisecondsInDay,
      })),
    );
    device.start();
    await waitUntil(async () =>
      expect(await listTitles({ state: 'trashed' })).toEqual(['29 days']),
    );
  });

  test('deletes only trashed notes when it is emptied', async () => {
    await device.addNotes([
      { title: 'A', state: 'trashed' },
      { title: 'B', state: 'archived' },
    ]);
    await device.noteActions.emptyTrash();
    expect(await listTitles({})).toEqual(['B']);
  });
});

describe('tags', () => {
  test('treats "Work" and "work" as one tag', async () => {
    const [, note] = await device.addNotes([{ tagNames: ['Work'] }, { title: 'B' }]);
    await device.tags.addTag(note.id, ' #work ');
    expect(await listTags()).toEqual([['Work', 2]]);
  });

  test('merges two tags when one is renamed to the other', async () => {
    await device.addNotes([{ tagNames: ['job', 'work'] }, { tagNames: ['job'] }]);
    await device.tags.renameTag('job', 'work');
    expect(await listTags()).toEqual([['work', 2]]);
  });

  test('changes only the letter case of a tag', async () => {
    await device.addNote({ tagNames: ['work'] });
    await device.tags.renameTag('work', 'Work');
    expect(await listTags()).toEqual([['Work', 1]]);
  });

  test('deletes a tag from every note', async () => {
    await device.addNotes([
      { tagNames: ['work'] },
      { tagNames: ['work', 'home'], state: 'archived' },
    ]);
    await device.tags.deleteTag('work');
    expect(await listTags()).toEqual([['home', 1]]);
  });

  test('refuses a name over 40 characters', async () => {
    const note = await device.addNote();
    await expect(device.tags.addTag(note.id, 'x'.repeat(41))).rejects.toThrow(
      'up to 40 characters',
    );
  });
});

test.each([
  ['drawing', 'Drawing'],
  ['image', 'Photo'],
  ['audio', 'Voice memo'],
  ['file', 'Untitled note'],
])('heads a note whose only content is of kind %s "%s"', async (kind, expectedHeading) => {
  const note = await device.addNote({ attachments: [buildAttachment({ kind })] });
  expect(getPreviewHeading(buildNotePreview(note))).toBe(expectedHeading);
});
