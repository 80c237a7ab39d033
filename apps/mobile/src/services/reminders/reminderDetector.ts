import type { Unsubscribe } from '../../domain/eventEmitter';
import type { NoteChange } from '../../domain/note/noteChange';
import type { Reminder } from '../../domain/note/noteSnapshot';
import { getConfirmationMessage } from '../../domain/reminder/reminderDisplay';
import { markDismissed } from '../../domain/reminder/reminderEdits';
import {
  detectPhrases,
  hasTimeHint,
  type TimePhrase,
} from '../../domain/reminderDetection/detectPhrases';
import { findPhraseChanges } from '../../domain/reminderDetection/phraseChanges';
import {
  addSuggestions,
  getDetectionText,
  reconcileReminders,
} from '../../domain/reminderDetection/reconcileReminders';
import { findChangedSentences } from '../../domain/reminderDetection/sentences';
import type { DetectionOptions } from '../../domain/reminderDetection/timeExpression';
import type { CoreServices } from '../coreServices';

/** A scan yields to the user interface after this many sentences. */
const SCAN_BATCH_SIZE = 50;

export interface ReminderDetector {
  /** Reads the whole note as if it were typed now, and stores new phrases as suggestions. */
  scanNote(noteId: string): Promise<void>;
  start(): Unsubscribe;
}

export function createReminderDetector({
  notes,
  settings,
  toasts,
  adapters,
}: CoreServices): ReminderDetector {
  const { clock, deviceInfo, reportError } = adapters;

  function getDetectionOptions(): DetectionOptions {
    return { now: clock.now(), languageTag: deviceInfo.getLocaleSettings().languageTag };
  }

  async function detectInEdit({ noteId, previous, next, origin }: NoteChange): Promise<void> {
    const isLocalEdit = origin === 'editor' || (origin === 'user' && previous !== null);
    if (!next || !isLocalEdit) return;
    const options = getDetectionOptions();
    const changes = findPhraseChanges(
      previous ? getDetectionText(previous) : '',
      getDetectionText(next),
      options,
    ).map((change) =>
      // Restored or inserted text was written at another time, so it adds no reminder.
      origin === 'user' && change.needsResolution ? { ...change, next: null } : change,
    );
    if (changes.length === 0) return;
    const status =
      settings.store.getState().reminderMode === 'automatic' ? 'scheduled' : 'suggested';
    const [change] = await notes.runTransaction(async (transaction) => {
      const note = (await transaction.getNotes([noteId])).get(noteId);
      if (!note) return [];
      const reminders = reconcileReminders(note, changes, { ...options, status });
      return transaction.putNotes([{ ...note, reminders }], 'automation');
    });
    if (change?.previous && change.next)
      announceReminders(noteId, change.previous.reminders, change.next.reminders);
  }

  async function scanNote(noteId: string): Promise<void> {
    const note = await notes.getNote(noteId);
    if (!note) return;
    const options = getDetectionOptions();
    const sentences = findChangedSentences(getDetectionText(note), '').filter(hasTimeHint);
    const phrases: TimePhrase[] = [];
    for (const [index, sentence] of sentences.entries()) {
      phrases.push(...detectPhrases(sentence, options));
      if ((index + 1) % SCAN_BATCH_SIZE === 0)
        await new Promise((resolve) => setTimeout(resolve, 0));
    }
    await notes.updateNotes([noteId], 'automation', (storedNote) => ({
      ...storedNote,
      reminders: addSuggestions(storedNote, phrases, options),
    }));
  }

  /** Undo dismisses a new reminder, and returns an accepted one to its previous time. */
  function announceReminders(
    noteId: string,
    previousReminders: Reminder[],
    nextReminders: Reminder[],
  ): void {
    const previousById = new Map(previousReminders.map((reminder) => [reminder.id, reminder]));
    const announcedReminders = nextReminders.filter(
      ({ id, status, fireAt }) => status === 'scheduled' && previousById.get(id)?.fireAt !== fireAt,
    );
    const [firstReminder] = announcedReminders;
    if (!firstReminder) return;

    function revertReminder(reminder: Reminder): Reminder {
      if (!announcedReminders.some(({ id }) => id === reminder.id)) return reminder;
      const previous = previousById.get(reminder.id);
      return previous?.isUserEdited
        ? { ...previous, sourceText: reminder.sourceText }
        : markDismissed(reminder);
    }

    toasts.showUndo(
      announcedReminders.length === 1
        ? getConfirmationMessage(firstReminder, clock.now(), deviceInfo.getLocaleSettings())
        : `${announcedReminders.length} reminders set`,
      () =>
        notes.updateNotes([noteId], 'user', (note) => ({
          ...note,
          reminders: note.reminders.map(revertReminder),
        })),
    );
  }

  return {
    scanNote,
    start: () =>
      notes.subscribe((changes) => {
        for (const change of changes) detectInEdit(change).catch(reportError);
      }),
  };
}
