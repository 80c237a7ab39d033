import type { NoteSnapshot } from './noteSnapshot';

/**
 * Every origin except `sync` is a local change: it raises `version` and is queued for upload.
 * Only `editor` and `user` set `updatedAt`.
 */
export type ChangeOrigin =
  /** Text typed in the editor. */
  | 'editor'
  /** Any other edit of a note: its style, tags, reminders or attachments. */
  | 'user'
  /** An action on the list, such as pin, archive or trash, which must not reorder it. */
  | 'organisation'
  /** Reminder detection, auto-tagging and text recognition. */
  | 'automation'
  | 'import'
  | 'restore'
  /** The result of merging a local change with the server's note. */
  | 'merge'
  /** The server's note, stored as it is. */
  | 'sync';

export interface NoteChange {
  noteId: string;
  /** Null if the note was created. */
  previous: NoteSnapshot | null;
  /** Null if the note was deleted forever. */
  next: NoteSnapshot | null;
  origin: ChangeOrigin;
}
