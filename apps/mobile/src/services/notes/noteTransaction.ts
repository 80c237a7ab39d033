import isEqual from 'fast-deep-equal';

import type { Connection } from '../../database/database';
import { selectSnapshotsById } from '../../database/notes/noteQueries';
import { deleteNoteRows, type NoteWrite, upsertNotes } from '../../database/notes/noteWrites';
import type { ChangeOrigin, NoteChange } from '../../domain/note/noteChange';
import type { NoteSnapshot } from '../../domain/note/noteSnapshot';
import { assertNoteWithinLimits, serializeNote } from '../../domain/note/noteValidation';
import type { Clock } from '../../platform/clock';

/** Writes a feature's own rows in the transaction that changes the notes. */
export type NoteWriteHook = (connection: Connection, changes: NoteChange[]) => Promise<void>;

export interface NoteTransaction {
  connection: Connection;
  /** Missing notes have no entry. */
  getNotes(noteIds: readonly string[]): Promise<Map<string, NoteSnapshot>>;
  /** Creates or replaces notes, and skips those that equal the stored note. */
  putNotes(notes: NoteSnapshot[], origin: ChangeOrigin): Promise<NoteChange[]>;
  deleteNotes(noteIds: string[], origin: ChangeOrigin): Promise<NoteChange[]>;
}

interface NoteTransactionOptions {
  connection: Connection;
  clock: Clock;
  deviceId: string;
  onChanges: NoteWriteHook;
}

export function createNoteTransaction({
  connection,
  clock,
  deviceId,
  onChanges,
}: NoteTransactionOptions): NoteTransaction {
  /** Notes that this transaction has read or written; null for a missing note. */
  const noteCache = new Map<string, NoteSnapshot | null>();

  async function getNotes(noteIds: readonly string[]): Promise<Map<string, NoteSnapshot>> {
    const uncachedIds = noteIds.filter((noteId) => !noteCache.has(noteId));
    if (uncachedIds.length > 0) {
      const storedNotes = await selectSnapshotsById(connection, uncachedIds);
      for (const noteId of uncachedIds) noteCache.set(noteId, storedNotes.get(noteId) ?? null);
    }
    const notes = noteIds.flatMap((noteId) => noteCache.get(noteId) ?? []);
    return new Map(notes.map((note) => [note.id, note]));
  }

  function prepareWrite(
    note: NoteSnapshot,
    previous: NoteSnapshot | null,
    origin: ChangeOrigin,
  ): NoteWrite {
    if (origin === 'sync') return { ...serializeNote(note), previous };
    const serializedNote = serializeNote({
      ...note,
      deviceId,
      version: Math.max(note.version, previous?.version ?? 0) + 1,
      updatedAt: origin === 'editor' || origin === 'user' ? clock.now() : note.updatedAt,
    });
    // Refusing a merged or restored note would lose text that was already saved.
    if (origin !== 'merge' && origin !== 'restore')
      assertNoteWithinLimits(serializedNote, previous);
    return { ...serializedNote, previous };
  }

  async function recordChanges(changes: NoteChange[]): Promise<NoteChange[]> {
    for (const { noteId, next } of changes) noteCache.set(noteId, next);
    if (changes.length > 0) await onChanges(connection, changes);
    return changes;
  }

  return {
    connection,
    getNotes,
    async putNotes(notes, origin) {
      const storedNotes = await getNotes(notes.map((note) => note.id));
      const writes = notes
        .filter((note) => !isEqual(note, storedNotes.get(note.id)))
        .map((note) => prepareWrite(note, storedNotes.get(note.id) ?? null, origin));
      await upsertNotes(connection, writes);
      return recordChanges(
        writes.map(({ note, previous }) => ({ noteId: note.id, previous, next: note, origin })),
      );
    },
    async deleteNotes(noteIds, origin) {
      const storedNotes = [...(await getNotes(noteIds)).values()];
      if (storedNotes.length > 0) await deleteNoteRows(connection, noteIds);
      return recordChanges(
        storedNotes.map((previous) => ({ noteId: previous.id, previous, next: null, origin })),
      );
    },
  };
}
