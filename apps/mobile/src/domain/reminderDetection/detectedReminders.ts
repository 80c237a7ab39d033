import { deriveId } from '../deriveId';
import type { Reminder, Timestamp } from '../note/noteSnapshot';
import { isUpcoming, type ReminderSchedule } from '../reminder/occurrences';
import type { TimePhrase } from './detectPhrases';

export interface NewReminderOptions {
  noteId: string;
  now: Timestamp;
  status: 'suggested' | 'scheduled';
}

/** Bounds the upcoming reminders that a pasted timetable or log can add to one note. */
const MAX_DETECTED_REMINDER_COUNT = 50;

export function isAtDetectionLimit(reminders: Reminder[], now: Timestamp): boolean {
  const detectedReminders = reminders.filter(
    (reminder) => reminder.source === 'ai' && isUpcoming(reminder, now),
  );
  return detectedReminders.length >= MAX_DETECTED_REMINDER_COUNT;
}

export function findPhraseReminders(reminders: Reminder[], phrase: TimePhrase): Reminder[] {
  const phraseText = phrase.sourceText.toLowerCase();
  return reminders.filter(({ sourceText }) => sourceText?.toLowerCase() === phraseText);
}

export function updateReminders(
  reminders: Reminder[],
  targets: Reminder[],
  fields: Partial<Reminder>,
): Reminder[] {
  return reminders.map((reminder) =>
    targets.includes(reminder) ? { ...reminder, ...fields } : reminder,
  );
}

/** Keeps the `targets` that the user has accepted, edited or dismissed. */
export function removeUnconfirmedReminders(reminders: Reminder[], targets: Reminder[]): Reminder[] {
  return reminders.filter(
    (reminder) =>
      !targets.includes(reminder) || reminder.isUserEdited || reminder.status === 'dismissed',
  );
}

/** Gives each time of a phrase one reminder: one of `ownReminders` while they last, then a new one. */
export function applySchedules(
  reminders: Reminder[],
  ownReminders: Reminder[],
  { sourceText, schedules }: TimePhrase,
  options: NewReminderOptions,
): Reminder[] {
  const movableReminders = ownReminders.filter(({ status }) => status !== 'dismissed');
  let result = reminders;
  for (const schedule of schedules) {
    const dismissedReminder = ownReminders.find(
      ({ status, fireAt }) => status === 'dismissed' && fireAt === schedule.fireAt,
    );
    const reminder = dismissedReminder ?? movableReminders.shift();
    result = reminder
      ? updateReminders(result, [reminder], { ...schedule, sourceText, snoozedUntil: null })
      : addReminder(result, sourceText, schedule, options);
  }
  return removeUnconfirmedReminders(result, movableReminders);
}

function addReminder(
  reminders: Reminder[],
  sourceText: string,
  schedule: ReminderSchedule,
  { noteId, now, status }: NewReminderOptions,
): Reminder[] {
  if (isAtDetectionLimit(reminders, now)) return reminders;
  let id = deriveId(noteId, sourceText);
  // A reminder keeps its id when its text is edited, and one phrase can make several reminders.
  while (reminders.some((reminder) => reminder.id === id)) id = deriveId(id);
  return [
    ...reminders,
    { id, ...schedule, source: 'ai', status, sourceText, isUserEdited: false, snoozedUntil: null },
  ];
}
