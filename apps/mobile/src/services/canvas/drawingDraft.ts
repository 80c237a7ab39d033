import { serializeDrawing } from '../../domain/canvas/drawingFormat';
import { deriveId } from '../../domain/deriveId';
import { combineSubscriptions, type Unsubscribe } from '../../domain/eventEmitter';
import { createTaskQueue } from '../../domain/taskQueue';
import type { CoreServices } from '../coreServices';
import type { DrawingSession } from './drawingSession';
import { readStrokeFile } from './loadDrawing';

export interface DrawingTarget {
  noteId: string;
  /** Null for a new drawing. */
  replacedAttachmentId: string | null;
}

/**
 * Keeps unsaved strokes in a file while the canvas can close without asking: in the background,
 * where the app can be killed, and behind the cover of a private note.
 */
export function startDraftSaving(
  { notes, privacy, adapters: { fileStore, appLifecycle, reportError } }: CoreServices,
  target: DrawingTarget,
  session: DrawingSession,
): Unsubscribe {
  const path = getDraftPath(target);
  const enqueueTask = createTaskQueue();

  function deleteDraft(): void {
    enqueueTask(() => fileStore.deleteFile(path)).catch(reportError);
  }

  async function writeDraft(): Promise<void> {
    const { shapes } = session.store.getState();
    if (shapes === session.initialShapes) return;
    const json = serializeDrawing(shapes.map((shape) => shape.stroke));
    await fileStore.writeBytes(path, new TextEncoder().encode(json));
    // A new note has no row yet, and the draft could not be reached without one.
    await notes.editNote(target.noteId, (note) => note);
  }

  return combineSubscriptions([
    appLifecycle.subscribe((state) => {
      if (state === 'background') enqueueTask(writeDraft).catch(reportError);
      else if (privacy.store.getState().suspendedAt === null) deleteDraft();
    }),
    privacy.store.subscribe(({ suspendedAt, unlockedNoteIds }) => {
      if (suspendedAt === null && unlockedNoteIds.length > 0) deleteDraft();
    }),
  ]);
}

/** Applies the draft that a killed app left for `target`, as an edit that can be undone. */
export async function recoverDraft(
  { adapters: { fileStore }, toasts }: CoreServices,
  target: DrawingTarget,
  session: DrawingSession,
): Promise<void> {
  const path = getDraftPath(target);
  if ((await fileStore.getSize(path)) === null) return;
  session.replaceStrokes(await readStrokeFile(fileStore, path));
  toasts.showToast({ message: 'Your unsaved strokes were recovered', tone: 'info' });
  await fileStore.deleteFile(path);
}

function getDraftPath({ noteId, replacedAttachmentId }: DrawingTarget): string {
  return `drawing-drafts/${deriveId(noteId, replacedAttachmentId ?? '')}.json`;
}
