import { formatNoteForModel, getFullText } from '../../domain/ai/noteSources';
import { classifyNote } from '../../domain/autoTag/classifyNote';
import { applyTagSuggestions } from '../../domain/autoTag/tagSuggestions';
import type { NoteChange } from '../../domain/note/noteChange';
import type { NoteSnapshot } from '../../domain/note/noteSnapshot';
import { throwIfAborted } from '../../domain/utils/abortSignal';
import type { Unsubscribe } from '../../domain/utils/eventEmitter';
import { createTaskQueue } from '../../domain/utils/taskQueue';
import type { AiDependencies } from './aiDependencies';
import type { AiEngine } from './aiEngine';
import { reportUnexpectedError } from './aiFailure';

/** Counts from an autosave, so that a short pause in typing starts no work. */
export const AUTO_TAG_DELAY_MS = 1200;
/** A model invents topics for less text, and needs several requests for more. */
const MIN_MODEL_TEXT_LENGTH = 40;
const MAX_MODEL_TEXT_LENGTH = 4000;

/** Stores the tags that `suggestTags` gives or, if it gives none, those of the built-in classifier. */
export async function tagNote(
  { notes, tags }: AiDependencies,
  note: NoteSnapshot,
  suggestTags: AiEngine['suggestTags'],
  signal: AbortSignal,
): Promise<void> {
  const text = getFullText(note);
  if (text === '' && note.title.trim() === '') return;
  const existingNames = (await tags.listTags()).map((tag) => tag.name);
  const modelTags = await suggestTags(note, existingNames, signal);
  throwIfAborted(signal);
  const suggestions =
    modelTags.length > 0 ? modelTags : classifyNote({ title: note.title, text }, existingNames);
  await notes.updateNotes([note.id], 'automation', (storedNote) =>
    applyTagSuggestions(storedNote, suggestions),
  );
}

/** Tags a note after its text was edited on this device. It never uses the cloud engine. */
export function startAutoTagging(
  dependencies: AiDependencies,
  deviceEngine: AiEngine,
): Unsubscribe {
  const { notes, settings, adapters } = dependencies;
  const controllers = new Map<string, AbortController>();
  // One note at a time, so that a user's request to the model waits for at most one.
  const enqueueTagging = createTaskQueue();

  const suggestTags: AiEngine['suggestTags'] = async (note, existingNames, signal) => {
    const { length } = formatNoteForModel(note);
    if (length < MIN_MODEL_TEXT_LENGTH || length > MAX_MODEL_TEXT_LENGTH) return [];
    return deviceEngine.suggestTags(note, existingNames, signal).catch((error: unknown) => {
      if (!signal.aborted) reportUnexpectedError(error, adapters.reportError);
      return [];
    });
  };

  async function runTagging(noteId: string, signal: AbortSignal): Promise<void> {
    try {
      const note = settings.store.getState().isAutoTaggingEnabled
        ? await notes.getNote(noteId)
        : null;
      if (note && note.state !== 'trashed') await tagNote(dependencies, note, suggestTags, signal);
    } catch (error) {
      if (!signal.aborted) reportUnexpectedError(error, adapters.reportError);
    }
    if (!signal.aborted) controllers.delete(noteId);
  }

  function scheduleTagging({ noteId }: NoteChange): void {
    controllers.get(noteId)?.abort();
    const controller = new AbortController();
    controllers.set(noteId, controller);
    const timer = setTimeout(
      () => void enqueueTagging(() => runTagging(noteId, controller.signal)),
      AUTO_TAG_DELAY_MS,
    );
    controller.signal.addEventListener('abort', () => clearTimeout(timer));
  }

  const unsubscribe = notes.subscribe((changes) =>
    changes.filter(isLocalTextChange).forEach(scheduleTagging),
  );
  return () => {
    unsubscribe();
    for (const controller of controllers.values()) controller.abort();
  };
}

function isLocalTextChange({ previous, next, origin }: NoteChange): boolean {
  if (next === null) return false;
  if (origin === 'editor') return true;
  if (origin !== 'user' && origin !== 'automation') return false;
  return previous === null || getFullText(previous) !== getFullText(next);
}
