import { insertVersions } from '../../database/history/versionQueries';
import { mergeNoteSnapshots } from '../../domain/merge/mergeNoteSnapshots';
import { hasSameText } from '../../domain/merge/mergeNoteText';
import type { NoteSnapshot, NoteText, Timestamp } from '../../domain/note/noteSnapshot';
import type { NoteTransaction } from '../notes/noteTransaction';

interface DraftWrite {
  /** The note as the editor last saw it stored. It is recreated if another device deleted it. */
  knownNote: NoteSnapshot;
  /** The draft as of the previous save, or as loaded. */
  baseText: NoteText;
  draft: NoteText;
  /** Whether the session has already kept the text that it started from. */
  hasHistoryVersion: boolean;
  now: Timestamp;
}

export interface DraftWriteResult {
  hasHistoryVersion: boolean;
  hasConflictCopy: boolean;
}

/** Merges the draft into the stored note, so that it does not overwrite a pulled change. */
export async function writeDraft(
  transaction: NoteTransaction,
  { knownNote, baseText, draft, hasHistoryVersion, now }: DraftWrite,
): Promise<DraftWriteResult> {
  const currentNote = (await transaction.getNotes([knownNote.id])).get(knownNote.id) ?? knownNote;
  // A trashed note is read-only, so this draft predates the trashing, and an edit beats a removal.
  const storedNote: NoteSnapshot =
    currentNote.state === 'trashed'
      ? { ...currentNote, state: 'active', trashedAt: null }
      : currentNote;

  const { merged, conflictCopy } = mergeNoteSnapshots(
    { ...storedNote, ...baseText },
    { ...storedNote, ...draft },
    storedNote,
  );
  await transaction.putNotes([merged], 'editor');
  if (conflictCopy) await transaction.putNotes([conflictCopy], 'merge');

  const isFirstTextChange = !hasHistoryVersion && !hasSameText(storedNote, merged);
  // The history hook keeps the text that a conversion replaces.
  if (isFirstTextChange && merged.conversionId === storedNote.conversionId) {
    await insertVersions(transaction.connection, [{ note: storedNote, reason: 'edit' }], now);
  }
  return {
    hasHistoryVersion: hasHistoryVersion || isFirstTextChange,
    hasConflictCopy: conflictCopy !== null,
  };
}
