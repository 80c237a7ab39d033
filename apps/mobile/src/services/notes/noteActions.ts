import { millisecondsInDay } from 'date-fns/constants';

import { splitIntoBatches } from '../../database/sqlExpressions';
import { setNoteState } from '../../domain/note/note';
import { createNoteCopy } from '../../domain/note/noteCopy';
import { TRASH_RETENTION_DAYS } from '../../domain/note/noteLimits';
import type { NoteLifecycleState, NoteSnapshot } from '../../domain/note/noteSnapshot';
import type { NoteColour } from '../../domain/note/noteStyle';
import type { CoreAdapters } from '../../platform/coreAdapters';
import { NOTE_BATCH_SIZE, type NoteRepository, type NoteUpdater } from './noteRepository';

export type UndoAction = () => Promise<void>;

/** Actions on whole notes. A reversible one resolves to the function that reverses it. */
export interface NoteActions {
  moveNotes(noteIds: string[], state: NoteLifecycleState): Promise<UndoAction>;
  setPinned(noteIds: string[], isPinned: boolean): Promise<UndoAction>;
  setColour(noteIds: string[], colour: NoteColour): Promise<UndoAction>;
  /** Resolves to the id of the copy. */
  duplicateNote(source: NoteSnapshot): Promise<string>;
  deleteForever(noteIds: string[]): Promise<void>;
  emptyTrash(): Promise<void>;
  purgeExpiredTrash(): Promise<void>;
}

export function createNoteActions(
  notes: NoteRepository,
  { clock, generateId }: Pick<CoreAdapters, 'clock' | 'generateId'>,
): NoteActions {
  /** Undo restores only the fields that `getFields` returns, so it keeps edits made in between. */
  async function updateWithUndo(
    noteIds: string[],
    updateNote: NoteUpdater,
    getFields: (note: NoteSnapshot) => Partial<NoteSnapshot>,
  ): Promise<UndoAction> {
    const previousFields = new Map<string, Partial<NoteSnapshot>>();
    await notes.updateNotes(noteIds, 'organisation', (note) => {
      previousFields.set(note.id, getFields(note));
      return updateNote(note);
    });
    return () =>
      notes.updateNotes(noteIds, 'organisation', (note) => ({
        ...note,
        ...previousFields.get(note.id),
      }));
  }

  async function deleteForever(noteIds: string[]): Promise<void> {
    for (const batch of splitIntoBatches(noteIds, NOTE_BATCH_SIZE)) {
      await notes.runTransaction((transaction) => transaction.deleteNotes(batch, 'organisation'));
    }
  }

  return {
    moveNotes: (noteIds, newState) =>
      updateWithUndo(
        noteIds,
        (note) => setNoteState(note, newState, clock.now()),
        ({ state, trashedAt }) => ({ state, trashedAt }),
      ),
    setPinned: (noteIds, isPinned) =>
      updateWithUndo(
        noteIds,
        (note) => ({ ...note, isPinned }),
        (note) => ({ isPinned: note.isPinned }),
      ),
    setColour: (noteIds, colour) =>
      updateWithUndo(
        noteIds,
        (note) => ({ ...note, colour }),
        (note) => ({ colour: note.colour }),
      ),
    async duplicateNote(source) {
      const copy = {
        ...createNoteCopy(source, generateId(), '(copy)'),
        attachments: source.attachments,
        createdAt: clock.now(),
      };
      await notes.runTransaction((transaction) => transaction.putNotes([copy], 'user'));
      return copy.id;
    },
    deleteForever,
    emptyTrash: async () => deleteForever(await notes.listNoteIds({ state: 'trashed' })),
    async purgeExpiredTrash() {
      const trashedBefore = clock.now() - TRASH_RETENTION_DAYS * millisecondsInDay;
      await deleteForever(await notes.listNoteIds({ state: 'trashed', trashedBefore }));
    },
  };
}
