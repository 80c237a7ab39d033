import { selectNoteIdsWithUnreadImages } from '../../database/ai/imageQueries';
import { setAttachmentText } from '../../domain/ai/aiResults';
import { isImage } from '../../domain/ai/noteSources';
import { getAttachmentPath } from '../../domain/note/mediaPaths';
import type { NoteChange } from '../../domain/note/noteChange';
import type { Attachment } from '../../domain/note/noteSnapshot';
import { createCoalescedTask } from '../../domain/utils/coalescedTask';
import { combineSubscriptions, type Unsubscribe } from '../../domain/utils/eventEmitter';
import type { AiDependencies } from './aiDependencies';
import { reportUnexpectedError } from './aiFailure';
import { readImageText } from './attachmentFiles';

/** Keeps the scan for earlier images out of the app's start. */
export const BACKLOG_DELAY_MS = 10_000;

/**
 * Stores the text in photos and drawings, which makes it searchable. An image that arrives by sync
 * waits for the next start, because the device that added it is about to send its text.
 */
export function startImageTextIndexing(dependencies: AiDependencies): Unsubscribe {
  const { notes, database, adapters } = dependencies;
  const pendingNoteIds = new Set<string>();
  /** An image that fails is not tried again until the next start. */
  const attemptedImageIds = new Set<string>();

  async function indexImage(noteId: string, image: Attachment): Promise<void> {
    if (attemptedImageIds.has(image.id)) return;
    if ((await adapters.fileStore.getSize(getAttachmentPath(image))) === null) return;
    attemptedImageIds.add(image.id);
    const recognizedText = await readImageText(dependencies, image);
    await notes.updateNotes([noteId], 'automation', (note) =>
      setAttachmentText(note, image.id, { recognizedText }),
    );
    attemptedImageIds.delete(image.id);
  }

  const indexPendingNotes = createCoalescedTask(async () => {
    for (const noteId of pendingNoteIds) {
      pendingNoteIds.delete(noteId);
      const note = await notes.getNote(noteId);
      for (const image of note?.attachments.filter(isUnreadImage) ?? []) {
        await indexImage(noteId, image).catch((error: unknown) =>
          reportUnexpectedError(error, adapters.reportError),
        );
      }
    }
  });

  function scheduleIndexing(noteIds: string[]): void {
    if (noteIds.length === 0 || !adapters.ai.textRecognizer.isAvailable()) return;
    for (const noteId of noteIds) pendingNoteIds.add(noteId);
    indexPendingNotes().catch(adapters.reportError);
  }

  const backlogTimer = setTimeout(() => {
    database.read(selectNoteIdsWithUnreadImages).then(scheduleIndexing, adapters.reportError);
  }, BACKLOG_DELAY_MS);

  return combineSubscriptions([
    notes.subscribe((changes) =>
      scheduleIndexing(changes.filter(hasLocalUnreadImage).map(({ noteId }) => noteId)),
    ),
    () => clearTimeout(backlogTimer),
    () => pendingNoteIds.clear(),
  ]);
}

function hasLocalUnreadImage({ next, origin }: NoteChange): boolean {
  return origin !== 'sync' && next !== null && next.attachments.some(isUnreadImage);
}

function isUnreadImage(attachment: Attachment): boolean {
  return isImage(attachment) && attachment.recognizedText === null;
}
