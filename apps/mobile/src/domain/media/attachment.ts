import { format } from 'date-fns/format';

import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT } from '../note/noteLimits';
import type { Attachment, NoteSnapshot, Timestamp } from '../note/noteSnapshot';
import { formatByteCount } from '../quantityFormat';
import { getFileType } from './fileTypes';

export const ATTACHMENT_COUNT_LIMIT_TEXT = `A note can have up to ${MAX_ATTACHMENT_COUNT} attachments.`;
export const ATTACHMENT_SIZE_LIMIT_TEXT = `A file can be up to ${formatByteCount(MAX_ATTACHMENT_BYTES)}.`;

type AttachmentFields = Pick<Attachment, 'id' | 'fileName' | 'sizeBytes' | 'createdAt'> &
  Partial<Attachment>;

/** `mime` is normalized by `getFileType`, which also gives the default `kind`. */
export function createAttachment({ mime, ...fields }: AttachmentFields): Attachment {
  return {
    durationMs: null,
    transcript: null,
    recognizedText: null,
    waveformPeaks: null,
    strokesMediaId: null,
    ...getFileType(fields.fileName, mime),
    ...fields,
  };
}

/** Returns a name such as "Voice memo 2027-01-12 09.41.m4a". */
export function buildDatedFileName(label: string, time: Timestamp, extension: string): string {
  return `${label} ${format(time, 'yyyy-MM-dd HH.mm')}${extension}`;
}

export function hasMaxAttachments(note: NoteSnapshot | null): boolean {
  return note !== null && note.attachments.length >= MAX_ATTACHMENT_COUNT;
}

/** Returns `note` unchanged if it already has `attachment`. */
export function insertAttachment(
  note: NoteSnapshot,
  attachment: Attachment,
  index = note.attachments.length,
): NoteSnapshot {
  const { attachments } = note;
  if (attachments.some(({ id }) => id === attachment.id)) return note;
  return {
    ...note,
    attachments: [...attachments.slice(0, index), attachment, ...attachments.slice(index)],
  };
}

/** Appends `attachment` if another device has already removed or replaced `replacedId`. */
export function replaceAttachment(
  note: NoteSnapshot,
  replacedId: string | null,
  attachment: Attachment,
): NoteSnapshot {
  const attachments = note.attachments.map((entry) =>
    entry.id === replacedId ? attachment : entry,
  );
  return insertAttachment({ ...note, attachments }, attachment);
}
