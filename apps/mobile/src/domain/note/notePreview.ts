import { getPlainText } from '../richText/richText';
import { getVisibleTags } from '../tag/noteTags';
import { truncateText } from '../utils/text';
import { CONFLICT_COPY_SUFFIX } from './noteCopy';
import type { Attachment, ChecklistItem, NoteSnapshot, NoteTag, Reminder } from './noteSnapshot';
import type { NoteStyle } from './noteStyle';

const PRIVATE_NOTE_TITLE = 'Private note';

export interface PreviewLimits {
  excerptLength: number;
  itemCount: number;
}

const CARD_LIMITS: PreviewLimits = { excerptLength: 240, itemCount: 8 };

export interface ChecklistPreview {
  /** The first items of the checklist. */
  items: Pick<ChecklistItem, 'text' | 'done'>[];
  doneCount: number;
  totalCount: number;
}

interface PreviewContent {
  title: string;
  excerpt: string;
  checklist: ChecklistPreview | null;
  tags: Pick<NoteTag, 'name' | 'source'>[];
  /** Scheduled reminders only. */
  reminders: Reminder[];
  cover: Pick<Attachment, 'id' | 'fileName' | 'kind'> | null;
  recording: Pick<Attachment, 'durationMs' | 'waveformPeaks'> | null;
  attachmentCount: number;
}

type PreviewMetadata = Pick<
  NoteSnapshot,
  'id' | 'state' | 'trashedAt' | 'isPinned' | 'isPrivate' | 'createdAt' | 'updatedAt'
>;

export interface NotePreview extends PreviewMetadata, NoteStyle, PreviewContent {
  isConflictCopy: boolean;
}

/**
 * The only source of a note's content outside the editor: cards, search, the calendar, widgets and
 * notifications all use it, so private content is hidden here and nowhere else.
 */
export function buildNotePreview(note: NoteSnapshot, limits = CARD_LIMITS): NotePreview {
  const {
    id,
    state,
    trashedAt,
    isPinned,
    isPrivate,
    createdAt,
    updatedAt,
    colour,
    shape,
    pattern,
  } = note;
  return {
    id,
    state,
    trashedAt,
    isPinned,
    isPrivate,
    createdAt,
    updatedAt,
    colour,
    shape,
    pattern,
    isConflictCopy: note.title.endsWith(CONFLICT_COPY_SUFFIX),
    ...(isPrivate ? buildHiddenContent(note) : buildVisibleContent(note, limits)),
  };
}

/** A one-line name for a note that may have no title. */
export function getPreviewHeading(preview: NotePreview): string {
  const firstLine = preview.checklist?.items[0]?.text ?? preview.excerpt.split('\n')[0] ?? '';
  return preview.title || truncateText(firstLine, 80) || getFallbackHeading(preview);
}

function getFallbackHeading({ cover, recording }: NotePreview): string {
  if (cover) return cover.kind === 'drawing' ? 'Drawing' : 'Photo';
  return recording ? 'Voice memo' : 'Untitled note';
}

function buildHiddenContent(note: NoteSnapshot): PreviewContent {
  return {
    title: PRIVATE_NOTE_TITLE,
    excerpt: '',
    checklist: null,
    tags: [],
    reminders: getScheduledReminders(note).map((reminder) => ({ ...reminder, sourceText: null })),
    cover: null,
    recording: null,
    attachmentCount: 0,
  };
}

function buildVisibleContent(note: NoteSnapshot, limits: PreviewLimits): PreviewContent {
  const cover = note.attachments.find(({ kind }) => kind === 'image' || kind === 'drawing');
  const recording = note.attachments.find(({ kind }) => kind === 'audio');
  return {
    title: note.title.trim(),
    excerpt: truncateText(getPlainText(note.body).trim(), limits.excerptLength).replace(
      /\n\s*\n/g,
      '\n',
    ),
    checklist: note.isChecklist ? buildChecklistPreview(note.checklistItems, limits) : null,
    tags: getVisibleTags(note).map(({ name, source }) => ({ name, source })),
    reminders: getScheduledReminders(note),
    cover: cover ? { id: cover.id, fileName: cover.fileName, kind: cover.kind } : null,
    recording: recording
      ? { durationMs: recording.durationMs, waveformPeaks: recording.waveformPeaks }
      : null,
    attachmentCount: note.attachments.length,
  };
}

/** Blank items, such as the row that Enter just added, do not count towards progress. */
export function buildChecklistPreview(
  allItems: ChecklistItem[],
  limits = CARD_LIMITS,
): ChecklistPreview {
  const items = allItems.filter((item) => item.text.trim() !== '');
  return {
    items: items
      .slice(0, limits.itemCount)
      .map(({ text, done }) => ({ text: truncateText(text, limits.excerptLength), done })),
    doneCount: items.filter((item) => item.done).length,
    totalCount: items.length,
  };
}

function getScheduledReminders(note: NoteSnapshot): Reminder[] {
  return note.reminders.filter((reminder) => reminder.status === 'scheduled');
}
