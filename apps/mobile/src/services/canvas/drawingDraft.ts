import { applyJournal, serializeJournalEntry } from '../../domain/canvas/draftJournal';
import { deriveId } from '../../domain/deriveId';
import type { Unsubscribe } from '../../domain/utils/eventEmitter';
import { createTaskQueue } from '../../domain/utils/taskQueue';
import type { CoreServices } from '../coreServices';
import { readTextFile } from '../fileChunks';
import type { DrawingSession } from './drawingSession';

export interface DrawingTarget {
  noteId: string;
  /** Null for a new drawing. */
  replacedAttachmentId: string | null;
}

/** A journal file of a drawing's unsaved edits, so that they survive the end of the process. */
export interface DrawingDraft {
  /** Applies an existing journal as one edit that can be undone, then appends each further edit. */
  start(): Unsubscribe;
  /** Call it once the drawing is saved or discarded. */
  deleteDraft(): void;
}

const DRAFT_DIRECTORY = 'drawing-drafts';

export function createDrawingDraft(
  { notes, toasts, adapters: { fileStore, reportError } }: CoreServices,
  { noteId, replacedAttachmentId }: DrawingTarget,
  session: DrawingSession,
): DrawingDraft {
  const path = `${getDraftPathPrefix(noteId)}${replacedAttachmentId ?? 'new'}.jsonl`;
  const { store, initialShapes } = session;
  const enqueueTask = createTaskQueue();
  let writtenShapes = initialShapes;

  async function recoverEdits(): Promise<void> {
    const journal = await readTextFile(fileStore, path);
    if (journal === '') return;
    const initialStrokes = initialShapes.map((shape) => shape.stroke);
    session.replaceStrokes(applyJournal(initialStrokes, journal));
    writtenShapes = store.getState().shapes;
    toasts.showToast({ message: 'Your unsaved strokes were recovered', tone: 'info' });
  }

  async function writeEdits(): Promise<void> {
    const { shapes } = store.getState();
    if (shapes === writtenShapes) return;
    // A new note has no row yet, and the draft could not be reached without one.
    if (writtenShapes === initialShapes) await notes.editNote(noteId, (note) => note);
    if (shapes === initialShapes) {
      await fileStore.deleteFile(path);
    } else {
      const entry = serializeJournalEntry(writtenShapes, shapes);
      await fileStore.appendBytes(path, new TextEncoder().encode(entry));
    }
    writtenShapes = shapes;
  }

  return {
    start() {
      enqueueTask(recoverEdits).catch(reportError);
      return store.subscribe((state, previousState) => {
        if (state.shapes !== previousState.shapes) enqueueTask(writeEdits).catch(reportError);
      });
    },
    deleteDraft() {
      enqueueTask(() => fileStore.deleteFile(path)).catch(reportError);
    },
  };
}

/** Deletes the drafts of each note that is deleted forever. */
export function startDraftCleanup({ notes, adapters }: CoreServices): Unsubscribe {
  async function deleteDrafts(noteIds: string[]): Promise<void> {
    for (const path of await adapters.fileStore.listFiles(DRAFT_DIRECTORY)) {
      if (noteIds.some((noteId) => path.startsWith(getDraftPathPrefix(noteId)))) {
        await adapters.fileStore.deleteFile(path);
      }
    }
  }

  return notes.subscribe((changes) => {
    const deletedIds = changes.filter(({ next }) => next === null).map(({ noteId }) => noteId);
    if (deletedIds.length > 0) deleteDrafts(deletedIds).catch(adapters.reportError);
  });
}

/** `noteId` can come from a link, so the path holds an id derived from it. */
function getDraftPathPrefix(noteId: string): string {
  return `${DRAFT_DIRECTORY}/${deriveId(noteId, 'drawingDraft')}-`;
}
