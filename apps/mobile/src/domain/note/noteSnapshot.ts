import type { RichTextDocument } from '../richText/richText';
import type { NoteStyle } from './noteStyle';

/** Milliseconds since the Unix epoch, as an integer. */
export type Timestamp = number;

export type NoteLifecycleState = 'active' | 'archived' | 'trashed';
export type ContentSource = 'user' | 'ai';

export interface ChecklistItem {
  id: string;
  text: string;
  done: boolean;
  order: number;
}

/** Identified within a note by its lower-case `name`. */
export interface NoteTag {
  name: string;
  category: string | null;
  source: ContentSource;
  /** A removed tag stays as a dismissed entry, so auto-tagging does not add it again. */
  isDismissed: boolean;
}

export type ReminderRepeat = 'none' | 'daily' | 'weekly' | 'monthly';

export interface Reminder {
  id: string;
  /** The first occurrence. */
  fireAt: Timestamp;
  repeat: ReminderRepeat;
  source: ContentSource;
  /** The `fired` status is local to a device and is not part of a snapshot. */
  status: 'suggested' | 'scheduled' | 'dismissed';
  sourceText: string | null;
  isUserEdited: boolean;
  snoozedUntil: Timestamp | null;
}

export type AttachmentKind = 'image' | 'video' | 'file' | 'audio' | 'drawing';

export interface Attachment {
  /** Also the id of the immutable media file. Copies of a note refer to the same file. */
  id: string;
  kind: AttachmentKind;
  fileName: string;
  mime: string;
  sizeBytes: number;
  durationMs: number | null;
  transcript: string | null;
  recognizedText: string | null;
  /** Amplitudes from 0 to 1, evenly spaced over a recording. */
  waveformPeaks: number[] | null;
  /** The media file that holds a drawing's strokes. */
  strokesMediaId: string | null;
  createdAt: Timestamp;
}

export interface AiResult {
  id: string;
  kind: 'summary' | 'answer' | 'transcript';
  engine: 'device' | 'cloud';
  text: string;
  /** The question of an answer, or the description of a summary's sources. */
  caption: string | null;
  /** The image of an answer, or the recording of a transcript. */
  attachmentId: string | null;
  createdAt: Timestamp;
}

/** The fields that the user types in the editor. */
export interface NoteText {
  title: string;
  body: RichTextDocument;
  isChecklist: boolean;
  /** Sorted by `order`. */
  checklistItems: ChecklistItem[];
  /** Replaced with a random id by every conversion to or from a checklist. */
  conversionId: string | null;
}

/** One note with everything it owns: the unit of saving, merging, syncing and backing up. */
export interface NoteSnapshot extends NoteText, NoteStyle {
  id: string;
  state: NoteLifecycleState;
  trashedAt: Timestamp | null;
  isPinned: boolean;
  isPrivate: boolean;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  /** The device that made the latest change. */
  deviceId: string;
  version: number;
  tags: NoteTag[];
  reminders: Reminder[];
  attachments: Attachment[];
  aiResults: AiResult[];
}
