import { parseDrawing } from '../../domain/canvas/drawingFormat';
import type { Stroke } from '../../domain/canvas/stroke';
import { getStrokesPath } from '../../domain/note/mediaPaths';
import { UserFacingError } from '../../domain/userFacingError';
import type { CoreServices } from '../coreServices';
import { readTextFile } from '../fileChunks';
import type { MediaService } from '../media/mediaService';

/** Downloads the strokes of a drawing from another device first. */
export async function loadDrawing(
  { notes, media, adapters: { fileStore } }: CoreServices & { media: MediaService },
  noteId: string,
  attachmentId: string,
): Promise<Stroke[]> {
  const note = await notes.getNote(noteId);
  const attachment = note?.attachments.find(({ id }) => id === attachmentId);
  if (!attachment?.strokesMediaId) throw new UserFacingError('It is no longer in this note.');
  await media.ensureDownloaded(attachment);
  return parseDrawing(await readTextFile(fileStore, getStrokesPath(attachment.strokesMediaId)));
}
