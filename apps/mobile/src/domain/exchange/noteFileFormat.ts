import { escapeMarkdown } from '../markdown/formatInlineMarkdown';
import { formatMarkdown, formatTaskList } from '../markdown/formatMarkdown';
import { sanitizeFileName } from '../media/fileTypes';
import { getContentText } from '../note/note';
import type { Attachment, NoteLifecycleState, NoteSnapshot } from '../note/noteSnapshot';
import { isDocumentBlank } from '../richText/richText';
import { truncateText } from '../utils/text';
import { getPathKey } from './filePaths';
import { formatFrontMatter } from './frontMatter';

const STATE_DIRECTORIES: Record<NoteLifecycleState, string> = {
  active: 'Notes',
  archived: 'Archive',
  trashed: 'Trash',
};
/** With 4 bytes per code point, a counter and the extension, a name stays within 255 bytes. */
const MAX_STEM_LENGTH = 60;

/** Matches the paths of `getExportedAttachmentPath` and `getExportedStrokesPath`. */
export const EXPORTED_MEDIA_PATH = /(^|\/)Attachments\/[0-9a-f-]{36}\//i;
/** Matches the lines of `formatAttachmentLink`. */
export const EXPORTED_ATTACHMENT_LINK =
  /^!?\[.*\]\(<\.\.\/Attachments\/[0-9a-f-]{36}\/[^>\n]*>\) *$/gim;

export function getExportedAttachmentPath({ id, fileName }: Attachment): string {
  return `Attachments/${id}/${sanitizeFileName(fileName)}`;
}

export function getExportedStrokesPath(strokesMediaId: string): string {
  return `Attachments/${strokesMediaId}/strokes.json`;
}

/** Returns a function that gives each note a path that differs from all earlier ones, ignoring case. */
export function createNotePathAllocator(): (note: NoteSnapshot) => string {
  const lastCounters = new Map<string, number>();
  const usedKeys = new Set<string>();
  return (note) => {
    const heading = note.title.trim() || (getContentText(note).trim().split('\n', 1)[0] ?? '');
    // A leading dot would hide the file.
    const name = truncateText(heading, MAX_STEM_LENGTH).replace(/^[.\s]+/, '') || 'Untitled';
    const stem = `${STATE_DIRECTORIES[note.state]}/${sanitizeFileName(name)}`;
    let counter = lastCounters.get(getPathKey(stem)) ?? 0;
    let path: string;
    do {
      counter += 1;
      path = counter === 1 ? `${stem}.md` : `${stem} (${counter}).md`;
    } while (usedKeys.has(getPathKey(path)));
    lastCounters.set(getPathKey(stem), counter);
    usedKeys.add(getPathKey(path));
    return path;
  };
}

export function formatNoteFile(note: NoteSnapshot): string {
  const blocks = isDocumentBlank(note.body) ? [] : note.body.content;
  const sections = [
    note.isChecklist ? formatTaskList(note.checklistItems) : formatMarkdown(blocks),
    ...note.attachments.map(formatAttachmentLink),
  ];
  return (
    formatFrontMatter(note) +
    sections
      .filter(Boolean)
      .map((section) => `\n${section}\n`)
      .join('')
  );
}

/** These links are for other apps; an import reads the attachments from the front matter. */
function formatAttachmentLink(attachment: Attachment): string {
  const prefix = attachment.kind === 'image' || attachment.kind === 'drawing' ? '!' : '';
  const url = getExportedAttachmentPath(attachment).replace(/[%#]/g, encodeURIComponent);
  return `${prefix}[${escapeMarkdown(attachment.fileName)}](<../${url}>)`;
}
