import { format } from 'date-fns/format';

import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT } from '../note/noteLimits';
import type { Attachment, NoteSnapshot, Timestamp } from '../note/noteSnapshot';
import { formatByteCount, formatDuration } from '../quantityFormat';
import { getFileExtension, getFileType } from './fileTypes';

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

export interface SkippedFile {
  fileName: string;
  reason: string;
}

/** Returns one message per reason, which names every file that it applies to. */
export function describeSkippedFiles(files: SkippedFile[]): string[] {
  return [...new Set(files.map(({ reason }) => reason))].map((reason) => {
    const names = files
      .filter((file) => file.reason === reason)
      .map((file) => `“${file.fileName}”`);
    return `${names.join(', ')} ${names.length === 1 ? 'wasn’t' : 'weren’t'} attached. ${reason}`;
  });
}

/** "PDF · 1.4 MB", or "24:10 · 5.5 MB" for audio and video. */
export function describeAttachment({ fileName, sizeBytes, durationMs }: Attachment): string {
  const detail =
    durationMs === null
      ? getFileExtension(fileName).slice(1).toUpperCase()
      : formatDuration(durationMs);
  return [detail, formatByteCount(sizeBytes)].filter(Boolean).join(' · ');
}
