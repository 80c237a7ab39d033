import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The period in which a note's scheduled reminders fire. A trashed note has no row. */
export const reminderRangesTable = sqliteTable('reminder_ranges', {
  noteId: text('note_id').primaryKey(),
  firstFireAt: integer('first_fire_at').notNull(),
  /** `Number.MAX_SAFE_INTEGER` if a reminder repeats. */
  lastFireAt: integer('last_fire_at').notNull(),
});
