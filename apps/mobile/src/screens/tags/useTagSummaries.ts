import type { TagSummary } from '../../database/notes/tagQueries';
import { type NoteQueryResult, useNoteQuery } from '../../hooks/useNoteQuery';
import { useServices } from '../../hooks/useServices';

export function useTagSummaries(isEnabled = true): NoteQueryResult<TagSummary[]> {
  return useNoteQuery(useServices().tags.listTags, isEnabled);
}
