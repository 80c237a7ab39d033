import type { Database } from '../../database/database';
import {
  selectDaysWithNotes,
  selectNotesCreatedIn,
  selectNotesWithReminders,
} from '../../database/reminders/calendarQueries';
import { getDayRange, getMonthRange, listMonthDays } from '../../domain/calendar/monthGrid';
import type { NotePreview } from '../../domain/note/notePreview';
import type { Timestamp } from '../../domain/note/noteSnapshot';
import {
  compareTimes,
  expandOccurrences,
  getOccurrenceTimes,
  type ReminderOccurrence,
  type TimeRange,
} from '../../domain/reminder/occurrences';

/** The start times of the days that get each kind of dot. */
export interface MonthMarkers {
  noteDays: Set<Timestamp>;
  reminderDays: Set<Timestamp>;
}

/** A reminder's occurrence, or the creation of a note. */
export type CalendarItem =
  ReminderOccurrence | { time: Timestamp; note: NotePreview; reminder: null };

/** Every query includes archived notes and leaves out trashed ones. */
export interface ReminderQueries {
  /** Returns the earliest `limit` occurrences in time order, with repeats expanded. */
  listOccurrences(range: TimeRange, limit?: number): Promise<ReminderOccurrence[]>;
  getMonthMarkers(timeInMonth: Timestamp): Promise<MonthMarkers>;
  /** Returns all of the day's occurrences and its first `noteLimit` notes, in time order. */
  listDayItems(timeInDay: Timestamp, noteLimit: number): Promise<CalendarItem[]>;
}

export function createReminderQueries(database: Database): ReminderQueries {
  function loadNotesWithReminders(range: TimeRange): Promise<NotePreview[]> {
    return database.read((connection) => selectNotesWithReminders(connection, range));
  }

  async function listOccurrences(range: TimeRange, limit?: number): Promise<ReminderOccurrence[]> {
    return expandOccurrences(await loadNotesWithReminders(range), range, limit);
  }

  return {
    listOccurrences,
    async getMonthMarkers(timeInMonth) {
      const days = listMonthDays(timeInMonth).map(getDayRange);
      const noteDays = await database.read((connection) => selectDaysWithNotes(connection, days));
      const notes = await loadNotesWithReminders(getMonthRange(timeInMonth));
      const reminders = notes.flatMap((note) => note.reminders);
      const reminderDays = days.filter((day) =>
        reminders.some((reminder) => getOccurrenceTimes(reminder, day).length > 0),
      );
      return {
        noteDays: new Set(noteDays),
        reminderDays: new Set(reminderDays.map(({ start }) => start)),
      };
    },
    async listDayItems(timeInDay, noteLimit) {
      const range = getDayRange(timeInDay);
      const notes = await database.read((connection) =>
        selectNotesCreatedIn(connection, range, noteLimit),
      );
      const noteItems = notes.map((note) => ({ time: note.createdAt, note, reminder: null }));
      return [...noteItems, ...(await listOccurrences(range))].sort(compareTimes);
    },
  };
}
