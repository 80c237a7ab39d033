import { createBlankNote } from '../src/domain/note/note';
import type { NoteSnapshot } from '../src/domain/note/noteSnapshot';
import { createDocumentFromText } from '../src/domain/richText/richText';
import type { CoreServices } from '../src/services/coreServices';

/** Snapshot fields, and shorthands for the nested ones. */
export interface NoteFields extends Partial<NoteSnapshot> {
  text?: string;
  /** Makes the note a checklist. An item that starts with "[x] " is done. */
  items?: string[];
  tagNames?: string[];
}

export function buildNote(
  { text = '', items, tagNames = [], ...fields }: NoteFields = {},
  now = Date.UTC(2027, 0, 1),
): NoteSnapshot {
  return {
    ...createBlankNote(crypto.randomUUID(), now),
    body: createDocumentFromText(text),
    isChecklist: items !== undefined,
    checklistItems: (items ?? []).map((item, order) => ({
      id: crypto.randomUUID(),
      text: item.replace('[x] ', ''),
      done: item.startsWith('[x] '),
      order,
    })),
    tags: tagNames.map((name) => ({ name, category: null, source: 'user', isDismissed: false })),
    trashedAt: fields.state === 'trashed' ? now : null,
    ...fields,
  };
}

/** Stores notes without running reminder detection or auto-tagging. The first is the newest. */
export async function addNotes(
  { notes, adapters }: CoreServices,
  fieldSets: NoteFields[],
): Promise<NoteSnapshot[]> {
  const newNotes = fieldSets.map((fields, index) =>
    buildNote(fields, adapters.clock.now() - index),
  );
  const changes = await notes.runTransaction((transaction) =>
    transaction.putNotes(newNotes, 'import'),
  );
  return changes.flatMap((change) => change.next ?? []);
}
