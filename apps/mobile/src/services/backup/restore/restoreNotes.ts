import { deriveId } from '../../../domain/deriveId';
import { hasSameText } from '../../../domain/merge/mergeNoteText';
import { createNoteCopy } from '../../../domain/note/noteCopy';
import type { NoteSnapshot } from '../../../domain/note/noteSnapshot';
import type { NoteTransaction } from '../../notes/noteTransaction';

export interface RestorePlan {
  missingNotes: NoteSnapshot[];
  copies: NoteSnapshot[];
  /** The device's own versions, which a restore never changes. */
  storedNotes: NoteSnapshot[];
}

const RESTORED_COPY_SUFFIX = '(restored copy)';

/** Decides what a batch of archived notes adds to the device. */
export async function planRestore(
  transaction: NoteTransaction,
  archivedNotes: NoteSnapshot[],
): Promise<RestorePlan> {
  const storedNotes = await transaction.getNotes(archivedNotes.map((note) => note.id));
  const plan: RestorePlan = {
    missingNotes: [],
    copies: [],
    storedNotes: [...storedNotes.values()],
  };
  for (const note of archivedNotes) {
    const storedNote = storedNotes.get(note.id);
    if (!storedNote) {
      plan.missingNotes.push(note);
    } else if (!hasSameText(storedNote, note)) {
      const isPrivate = note.isPrivate || storedNote.isPrivate;
      const copy = await createCopyUnlessPresent(transaction, { ...note, isPrivate });
      if (copy) plan.copies.push(copy);
    }
  }
  return plan;
}

/** The restored copies of a note have numbered ids, so a second restore finds those of the first. */
async function createCopyUnlessPresent(
  transaction: NoteTransaction,
  note: NoteSnapshot,
): Promise<NoteSnapshot | null> {
  const { attachments, aiResults, state, trashedAt } = note;
  for (let copyIndex = 0; ; copyIndex += 1) {
    const copyId = deriveId(note.id, 'restoredCopy', copyIndex);
    const copy = createNoteCopy(note, copyId, RESTORED_COPY_SUFFIX);
    const storedCopy = (await transaction.getNotes([copyId])).get(copyId);
    if (!storedCopy) return { ...copy, attachments, aiResults, state, trashedAt };
    if (hasSameText(storedCopy, copy)) return null;
  }
}
