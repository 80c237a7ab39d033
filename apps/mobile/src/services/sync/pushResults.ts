import type { PushOperation, PushResult } from '../../api/syncRequests';
import { selectOutboxEntries } from '../../database/sync/outboxQueries';
import {
  deleteOutboxEntries,
  insertOutboxEntries,
  saveBaseSequenceNumbers,
  UNSENT_STATE,
} from '../../database/sync/outboxWrites';
import type { OutboxEntry } from '../../database/sync/syncSchema';
import { resolveStaleNote } from '../../domain/merge/resolveStaleNote';
import type { NoteSnapshot } from '../../domain/note/noteSnapshot';
import type { NoteTransaction } from '../notes/noteTransaction';
import { type ServerNote, storeServerNotes } from './pullChanges';

export interface AnsweredOperation {
  operation: PushOperation;
  result: PushResult;
}

/** The writes that one result requires. */
interface ResultEffects {
  /** Absent if the note has nothing left to push. */
  nextEntry?: OutboxEntry;
  baseSequenceNumber?: number;
  serverNote?: ServerNote;
  mergedNote?: NoteSnapshot | null;
  conflictCopy?: NoteSnapshot | null;
}

export async function applyPushResults(
  transaction: NoteTransaction,
  answers: AnsweredOperation[],
): Promise<void> {
  const { connection } = transaction;
  const getNoteId = ({ operation }: AnsweredOperation): string => operation.noteId;
  const noteIds = answers.map(getNoteId);
  const entries = await selectOutboxEntries(connection, noteIds);
  const staleNotes = await transaction.getNotes(
    answers.filter(({ result }) => result.status === 'stale').map(getNoteId),
  );

  const effects = answers.map((answer) => {
    const noteId = getNoteId(answer);
    const entry = entries.get(noteId);
    if (!entry) throw new Error(`The outbox has no entry for pushed note ${noteId}`);
    return { noteId, ...getResultEffects(answer, entry, staleNotes.get(noteId) ?? null) };
  });

  await deleteOutboxEntries(connection, noteIds);
  await insertOutboxEntries(
    connection,
    effects.flatMap(({ nextEntry }) => nextEntry ?? []),
  );
  await saveBaseSequenceNumbers(
    connection,
    effects.flatMap(({ noteId, baseSequenceNumber: sequenceNumber }) =>
      sequenceNumber === undefined ? [] : { noteId, sequenceNumber },
    ),
  );
  await storeServerNotes(
    transaction,
    effects.flatMap(({ serverNote }) => serverNote ?? []),
  );

  const mergedNotes = effects.flatMap(({ mergedNote }) => mergedNote ?? []);
  const copies = effects.flatMap(({ conflictCopy }) => conflictCopy ?? []);
  // Devices derive the same id for the same copy, which the user may have edited since.
  const existingCopies = await transaction.getNotes(copies.map(({ id }) => id));
  const newCopies = copies.filter(({ id }) => !existingCopies.has(id));
  await transaction.putNotes([...mergedNotes, ...newCopies], 'merge');
}

function getResultEffects(
  { operation, result }: AnsweredOperation,
  entry: OutboxEntry,
  localNote: NoteSnapshot | null,
): ResultEffects {
  /** A note that outlives a tombstone keeps its base, to merge with a third device's edit. */
  function requeueOnBase(baseSnapshot: NoteSnapshot | null): OutboxEntry {
    return { ...entry, ...UNSENT_STATE, baseSnapshot: baseSnapshot ?? entry.baseSnapshot };
  }

  switch (result.status) {
    case 'rejected':
      return { nextEntry: { ...entry, isRejected: !entry.hasUnsentChanges } };
    case 'accepted':
      return {
        baseSequenceNumber: result.sequenceNumber,
        nextEntry: entry.hasUnsentChanges ? requeueOnBase(operation.snapshot) : undefined,
      };
    case 'stale': {
      const { snapshot, sequenceNumber } = result.note;
      const { note, conflictCopy } = resolveStaleNote(entry.baseSnapshot, localNote, snapshot);
      if (note === snapshot) return { serverNote: result.note, conflictCopy };
      return {
        baseSequenceNumber: sequenceNumber,
        nextEntry: requeueOnBase(snapshot),
        mergedNote: note,
        conflictCopy,
      };
    }
  }
}
