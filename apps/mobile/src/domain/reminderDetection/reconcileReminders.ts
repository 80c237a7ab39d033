import { getContentText } from '../note/note';
import type { NoteSnapshot, NoteText, Reminder } from '../note/noteSnapshot';
import { isUpcoming } from '../reminder/occurrences';
import {
  applySchedules,
  findPhraseReminders,
  isAtDetectionLimit,
  type NewReminderOptions,
  removeUnconfirmedReminders,
  updateReminders,
} from './detectedReminders';
import { detectPhrasesInText, type TimePhrase } from './detectPhrases';
import { createEqualPhraseFinder } from './equalPhrases';
import type { PhraseChange } from './phraseChanges';
import type { DetectionOptions } from './timeExpression';

export interface ReconciliationOptions extends DetectionOptions {
  /** The status of a new reminder. */
  status: NewReminderOptions['status'];
}

export interface TextEdit {
  /** The result of the edit. The stored note can already hold a later one. */
  text: string;
  changes: PhraseChange[];
}

interface ReconciliationContext extends TextEdit, ReconciliationOptions, NewReminderOptions {
  findEqualPhrases(phrase: TimePhrase): TimePhrase[];
}

export function getDetectionText(note: NoteText): string {
  return `${note.title}\n${getContentText(note)}`;
}

/** Returns the reminders that `note` has after `edit`. */
export function reconcileReminders(
  note: NoteSnapshot,
  edit: TextEdit,
  options: ReconciliationOptions,
): Reminder[] {
  const findEqualPhrases = createEqualPhraseFinder(edit.text, options);
  const context = { ...edit, ...options, noteId: note.id, findEqualPhrases };
  return edit.changes.reduce(
    (reminders, change) => applyChange(reminders, change, context),
    note.reminders,
  );
}

function applyChange(
  reminders: Reminder[],
  { previous, next, needsResolution }: PhraseChange,
  context: ReconciliationContext,
): Reminder[] {
  const ownReminders = previous ? findPhraseReminders(reminders, previous) : [];
  const hasOtherReminder = (phrase: TimePhrase): boolean =>
    findPhraseReminders(reminders, phrase).some((reminder) => !ownReminders.includes(reminder));
  // One source text is never scheduled twice.
  const phrase = next && !hasOtherReminder(next) ? next : null;
  if (phrase && !needsResolution) {
    return updateReminders(reminders, ownReminders, { sourceText: phrase.sourceText });
  }

  // An upcoming reminder stays while another sentence has its time words.
  const remainingPhrase =
    previous && ownReminders.some((reminder) => isUpcoming(reminder, context.now))
      ? context.findEqualPhrases(previous).find((equalPhrase) => !hasOtherReminder(equalPhrase))
      : undefined;
  if (!remainingPhrase) return resolvePhrase(reminders, ownReminders, phrase, context);
  const { sourceText } = remainingPhrase;
  return resolvePhrase(
    updateReminders(reminders, ownReminders, { sourceText }),
    [],
    phrase,
    context,
  );
}

/** `phrase` is null if the text of `ownReminders` was removed. */
function resolvePhrase(
  reminders: Reminder[],
  ownReminders: Reminder[],
  phrase: TimePhrase | null,
  context: ReconciliationContext,
): Reminder[] {
  const keptReminders = removeUnconfirmedReminders(reminders, ownReminders);
  if (!phrase || phrase.schedules.length === 0) return keptReminders;
  const isConfirmed = ownReminders.some(({ isUserEdited }) => isUserEdited);
  if (
    !isConfirmed &&
    (isAtDetectionLimit(keptReminders, context.now) ||
      hasResolvedTimeWords(keptReminders, phrase, context))
  ) {
    return keptReminders;
  }
  const movableReminders =
    ownReminders.length > 0 ? ownReminders : findDetachedReminders(reminders, phrase, context);
  return applySchedules(reminders, movableReminders, phrase, context);
}

/** Whether another sentence had the time words of `phrase` before the edit, or has their reminder. */
function hasResolvedTimeWords(
  reminders: Reminder[],
  phrase: TimePhrase,
  { findEqualPhrases, changes }: ReconciliationContext,
): boolean {
  const isInPreviousText = ({ sourceText }: TimePhrase): boolean =>
    !changes.some(
      ({ next, needsResolution }) => needsResolution && next?.sourceText === sourceText,
    );
  const hasSameTime = ({ fireAt }: Reminder): boolean =>
    phrase.schedules.some((schedule) => schedule.fireAt === fireAt);
  return findEqualPhrases(phrase).some(
    (other) => isInPreviousText(other) || findPhraseReminders(reminders, other).some(hasSameTime),
  );
}

/** Finds an accepted reminder whose time words were deleted in one save and retyped in a later one. */
function findDetachedReminders(
  reminders: Reminder[],
  { subjectKey }: TimePhrase,
  context: ReconciliationContext,
): Reminder[] {
  return reminders.filter(
    (reminder) =>
      reminder.isUserEdited &&
      reminder.sourceText !== null &&
      isUpcoming(reminder, context.now) &&
      !context.text.includes(reminder.sourceText) &&
      detectPhrasesInText(reminder.sourceText, context)[0]?.subjectKey === subjectKey,
  );
}
