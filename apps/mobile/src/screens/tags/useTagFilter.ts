import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useTagSummaries } from './useTagSummaries';

export interface TagFilter {
  tagNames: string[];
  selectedName: string | null;
  selectTag(name: string | null): void;
}

/** Offers the tags whose `countField` is above zero. */
export function useTagFilter(countField: 'noteCount' | 'activeNoteCount'): TagFilter {
  const { data: tags = [] } = useTagSummaries(useIsFocused());
  const [selectedName, selectTag] = useState<string | null>(null);
  const tagNames = tags.filter((tag) => tag[countField] > 0).map((tag) => tag.name);
  // A renamed, deleted or emptied tag has no chip left to switch its filter off.
  if (selectedName !== null && !tagNames.includes(selectedName)) selectTag(null);
  return { tagNames, selectedName, selectTag };
}
