import { getAttachmentPath, getStrokesPath } from '../note/mediaPaths';
import type { NoteChange } from '../note/noteChange';
import type { Attachment, NoteSnapshot } from '../note/noteSnapshot';

export type MediaStatus =
  /** On this device, and not known to be on the server. */
  | 'local'
  /** Not on this device. */
  | 'remote'
  | 'synced'
  /** On this device; the server refused the upload. */
  | 'failed';

/** An immutable file that an attachment refers to. */
export interface MediaFile {
  id: string;
  path: string;
  /** 0 for stroke data, whose size the snapshot does not hold. */
  sizeBytes: number;
}

export function getAttachmentFiles(attachment: Attachment): MediaFile[] {
  const { id, sizeBytes, strokesMediaId } = attachment;
  const file = { id, path: getAttachmentPath(attachment), sizeBytes };
  return strokesMediaId === null
    ? [file]
    : [file, { id: strokesMediaId, path: getStrokesPath(strokesMediaId), sizeBytes: 0 }];
}

export function getNoteFiles(note: NoteSnapshot | null): MediaFile[] {
  return note?.attachments.flatMap(getAttachmentFiles) ?? [];
}

export function getAddedFiles({ previous, next }: NoteChange): MediaFile[] {
  return subtractFiles(next, previous);
}

export function getRemovedFiles({ previous, next }: NoteChange): MediaFile[] {
  return subtractFiles(previous, next);
}

export function hasMediaChange(change: NoteChange): boolean {
  return getAddedFiles(change).length > 0 || getRemovedFiles(change).length > 0;
}

function subtractFiles(note: NoteSnapshot | null, otherNote: NoteSnapshot | null): MediaFile[] {
  const otherIds = new Set(otherNote?.attachments.map(({ id }) => id));
  return note?.attachments.filter(({ id }) => !otherIds.has(id)).flatMap(getAttachmentFiles) ?? [];
}
