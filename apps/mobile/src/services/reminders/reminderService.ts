import { selectNotesWithReminders } from '../../database/reminders/calendarQueries';
import type { Unsubscribe } from '../../domain/eventEmitter';
import {
  expandOccurrences,
  type ReminderOccurrence,
  type TimeRange,
} from '../../domain/reminder/occurrences';
import type { CoreServices } from '../coreServices';

export interface ReminderService {
  /** Returns the earliest `limit` occurrences in time order, with repeats expanded. */
  listOccurrences(range: TimeRange, limit?: number): Promise<ReminderOccurrence[]>;
  start(): Unsubscribe;
  runBackgroundTask(): Promise<void>;
}

export function createReminderService({ database }: CoreServices): ReminderService {
  return {
    async listOccurrences(range, limit) {
      const notes = await database.read((connection) =>
        selectNotesWithReminders(connection, range),
      );
      return expandOccurrences(notes, range, limit);
    },
    start: () => () => undefined,
    runBackgroundTask: async () => undefined,
  };
}
