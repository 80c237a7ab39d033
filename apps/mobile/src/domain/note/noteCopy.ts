import { deriveId } from '../deriveId';
import { truncateText } from '../utils/text';
import { MAX_TITLE_LENGTH } from './noteLimits';
import type { NoteSnapshot } from './noteSnapshot';

export const CONFLICT_COPY_SUFFIX = '(conflict copy)';

/**
 * Returns a new active note with the text, style, tags and privacy of `source`. Reminders stay with
 * the source, so that none fires twice.
 */
export function createNoteCopy(
  source: NoteSnapshot,
  id: string,
  titleSuffix: string,
): NoteSnapshot {
  const title = truncateText(source.title, MAX_TITLE_LENGTH - titleSuffix.length - 1);
  return {
    ...source,
    id,
    title: `${title} ${titleSuffix}`.trimStart(),
    checklistItems: source.checklistItems.map((item) => ({ ...item, id: deriveId(id, item.id) })),
    state: 'active',
    trashedAt: null,
    isPinned: false,
    version: 0,
    reminders: [],
    attachments: [],
    aiResults: [],
  };
}
