import { deriveId } from '../deriveId';
import { getContentText } from '../note/note';
import type { NoteSnapshot, NoteText, Reminder } from '../note/noteSnapshot';
import { getNextOccurrence, type ReminderSchedule } from '../reminder/occurrences';
import { createUserReminder } from '../reminder/reminderEdits';
import { detectPhrasesInText, type TimePhrase } from './detectPhrases';
import type { PhraseChange } from './phraseChanges';
import type { DetectionOptions } from './timeExpression';

export interface ReconciliationOptions extends DetectionOptions {
  /** The status of a new reminder. */
  status: 'suggested' | 'scheduled';
}

/** Bounds the upcoming reminders that a pasted timetable or log can add to one note. */
const MAX_DETECTED_REMINDER_COUNT = 50;

export function getDetectionText(note: NoteText): string {
  return `${note.title}\n${getContentText(note)}`;
}

/** Returns the reminders of `note`, which holds the edited text, after the edit's `changes`. */
export function reconcileReminders(
  note: NoteSnapshot,
  changes: PhraseChange[],
  options: ReconciliationOptions,
): Reminder[] {
  const noteText = getDetectionText(note);
  let { reminders } = note;

  function updateReminders(targets: Reminder[], fields: Partial<Reminder>): void {
    reminders = reminders.map((reminder) =>
      targets.includes(reminder) ? { ...reminder, ...fields } : reminder,
    );
  }

  function findReminders(phrase: TimePhrase | null): Reminder[] {
    if (!phrase) return [];
    const phraseText = phrase.sourceText.toLowerCase();
    return reminders.filter(({ sourceText }) => sourceText?.toLowerCase() === phraseText);
  }

  /** Finds an accepted reminder whose time words were deleted in one save and retyped in a later one. */
  function findDetachedReminders({ subjectKey }: TimePhrase): Reminder[] {
    return reminders.filter(
      (reminder) =>
        reminder.sourceText !== null &&
        isUpcoming(reminder, options) &&
        !noteText.includes(reminder.sourceText) &&
        detectPhrasesInText(reminder.sourceText, options)[0]?.subjectKey === subjectKey,
    );
  }

  function isAtLimit(): boolean {
    const detectedReminders = reminders.filter(
      (reminder) => reminder.source === 'ai' && isUpcoming(reminder, options),
    );
    return detectedReminders.length >= MAX_DETECTED_REMINDER_COUNT;
  }

  function addReminder(sourceText: string, schedule: ReminderSchedule): void {
    if (isAtLimit()) return;
    let id = deriveId(note.id, sourceText);
    // A reminder keeps its id when its text is edited, and one phrase can make several reminders.
    while (reminders.some((reminder) => reminder.id === id)) id = deriveId(id);
    const detectedFields = {
      source: 'ai',
      status: options.status,
      sourceText,
      isUserEdited: false,
    } as const;
    reminders = [...reminders, { ...createUserReminder(id, schedule), ...detectedFields }];
  }

  function resolvePhrase({ sourceText, schedules }: TimePhrase, ownReminders: Reminder[]): void {
    const movableReminders = ownReminders.filter(({ status }) => status !== 'dismissed');
    for (const schedule of schedules) {
      const dismissedReminder = ownReminders.find(
        ({ status, fireAt }) => status === 'dismissed' && fireAt === schedule.fireAt,
      );
      const reminder = dismissedReminder ?? movableReminders.shift();
      if (reminder) updateReminders([reminder], { ...schedule, sourceText, snoozedUntil: null });
      else addReminder(sourceText, schedule);
    }
    removeUnconfirmedReminders(movableReminders);
  }

  function removeUnconfirmedReminders(candidates: Reminder[]): void {
    reminders = reminders.filter(
      (reminder) =>
        !candidates.includes(reminder) || reminder.isUserEdited || reminder.status === 'dismissed',
    );
  }

  for (const { previous, next, needsResolution } of changes) {
    const ownReminders = findReminders(previous);
    const isDuplicate = findReminders(next).some((reminder) => !ownReminders.includes(reminder));
    if (!next || isDuplicate) {
      removeUnconfirmedReminders(ownReminders);
    } else if (!needsResolution) {
      updateReminders(ownReminders, { sourceText: next.sourceText });
    } else if (ownReminders.length > 0) {
      resolvePhrase(next, ownReminders);
    } else if (next.schedules.length > 0 && !isAtLimit()) {
      resolvePhrase(next, findDetachedReminders(next));
    }
  }
  return reminders;
}

/** Adds a suggestion for each of the note's `phrases` that has no reminder yet. */
export function addSuggestions(
  note: NoteSnapshot,
  phrases: TimePhrase[],
  options: DetectionOptions,
): Reminder[] {
  const changes = phrases.map((next) => ({ previous: null, next, needsResolution: true }));
  return reconcileReminders(note, changes, { ...options, status: 'suggested' });
}

function isUpcoming(reminder: Reminder, { now }: DetectionOptions): boolean {
  return reminder.status !== 'dismissed' && getNextOccurrence(reminder, now) !== null;
}
