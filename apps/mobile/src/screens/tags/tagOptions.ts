import type { TagSummary } from '../../database/notes/tagQueries';
import type { NoteTag } from '../../domain/note/noteSnapshot';
import { normalizeSearchText } from '../../domain/search/searchText';
import { getTagKey } from '../../domain/tag/noteTags';

export interface TagOption {
  name: string;
  category: string | null;
  noteCount: number;
  isOnNote: boolean;
  isAddedByAi: boolean;
}

interface TagOptionSources {
  /** Lacks the tags that only private or trashed notes have. */
  summaries: TagSummary[];
  noteTags: NoteTag[];
  /** The note's tags when the sheet opened, and those typed since. */
  leadingKeys: string[];
  filterText: string;
}

/** Leading tags come first whether ticked or not, so that no row moves under the finger. */
export function listTagOptions({
  summaries,
  noteTags,
  leadingKeys,
  filterText,
}: TagOptionSources): TagOption[] {
  const optionsByKey = new Map<string, TagOption>();
  for (const summary of summaries) {
    optionsByKey.set(getTagKey(summary.name), { ...summary, isOnNote: false, isAddedByAi: false });
  }
  for (const { name, category, source } of noteTags) {
    const option = optionsByKey.get(getTagKey(name)) ?? { name, category, noteCount: 1 };
    optionsByKey.set(getTagKey(name), { ...option, isOnNote: true, isAddedByAi: source === 'ai' });
  }

  function getSortRank({ name }: TagOption): number {
    return leadingKeys.includes(getTagKey(name)) ? 0 : 1;
  }
  return [...optionsByKey.values()]
    .filter(({ name }) => normalizeSearchText(name).includes(normalizeSearchText(filterText)))
    .sort(
      (first, second) =>
        getSortRank(first) - getSortRank(second) || first.name.localeCompare(second.name),
    );
}
