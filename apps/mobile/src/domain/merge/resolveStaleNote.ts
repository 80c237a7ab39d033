import isEqual from 'fast-deep-equal';

import type { NoteSnapshot } from '../note/noteSnapshot';
import { hasContentEdit, mergeNoteSnapshots } from './mergeNoteSnapshots';

export interface StaleResolution {
  /** What the device stores; null deletes. It is `remote` itself if nothing is left to push. */
  note: NoteSnapshot | null;
  conflictCopy: NoteSnapshot | null;
}

/** Reconciles a local change with the server's concurrent one. A null side was deleted forever. */
export function resolveStaleNote(
  base: NoteSnapshot | null,
  local: NoteSnapshot | null,
  remote: NoteSnapshot | null,
): StaleResolution {
  if (!local || !remote) {
    const remainingNote = local ?? remote;
    const isKept = remainingNote !== null && overridesDeletion(base, remainingNote);
    return { note: isKept ? remainingNote : null, conflictCopy: null };
  }
  const { merged, conflictCopy } = isPreferred(local, remote)
    ? mergeNoteSnapshots(base, local, remote)
    : mergeNoteSnapshots(base, remote, local);
  const { version, updatedAt, deviceId } = remote;
  const isSameAsRemote = isEqual({ ...merged, version, updatedAt, deviceId }, remote);
  return { note: isSameAsRemote ? remote : merged, conflictCopy };
}

function isPreferred(note: NoteSnapshot, other: NoteSnapshot): boolean {
  if (note.version !== other.version) return note.version > other.version;
  if (note.updatedAt !== other.updatedAt) return note.updatedAt > other.updatedAt;
  return note.deviceId > other.deviceId;
}

function overridesDeletion(base: NoteSnapshot | null, note: NoteSnapshot): boolean {
  // Without a base, nothing shows that the deleting device ever saw this text.
  if (!base) return true;
  // A signed-out device purges its trash unasked, which must not undo a restore made elsewhere.
  const isRestored = base.state === 'trashed' && note.state !== 'trashed';
  return isRestored || hasContentEdit(base, note);
}
