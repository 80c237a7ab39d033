import { millisecondsInMinute } from 'date-fns/constants';

import { hasSameText } from '../merge/mergeNoteText';
import { getContentText } from '../note/note';
import type { NoteChange } from '../note/noteChange';
import type { NoteSnapshot, NoteText, Timestamp } from '../note/noteSnapshot';

export const HISTORY_RETENTION_DAYS = 30;

/** What replaced the version's text. */
export type VersionReason = 'edit' | 'sync' | 'restore' | 'conversion';

export interface NoteVersionSummary {
  id: number;
  reason: VersionReason;
  replacedAt: Timestamp;
  excerpt: string;
}

export interface NoteVersion extends NoteVersionSummary {
  text: NoteText;
}

/** Returns why the previous text of `change` must be kept, or null if it need not be. */
export function getVersionReason({ previous, next, origin }: NoteChange): VersionReason | null {
  if (!previous || !next) return null;
  if (origin === 'editor') return previous.conversionId === next.conversionId ? null : 'conversion';
  if (origin !== 'sync' && origin !== 'merge' && origin !== 'restore') return null;
  if (hasSameText(previous, next)) return null;
  if (origin === 'restore') return 'restore';
  return origin === 'sync' && isContinuedTyping(previous, next) ? null : 'sync';
}

/** Another device's autosaves arrive every few seconds; those that only insert text replace none. */
function isContinuedTyping(previous: NoteSnapshot, next: NoteSnapshot): boolean {
  return (
    previous.deviceId === next.deviceId &&
    next.updatedAt - previous.updatedAt < millisecondsInMinute &&
    isInsertion(previous.title, next.title) &&
    isInsertion(getContentText(previous), getContentText(next))
  );
}

function isInsertion(previousText: string, nextText: string): boolean {
  let prefixLength = 0;
  while (
    prefixLength < previousText.length &&
    previousText[prefixLength] === nextText[prefixLength]
  )
    prefixLength += 1;
  return (
    nextText.length >= previousText.length && nextText.endsWith(previousText.slice(prefixLength))
  );
}
