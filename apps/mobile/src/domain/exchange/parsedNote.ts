import type { TextLine } from '../html/textLines';
import type { Attachment, NoteSnapshot, Timestamp } from '../note/noteSnapshot';
import type { NoteDetails } from './frontMatter';
import type { SkippedItem } from './skipReasons';

export type AttachmentLocation =
  /** Among the imported files, relative to the note's own file. */
  | { reference: string }
  /** The index of a resource among all those of an ENEX file. */
  | { resourceIndex: number }
  | { bytes: Uint8Array };

export interface ParsedAttachment {
  fields: Pick<Attachment, 'fileName'> & Partial<Attachment>;
  location: AttachmentLocation;
  strokesLocation?: AttachmentLocation;
}

/** A note as any importer reads it, before ids and limits apply. */
export interface ParsedNote extends Partial<
  Pick<NoteSnapshot, 'colour' | 'state' | 'isPinned' | 'isPrivate'>
> {
  title: string;
  lines: TextLine[];
  tagNames: string[];
  createdAt: Timestamp | null;
  updatedAt: Timestamp | null;
  attachments: ParsedAttachment[];
  reminderTimes?: Timestamp[];
  /** Present in Inkfold's own export. */
  details?: NoteDetails;
  /** The parts of the note that were left out. */
  skippedItems?: SkippedItem[];
}
