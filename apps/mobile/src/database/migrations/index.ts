import { CREATE_NOTE_TABLES } from './0001_notes';
import { CREATE_SYNC_TABLES } from './0002_sync';
import { CREATE_MEDIA_TABLES } from './0003_media';
import { CREATE_REMINDER_TABLES } from './0004_reminders';
import { CREATE_HISTORY_TABLES } from './0005_history';

/** Append only: a released script never changes, and its position is its version. */
export const MIGRATIONS: readonly string[] = [
  CREATE_NOTE_TABLES,
  CREATE_SYNC_TABLES,
  CREATE_MEDIA_TABLES,
  CREATE_REMINDER_TABLES,
  CREATE_HISTORY_TABLES,
];
