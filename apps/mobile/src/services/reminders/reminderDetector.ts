import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NoteChange } from '../../domain/note/noteChange';
import { detectPhrases, type TimePhrase } from '../../domain/reminderDetection/detectPhrases';
import { findPhraseChanges } from '../../domain/reminderDetection/phraseChanges';
import {
  getDetectionText,
  reconcileReminders,
  type ReconciliationOptions,
  type TextEdit,
} from '../../domain/reminderDetection/reconcileReminders';
import { findChangedSentences } from '../../domain/reminderDetection/sentences';
import type { DetectionOptions } from '../../domain/reminderDetection/timeExpression';
import type { Unsubscribe } from '../../domain/utils/eventEmitter';
import { createTaskQueue } from '../../domain/utils/taskQueue';
import { yieldToEventLoop } from '../../domain/utils/yieldToEventLoop';
import type { CoreServices } from '../coreServices';
import { announceReminders } from './announceReminders';

/** Detection yields to the user interface after it has parsed this many characters. */
const BATCH_TEXT_LENGTH = 2000;

export interface ReminderDetector {
  scanStore: StoreApi<{ pendingScanCount: number }>;
  /** Reads the whole note as if it were typed now, and adds the reminders that it lacks. */
  scanNote(noteId: string): Promise<void>;
  start(): Unsubscribe;
}

export function createReminderDetector(core: CoreServices): ReminderDetector {
  const { notes, settings } = core;
  const { clock, deviceInfo, reportError } = core.adapters;
  const scanStore = createStore(() => ({ pendingScanCount: 0 }));
  // An edit can depend on the reminders of a long paste that is still being parsed.
  const enqueueTask = createTaskQueue();

  function getOptions(): ReconciliationOptions {
    return {
      now: clock.now(),
      languageTag: deviceInfo.getLocaleSettings().languageTag,
      status: settings.store.getState().reminderMode === 'automatic' ? 'scheduled' : 'suggested',
    };
  }

  async function applyEdit(
    noteId: string,
    edit: TextEdit,
    options: ReconciliationOptions,
  ): Promise<void> {
    if (edit.changes.length === 0) return;
    const [noteChange] = await notes.runTransaction(async (transaction) => {
      const note = (await transaction.getNotes([noteId])).get(noteId);
      if (!note) return [];
      const reminders = reconcileReminders(note, edit, options);
      return transaction.putNotes([{ ...note, reminders }], 'automation');
    });
    if (noteChange) announceReminders(core, noteChange);
  }

  async function detectInEdit({ noteId, previous, next, origin }: NoteChange): Promise<void> {
    const previousText = previous ? getDetectionText(previous) : '';
    const nextText = next ? getDetectionText(next) : '';
    if (previousText === nextText) return;
    const options = getOptions();
    const changes = findPhraseChanges(
      await detectChangedPhrases(previousText, nextText, options),
      await detectChangedPhrases(nextText, previousText, options),
    ).map((change) =>
      // Restored or inserted text was written at another time, so it adds no reminder.
      origin === 'user' && change.needsResolution ? { ...change, next: null } : change,
    );
    await applyEdit(noteId, { text: nextText, changes }, options);
  }

  async function detectInNote(noteId: string): Promise<void> {
    const note = await notes.getNote(noteId);
    if (!note) return;
    const options = getOptions();
    const text = getDetectionText(note);
    const changes = findPhraseChanges([], await detectChangedPhrases(text, '', options));
    await applyEdit(noteId, { text, changes }, options);
  }

  function addToScanCount(increment: number): void {
    scanStore.setState((state) => ({ pendingScanCount: state.pendingScanCount + increment }));
  }

  return {
    scanStore,
    scanNote(noteId) {
      addToScanCount(1);
      return enqueueTask(() => detectInNote(noteId)).finally(() => addToScanCount(-1));
    },
    start: () =>
      notes.subscribe((changes) => {
        for (const change of changes.filter(isLocalEdit)) {
          enqueueTask(() => detectInEdit(change)).catch(reportError);
        }
      }),
  };
}

function isLocalEdit({ previous, next, origin }: NoteChange): boolean {
  return next !== null && (origin === 'editor' || (origin === 'user' && previous !== null));
}

/** Parses only the sentences of `text` that `otherText` lacks. */
async function detectChangedPhrases(
  text: string,
  otherText: string,
  options: DetectionOptions,
): Promise<TimePhrase[]> {
  const phrases: TimePhrase[] = [];
  let batchLength = 0;
  for (const sentence of findChangedSentences(text, otherText)) {
    if (batchLength >= BATCH_TEXT_LENGTH) {
      await yieldToEventLoop();
      batchLength = 0;
    }
    phrases.push(...detectPhrases(sentence, options));
    batchLength += sentence.text.length;
  }
  return phrases;
}
