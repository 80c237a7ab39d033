import { getContentText } from '../note/note';
import type { Attachment, NoteSnapshot } from '../note/noteSnapshot';
import { formatCount } from '../utils/text';

/** 30 minutes, and the rest of the second that the recorder's timer shows as 30:00. */
const MAX_TRANSCRIPTION_MS = 30 * 60_000 + 999;

export function isImage({ kind }: Attachment): boolean {
  return kind === 'image' || kind === 'drawing';
}

export function isRecording({ kind }: Attachment): boolean {
  return kind === 'audio';
}

export function isTooLongToTranscribe({ durationMs }: Attachment): boolean {
  return (durationMs ?? 0) > MAX_TRANSCRIPTION_MS;
}

/** The transcript or recognized text; empty if there is none. */
function getAttachmentText(attachment: Attachment): string {
  return attachment.transcript ?? attachment.recognizedText ?? '';
}

/** The body or checklist, followed by the text of the attachments. */
export function getFullText(note: NoteSnapshot): string {
  return [getContentText(note), ...note.attachments.map(getAttachmentText)].join('\n').trim();
}

/** Like `getFullText`, with the title, the ticks and the labels that a model needs. */
export function formatNoteForModel(note: NoteSnapshot): string {
  const content = note.isChecklist
    ? note.checklistItems
        .filter(({ text }) => text.trim() !== '')
        .map(({ text, done }) => `- [${done ? 'x' : ' '}] ${text}`)
        .join('\n')
    : getContentText(note);
  const attachmentSections = note.attachments.filter(getAttachmentText).map((attachment) => {
    const label = isRecording(attachment) ? 'Transcript of a recording' : 'Text in an image';
    return `${label}:\n${getAttachmentText(attachment)}`;
  });
  return [note.title, content, ...attachmentSections]
    .filter((section) => section.trim() !== '')
    .join('\n\n');
}

/** Says what a summary used and what it could not. The model saw `viewedImages` as pictures. */
export function describeSummarySources(note: NoteSnapshot, viewedImages: Attachment[]): string {
  const unviewed = note.attachments.filter(
    ({ id }) => !viewedImages.some((image) => image.id === id),
  );
  const read = unviewed.filter(getAttachmentText);
  const unused = unviewed.filter((attachment) => !read.includes(attachment));
  const tooLongCount = unused.filter(isRecording).filter(isTooLongToTranscribe).length;

  const usedParts = [
    ...describeTypedText(note),
    ...describeCount(read.filter(isRecording).length, 'recording'),
    ...describeCount(viewedImages.length, 'image'),
    ...describeCount(read.filter(isImage).length, 'image').map((part) => `the words in ${part}`),
  ];
  const unusedParts = [
    ...describeCount(tooLongCount, 'recording', ' (too long to transcribe)'),
    ...describeCount(
      unused.filter(isRecording).length - tooLongCount,
      'recording',
      ' (couldn’t be transcribed)',
    ),
    ...describeCount(unused.filter(isImage).length, 'image', ' (no readable words)'),
    ...describeCount(unused.filter(({ kind }) => kind === 'video').length, 'video'),
    ...describeCount(unused.filter(({ kind }) => kind === 'file').length, 'file'),
  ];
  const usedText = `From ${joinList(usedParts)}`;
  return unusedParts.length === 0 ? usedText : `${usedText}. Left out: ${joinList(unusedParts)}`;
}

function describeTypedText(note: NoteSnapshot): string[] {
  if (getContentText(note).trim() !== '') return [note.isChecklist ? 'the checklist' : 'the text'];
  return note.title.trim() === '' ? [] : ['the title'];
}

function describeCount(count: number, noun: string, suffix = ''): string[] {
  return count === 0 ? [] : [formatCount(count, noun) + suffix];
}

function joinList(parts: string[]): string {
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}
