import { randomUUID } from 'node:crypto';

import { buildAttachment, buildNote, buildReminder } from '../../../test/support/builders';
import { convertToChecklist } from '../checklist/checklistConversion';
import { getContentText, setNoteState } from '../note/note';
import { markAccepted, markDismissed } from '../reminder/reminderEdits';
import { createDocumentFromText } from '../richText/richText';
import { addUserTag, dismissTag } from '../tag/noteTags';
import { countCodePoints } from '../utils/text';
import { mergeNoteSnapshots } from './mergeNoteSnapshots';

const replaceBody = (note, text) => ({ ...note, body: createDocumentFromText(text) });
const trashNote = (note, now = 1) => setNoteState(note, 'trashed', now);
const convertNote = (note) => ({ ...note, ...convertToChecklist(note, randomUUID) });

function updateItem(note, itemIndex, fields) {
  const item = { ...note.checklistItems[itemIndex], ...fields };
  return { ...note, checklistItems: note.checklistItems.with(itemIndex, item) };
}

function addItem(note, text) {
  const item = { id: randomUUID(), text, done: false, order: note.checklistItems.length };
  return { ...note, checklistItems: [...note.checklistItems, item] };
}

function removeFirstItem(note) {
  return { ...note, checklistItems: note.checklistItems.slice(1) };
}

/** Merges with each side preferred in turn, for rules that hold whichever side wins. */
function mergeBothWays(base, first, second) {
  return [mergeNoteSnapshots(base, first, second), mergeNoteSnapshots(base, second, first)];
}

function expectCleanMerge(base, first, second, expectedFields) {
  const expectedResult = { merged: expectedFields, conflictCopy: null };
  expect(mergeBothWays(base, first, second)).toMatchObject([expectedResult, expectedResult]);
}

const note = buildNote({ title: 'Plan', text: 'Milk\nEggs' });
const checklist = buildNote({ title: 'Plan', items: ['Milk', 'Eggs'] });

describe('changes to different parts', () => {
  test('merges different fields', () => {
    const edited = replaceBody({ ...note, isPinned: true }, 'Tea');
    expectCleanMerge(note, { ...note, title: 'Shop', colour: 'red' }, edited, {
      title: 'Shop',
      colour: 'red',
      isPinned: true,
      body: edited.body,
    });
  });

  test('merges a tick and a text edit of one item', () => {
    expectCleanMerge(
      checklist,
      updateItem(checklist, 0, { done: true }),
      updateItem(checklist, 0, { text: 'Oat milk' }),
      {
        checklistItems: [{ text: 'Oat milk', done: true }, { text: 'Eggs' }],
      },
    );
  });

  test('keeps the items that each side added', () => {
    const { merged } = mergeNoteSnapshots(
      checklist,
      addItem(checklist, 'Tea'),
      addItem(checklist, 'Jam'),
    );
    expect(getContentText(merged)).toBe('Milk\nEggs\nTea\nJam');
  });

  test('merges an added and a dismissed tag', () => {
    const base = addUserTag(note, 'work');
    expectCleanMerge(base, addUserTag(base, 'home'), dismissTag(base, 'work'), {
      tags: [{ name: 'work', isDismissed: true }, { name: 'home' }],
    });
  });

  test.each([
    ['reminders', buildReminder],
    ['attachments', buildAttachment],
  ])('merges an addition to and a removal from %s', (field, buildEntity) => {
    const [removed, added] = [buildEntity(), buildEntity()];
    const base = { ...note, [field]: [removed] };
    expectCleanMerge(
      base,
      { ...base, [field]: [] },
      { ...base, [field]: [removed, added] },
      { [field]: [added] },
    );
  });

  test('treats state and trashedAt as one field', () => {
    const { merged } = mergeNoteSnapshots(note, setNoteState(note, 'archived', 1), trashNote(note));
    expect(merged).toMatchObject({ state: 'archived', trashedAt: null });
  });
});

describe('changes to the same field', () => {
  test('takes the preferred value without a copy when the field is not text', () => {
    const result = mergeNoteSnapshots(
      note,
      { ...note, colour: 'red' },
      { ...note, colour: 'blue' },
    );
    expect(result).toMatchObject({ merged: { colour: 'red' }, conflictCopy: null });
  });

  test('makes no copy when both sides typed the same text', () => {
    const edited = replaceBody(note, 'Tea');
    expectCleanMerge(note, edited, replaceBody(note, 'Tea'), { body: edited.body });
  });

  test('copies the other title', () => {
    const result = mergeNoteSnapshots(note, { ...note, title: 'A' }, { ...note, title: 'B' });
    expect(result).toMatchObject({
      merged: { title: 'A' },
      conflictCopy: { title: 'B (conflict copy)' },
    });
  });

  test('copies the other body with its style and tags, without reminders or attachments', () => {
    const base = buildNote({
      tagNames: ['work'],
      reminders: [buildReminder()],
      attachments: [buildAttachment()],
    });
    const other = replaceBody({ ...base, colour: 'red' }, 'B');

    const { conflictCopy } = mergeNoteSnapshots(base, replaceBody(base, 'A'), other);

    expect(conflictCopy).toMatchObject({
      body: other.body,
      colour: 'red',
      tags: base.tags,
      reminders: [],
      attachments: [],
    });
    expect(conflictCopy.id).not.toBe(base.id);
  });

  test('copies the other item text under a new item id', () => {
    const { conflictCopy } = mergeNoteSnapshots(
      checklist,
      updateItem(checklist, 0, { text: 'A' }),
      updateItem(checklist, 0, { text: 'B' }),
    );
    expect(getContentText(conflictCopy)).toBe('B\nEggs');
    expect(conflictCopy.checklistItems[0].id).not.toBe(checklist.checklistItems[0].id);
  });

  test('cuts the title of the copy to 200 characters without splitting an emoji', () => {
    const other = { ...note, title: '😀'.repeat(200) };
    const { conflictCopy } = mergeNoteSnapshots(note, { ...note, title: 'A' }, other);
    expect(conflictCopy.title).toMatch(/^😀+ \(conflict copy\)$/u);
    expect(countCodePoints(conflictCopy.title)).toBe(200);
  });

  test('makes the copy private if either side is', () => {
    const privateSide = replaceBody({ ...note, isPrivate: true }, 'A');
    for (const { conflictCopy } of mergeBothWays(note, privateSide, replaceBody(note, 'B'))) {
      expect(conflictCopy.isPrivate).toBe(true);
    }
  });

  test('moves attachments past the 30th to a copy', () => {
    const attachments = Array.from({ length: 32 }, () => buildAttachment());
    const { merged, conflictCopy } = mergeNoteSnapshots(
      note,
      { ...note, attachments: attachments.slice(0, 16) },
      { ...note, attachments: attachments.slice(16) },
    );
    expect(merged.attachments).toEqual(attachments.slice(0, 30));
    expect(conflictCopy.attachments).toEqual(attachments.slice(30));
  });
});

describe('a change by the user and one by automation', () => {
  const tag = { name: 'work', category: 'work', source: 'ai', isDismissed: false };
  const reminder = buildReminder({ source: 'ai', status: 'suggested', isUserEdited: false });

  describe.each([
    ['an added tag', 'tags', tag, { ...tag, source: 'user' }],
    ['a dismissed tag', 'tags', tag, { ...tag, isDismissed: true }],
    ['an accepted reminder', 'reminders', reminder, markAccepted(reminder)],
    ['a dismissed reminder', 'reminders', reminder, markDismissed(reminder)],
  ])('%s', (_name, field, suggestion, userEntity) => {
    const automated = { ...note, [field]: [suggestion] };
    const edited = { ...note, [field]: [userEntity] };

    test('beats the same suggestion', () => {
      expectCleanMerge(note, automated, edited, edited);
    });

    test('beats the removal of the suggestion', () => {
      expectCleanMerge(automated, note, edited, edited);
    });
  });
});

describe('without a base', () => {
  test('copies differing text', () => {
    const { conflictCopy } = mergeNoteSnapshots(null, note, replaceBody(note, 'Tea'));
    expect(getContentText(conflictCopy)).toBe('Tea');
  });

  test('makes no copy of equal text', () => {
    expect(mergeNoteSnapshots(null, note, { ...note, colour: 'red' }).conflictCopy).toBeNull();
  });

  test('stays private if either side is', () => {
    expectCleanMerge(null, note, { ...note, isPrivate: true }, { isPrivate: true });
  });
});

describe('checklist conversion', () => {
  test('shows a concurrent body edit in a copy instead of a hidden body', () => {
    const { merged, conflictCopy } = mergeNoteSnapshots(
      note,
      convertNote(note),
      replaceBody(note, 'Tea'),
    );
    expect(merged.isChecklist).toBe(true);
    expect(getContentText(conflictCopy)).toBe('Tea');
  });

  test('merges with a title edit', () => {
    expectCleanMerge(
      note,
      convertNote(note),
      { ...note, title: 'Shop' },
      { title: 'Shop', isChecklist: true },
    );
  });

  test('neither doubles the items nor copies when both sides converted the same text', () => {
    expectCleanMerge(note, convertNote(note), convertNote(note), {
      checklistItems: [{ text: 'Milk' }, { text: 'Eggs' }],
    });
  });
});

describe('removals', () => {
  test('keeps a deleted item whose text the other side edited', () => {
    expectCleanMerge(
      checklist,
      removeFirstItem(checklist),
      updateItem(checklist, 0, { text: 'Oat milk' }),
      {
        checklistItems: [{ text: 'Oat milk' }, { text: 'Eggs' }],
      },
    );
  });

  test('deletes an item that the other side only ticked', () => {
    expectCleanMerge(
      checklist,
      removeFirstItem(checklist),
      updateItem(checklist, 0, { done: true }),
      {
        checklistItems: [{ text: 'Eggs' }],
      },
    );
  });

  test.each([
    ['a title edit', 'active', { ...checklist, title: 'Shop' }],
    ['a new item', 'active', addItem(checklist, 'Tea')],
    [
      'a new drawing',
      'active',
      { ...checklist, attachments: [buildAttachment({ kind: 'drawing' })] },
    ],
    ['a blank item', 'trashed', addItem(checklist, '')],
    ['a tick', 'trashed', updateItem(checklist, 0, { done: true })],
    ['a colour change', 'trashed', { ...checklist, colour: 'red' }],
  ])('merges trashing with %s to the state %s', (_name, state, edited) => {
    expectCleanMerge(checklist, trashNote(checklist), edited, { state });
  });
});
