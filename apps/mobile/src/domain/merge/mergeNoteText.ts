import isEqual from 'fast-deep-equal';

import { getNoteText, isTextBlank } from '../note/note';
import type { ChecklistItem, NoteText } from '../note/noteSnapshot';
import { isConflict, mergeCollections, mergeValue } from './threeWayMerge';

interface MergeOutcome<Value> {
  merged: Value;
  /** True if `merged` lacks text that the other side wrote. */
  hasConflict: boolean;
}

type NoteContent = Omit<NoteText, 'title'>;

export function mergeNoteText(
  base: NoteText | null,
  preferred: NoteText,
  other: NoteText,
): MergeOutcome<NoteText> {
  if (!base) {
    const merged = getNoteText(isTextBlank(preferred) ? other : preferred);
    return { merged, hasConflict: !hasSameText(merged, other) };
  }
  const content = mergeContent(getContent(base), getContent(preferred), getContent(other));
  return {
    merged: { title: mergeValue(base.title, preferred.title, other.title), ...content.merged },
    hasConflict: content.hasConflict || isConflict(base.title, preferred.title, other.title),
  };
}

/** Compares what was written, and ignores item ids and ticks. */
export function hasSameText(first: NoteText, second: NoteText): boolean {
  const getItemTexts = (note: NoteText): string[] => note.checklistItems.map((item) => item.text);
  return (
    first.title === second.title &&
    isEqual(first.body, second.body) &&
    isEqual(getItemTexts(first), getItemTexts(second))
  );
}

function getContent({ body, isChecklist, checklistItems, conversionId }: NoteText): NoteContent {
  return { body, isChecklist, checklistItems, conversionId };
}

/** The same conversion on two devices differs only in its random ids. */
function omitIds({ body, checklistItems }: NoteContent): unknown {
  return { body, items: checklistItems.map(({ text, done }) => ({ text, done })) };
}

function mergeContent(
  base: NoteContent,
  preferred: NoteContent,
  other: NoteContent,
): MergeOutcome<NoteContent> {
  // After a conversion the content merges as one field. Otherwise one side's text could end up in
  // a body or an item list that the note no longer shows.
  if (preferred.conversionId !== base.conversionId || other.conversionId !== base.conversionId) {
    return {
      merged: mergeValue(base, preferred, other),
      hasConflict:
        isConflict(base, preferred, other) && !isEqual(omitIds(preferred), omitIds(other)),
    };
  }
  const items = mergeChecklistItems(
    base.checklistItems,
    preferred.checklistItems,
    other.checklistItems,
  );
  return {
    merged: {
      body: mergeValue(base.body, preferred.body, other.body),
      isChecklist: mergeValue(base.isChecklist, preferred.isChecklist, other.isChecklist),
      checklistItems: items.merged,
      conversionId: base.conversionId,
    },
    hasConflict: items.hasConflict || isConflict(base.body, preferred.body, other.body),
  };
}

function mergeChecklistItems(
  base: ChecklistItem[],
  preferred: ChecklistItem[],
  other: ChecklistItem[],
): MergeOutcome<ChecklistItem[]> {
  const merged = mergeCollections(base, preferred, other, {
    getKey: (item) => item.id,
    overridesRemoval: (baseItem, editedItem) => baseItem.text !== editedItem.text,
  }).sort((first, second) => first.order - second.order);

  const baseTexts = new Map(base.map((item) => [item.id, item.text]));
  const otherTexts = new Map(other.map((item) => [item.id, item.text]));
  const hasConflict = preferred.some(
    ({ id, text }) => otherTexts.has(id) && isConflict(baseTexts.get(id), text, otherTexts.get(id)),
  );
  return { merged, hasConflict };
}
