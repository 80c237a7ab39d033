import isEqual from 'fast-deep-equal';

import type { NoteChange } from '../../domain/note/noteChange';
import type { NoteSnapshot, Reminder, Timestamp } from '../../domain/note/noteSnapshot';
import { getActiveReminders } from '../../domain/reminder/activeReminders';
import type { Connection } from '../database';
import { isOneOf, splitIntoBatches } from '../sqlExpressions';
import { reminderRangesTable } from './reminderSchema';

export async function updateReminderIndex(
  connection: Connection,
  changes: NoteChange[],
): Promise<void> {
  const rangeChanges = changes.filter(
    ({ previous, next }) => !isEqual(buildRangeRow(previous), buildRangeRow(next)),
  );
  if (rangeChanges.length === 0) return;
  const noteIds = rangeChanges.map(({ noteId }) => noteId);
  await connection.delete(reminderRangesTable).where(isOneOf(reminderRangesTable.noteId, noteIds));
  const rows = rangeChanges.flatMap(({ next }) => buildRangeRow(next) ?? []);
  for (const batch of splitIntoBatches(rows)) {
    await connection.insert(reminderRangesTable).values(batch);
  }
}

function buildRangeRow(note: NoteSnapshot | null): typeof reminderRangesTable.$inferInsert | null {
  const reminders = getActiveReminders(note);
  if (!note || reminders.length === 0) return null;
  return {
    noteId: note.id,
    firstFireAt: Math.min(...reminders.map(getFirstFireTime)),
    lastFireAt: Math.max(...reminders.map(getLastFireTime)),
  };
}

function getFirstFireTime({ fireAt, snoozedUntil }: Reminder): Timestamp {
  return Math.min(fireAt, snoozedUntil ?? fireAt);
}

function getLastFireTime({ fireAt, repeat, snoozedUntil }: Reminder): Timestamp {
  return repeat === 'none' ? Math.max(fireAt, snoozedUntil ?? fireAt) : Number.MAX_SAFE_INTEGER;
}
