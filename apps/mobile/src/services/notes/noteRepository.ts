import type { Database } from '../../database/database';
import {
  type NoteFilter,
  type PageRange,
  selectListPage,
  selectNoteCount,
  selectNoteIds,
  selectPreviews,
  selectSnapshotsAfter,
  selectSnapshotsById,
} from '../../database/notes/noteQueries';
import { notesTable } from '../../database/notes/noteSchema';
import {
  type SearchQuery,
  type SearchResult,
  selectSearchResults,
} from '../../database/notes/searchQueries';
import { isOneOf, splitIntoBatches } from '../../database/sqlExpressions';
import { createBlankNote } from '../../domain/note/note';
import type { ChangeOrigin, NoteChange } from '../../domain/note/noteChange';
import type { NotePreview } from '../../domain/note/notePreview';
import type { NoteSnapshot } from '../../domain/note/noteSnapshot';
import { createEventEmitter, type Unsubscribe } from '../../domain/utils/eventEmitter';
import type { Clock } from '../../platform/clock';
import { createNoteTransaction, type NoteTransaction, type NoteWriteHook } from './noteTransaction';

export type NoteUpdater = (note: NoteSnapshot) => NoteSnapshot;

/** The only read and write path for notes. A write past a limit rejects with `NoteLimitError`. */
export interface NoteRepository {
  getNote(noteId: string): Promise<NoteSnapshot | null>;
  /** Missing notes are left out; the order is unspecified. */
  getPreviews(noteIds: string[]): Promise<NotePreview[]>;
  listNotes(filter: NoteFilter, range: PageRange): Promise<NotePreview[]>;
  listNoteIds(filter: NoteFilter): Promise<string[]>;
  countNotes(filter: NoteFilter): Promise<number>;
  searchNotes(query: SearchQuery, range: PageRange): Promise<SearchResult[]>;
  /** Yields every note, trashed ones included, one batch at a time. */
  iterateNotes(): AsyncGenerator<NoteSnapshot[]>;
  /** A user's edit of the open note. A new note has no row until its first edit creates it here. */
  editNote(noteId: string, updateNote: NoteUpdater): Promise<void>;
  /** Skips missing notes. */
  updateNotes(noteIds: string[], origin: ChangeOrigin, updateNote: NoteUpdater): Promise<void>;
  /** Inside `update`, use only `transaction`: any other database call deadlocks. */
  runTransaction<Result>(
    update: (transaction: NoteTransaction) => Promise<Result>,
  ): Promise<Result>;
  /** Calls `listener` after each commit that changed a note. */
  subscribe(listener: (changes: NoteChange[]) => void): Unsubscribe;
}

interface NoteRepositoryOptions {
  database: Database;
  clock: Clock;
  deviceId: string;
  writeHooks: NoteWriteHook[];
}

/** Bounds the number of snapshots in memory. */
export const NOTE_BATCH_SIZE = 100;

export function createNoteRepository({
  database,
  clock,
  deviceId,
  writeHooks,
}: NoteRepositoryOptions): NoteRepository {
  const commits = createEventEmitter<NoteChange[]>();

  async function runTransaction<Result>(
    update: (transaction: NoteTransaction) => Promise<Result>,
  ): Promise<Result> {
    const changeBatches: NoteChange[][] = [];
    const onChanges: NoteWriteHook = async (connection, changes) => {
      for (const writeHook of writeHooks) await writeHook(connection, changes);
      changeBatches.push(changes);
    };
    const result = await database.write((connection) =>
      update(createNoteTransaction({ connection, clock, deviceId, onChanges })),
    );
    if (changeBatches.length > 0) commits.emit(changeBatches.flat());
    return result;
  }

  return {
    async getNote(noteId) {
      const notes = await database.read((connection) => selectSnapshotsById(connection, [noteId]));
      return notes.get(noteId) ?? null;
    },
    getPreviews: (noteIds) =>
      database.read((connection) =>
        selectPreviews(connection, { where: isOneOf(notesTable.id, noteIds) }),
      ),
    listNotes: (filter, range) =>
      database.read((connection) => selectListPage(connection, filter, range)),
    listNoteIds: (filter) => database.read((connection) => selectNoteIds(connection, filter)),
    countNotes: (filter) => database.read((connection) => selectNoteCount(connection, filter)),
    searchNotes: (query, range) =>
      database.read((connection) => selectSearchResults(connection, query, range)),
    async *iterateNotes() {
      let lastNoteId: string | undefined = '';
      while (lastNoteId !== undefined) {
        const cursor: string = lastNoteId;
        const notes: NoteSnapshot[] = await database.read((connection) =>
          selectSnapshotsAfter(connection, cursor, NOTE_BATCH_SIZE),
        );
        lastNoteId = notes.at(-1)?.id;
        if (notes.length > 0) yield notes;
      }
    },
    editNote: (noteId, updateNote) =>
      runTransaction(async (transaction) => {
        const note =
          (await transaction.getNotes([noteId])).get(noteId) ??
          createBlankNote(noteId, clock.now());
        await transaction.putNotes([updateNote(note)], 'user');
      }),
    async updateNotes(noteIds, origin, updateNote) {
      for (const batch of splitIntoBatches(noteIds, NOTE_BATCH_SIZE)) {
        await runTransaction(async (transaction) => {
          const notes = await transaction.getNotes(batch);
          await transaction.putNotes(
            [...notes.values()].map((note) => updateNote(note)),
            origin,
          );
        });
      }
    },
    runTransaction,
    subscribe: commits.subscribe,
  };
}
