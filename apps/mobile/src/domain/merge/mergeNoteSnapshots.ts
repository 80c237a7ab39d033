import isEqual from 'fast-deep-equal';

import { deriveId } from '../deriveId';
import { getNoteText, isTextBlank } from '../note/note';
import { CONFLICT_COPY_SUFFIX, createNoteCopy } from '../note/noteCopy';
import { MAX_ATTACHMENT_COUNT } from '../note/noteLimits';
import type { Attachment, NoteSnapshot } from '../note/noteSnapshot';
import { getTagKey } from '../tag/noteTags';
import { mergeNoteText } from './mergeNoteText';
import { mergeCollections, mergeValue } from './threeWayMerge';

export interface NoteMergeResult {
  merged: NoteSnapshot;
  /** Holds the other side's text and the attachments past the limit. Write it with `merged`. */
  conflictCopy: NoteSnapshot | null;
}

type StateFields = Pick<NoteSnapshot, 'state' | 'trashedAt'>;

const KEYED_BY_ID = { getKey: (entity: { id: string }): string => entity.id };

/** Merges two concurrent versions of a note. docs/sync.md lists the rules. */
export function mergeNoteSnapshots(
  base: NoteSnapshot | null,
  preferred: NoteSnapshot,
  other: NoteSnapshot,
): NoteMergeResult {
  const mergeField = <Field extends keyof NoteSnapshot>(field: Field): NoteSnapshot[Field] =>
    mergeValue(base?.[field], preferred[field], other[field]);
  const text = mergeNoteText(base, preferred, other);
  const attachments = mergeCollections(
    base?.attachments,
    preferred.attachments,
    other.attachments,
    KEYED_BY_ID,
  );
  const isEitherPrivate = preferred.isPrivate || other.isPrivate;

  const merged: NoteSnapshot = {
    ...preferred,
    ...text.merged,
    ...mergeState(base, preferred, other),
    colour: mergeField('colour'),
    shape: mergeField('shape'),
    pattern: mergeField('pattern'),
    isPinned: mergeField('isPinned'),
    isPrivate: base ? mergeField('isPrivate') : isEitherPrivate,
    updatedAt: Math.max(preferred.updatedAt, other.updatedAt),
    version: Math.max(preferred.version, other.version),
    tags: mergeCollections(base?.tags, preferred.tags, other.tags, {
      getKey: (tag) => getTagKey(tag.name),
      isSetByUser: (tag) => tag.source === 'user' || tag.isDismissed,
    }),
    reminders: mergeCollections(base?.reminders, preferred.reminders, other.reminders, {
      ...KEYED_BY_ID,
      isSetByUser: (reminder) => reminder.isUserEdited,
    }),
    attachments: attachments.slice(0, MAX_ATTACHMENT_COUNT),
    aiResults: mergeCollections(base?.aiResults, preferred.aiResults, other.aiResults, KEYED_BY_ID),
  };

  const excessAttachments = attachments.slice(MAX_ATTACHMENT_COUNT);
  const needsCopy = (text.hasConflict && !isTextBlank(other)) || excessAttachments.length > 0;
  const conflictCopy = needsCopy
    ? { ...createConflictCopy(other, excessAttachments), isPrivate: isEitherPrivate }
    : null;
  return { merged, conflictCopy };
}

/** Whether the user typed, drew or attached something since `base`. Such an edit beats a removal. */
export function hasContentEdit(base: NoteSnapshot, note: NoteSnapshot): boolean {
  const baseItemTexts = new Map(base.checklistItems.map((item) => [item.id, item.text]));
  const baseAttachmentIds = new Set(base.attachments.map((attachment) => attachment.id));
  return (
    note.title !== base.title ||
    !isEqual(note.body, base.body) ||
    note.checklistItems.some((item) => (baseItemTexts.get(item.id) ?? '') !== item.text) ||
    note.attachments.some((attachment) => !baseAttachmentIds.has(attachment.id))
  );
}

function mergeState(
  base: NoteSnapshot | null,
  preferred: NoteSnapshot,
  other: NoteSnapshot,
): StateFields {
  const getStateFields = ({ state, trashedAt }: NoteSnapshot): StateFields => ({
    state,
    trashedAt,
  });
  const merged = mergeValue(
    base ? getStateFields(base) : undefined,
    getStateFields(preferred),
    getStateFields(other),
  );
  if (merged.state !== 'trashed') return merged;
  // Without a base, the trashed side is `preferred`, and any difference from it is an edit.
  const editedSide = [preferred, other].find(
    (side) => side.state !== 'trashed' && hasContentEdit(base ?? preferred, side),
  );
  return editedSide ? getStateFields(editedSide) : merged;
}

/** The id derives from the content, so two devices that copy the same text make one note. */
function createConflictCopy(source: NoteSnapshot, attachments: Attachment[]): NoteSnapshot {
  const { id, deviceId, version, updatedAt } = source;
  const content = JSON.stringify([getNoteText(source), attachments]);
  const copyId = deriveId(id, deviceId, version, updatedAt, content);
  return { ...createNoteCopy(source, copyId, CONFLICT_COPY_SUFFIX), attachments };
}
