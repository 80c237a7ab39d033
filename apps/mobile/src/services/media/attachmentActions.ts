import {
  ATTACHMENT_COUNT_LIMIT_TEXT,
  ATTACHMENT_SIZE_LIMIT_TEXT,
  buildDatedFileName,
  createAttachment,
  describeSkippedFiles,
  hasMaxAttachments,
  insertAttachment,
  replaceAttachment,
  type SkippedFile,
} from '../../domain/media/attachment';
import { getAttachmentFiles } from '../../domain/media/mediaFile';
import { getAttachmentPath, getStrokesPath } from '../../domain/note/mediaPaths';
import { MAX_ATTACHMENT_BYTES } from '../../domain/note/noteLimits';
import type { Attachment } from '../../domain/note/noteSnapshot';
import { getUserMessage, UserFacingError } from '../../domain/userFacingError';
import type { PickedFile } from '../../platform/documentPicker';
import type { CoreServices } from '../coreServices';
import type { UndoAction } from '../notes/noteActions';

const WRITE_FAILURE_TEXT = 'Check that this device has free space, then try again.';

export interface AttachResult {
  attachments: Attachment[];
  /** Messages that name the files that were left out, and the reason. */
  skippedMessages: string[];
}

export interface DrawingContent {
  pngUri: string;
  strokesJson: string;
  replacedAttachmentId: string | null;
}

export interface AttachmentActions {
  /** Copies `files` into the app's storage. One that fails does not affect the others. */
  attachFiles(noteId: string, files: PickedFile[]): Promise<AttachResult>;
  /** The saved drawing has a new id, so concurrent edits of one drawing keep both results. */
  saveDrawing(noteId: string, drawing: DrawingContent): Promise<Attachment>;
  removeAttachment(noteId: string, attachment: Attachment): Promise<UndoAction>;
}

export function createAttachmentActions({ notes, adapters }: CoreServices): AttachmentActions {
  const { fileStore, clock, generateId, reportError } = adapters;

  /** Returns `attachment` with the size and duration of the copy. */
  async function copyIntoStorage(sourceUri: string, attachment: Attachment): Promise<Attachment> {
    const path = getAttachmentPath(attachment);
    assertSizeWithinLimit(attachment.sizeBytes);
    await fileStore.copyFromUri(sourceUri, path);
    // A picker can report no size, or the size before a conversion.
    const sizeBytes = (await fileStore.getSize(path)) ?? 0;
    assertSizeWithinLimit(sizeBytes);
    const durationMs =
      attachment.kind === 'audio' || attachment.kind === 'video'
        ? await adapters.media.player.readDurationMs(await fileStore.resolveUri(path))
        : null;
    return { ...attachment, sizeBytes, durationMs };
  }

  /** Deletes what a failed save wrote, and returns the reason to show to the user. */
  async function rollBackSave(attachment: Attachment, error: unknown): Promise<string> {
    if (!(error instanceof UserFacingError)) reportError(error);
    for (const { path } of getAttachmentFiles(attachment)) {
      await fileStore.deleteFile(path).catch(reportError);
    }
    return getUserMessage(error, WRITE_FAILURE_TEXT);
  }

  return {
    async attachFiles(noteId, files) {
      const attachments: Attachment[] = [];
      const skippedFiles: SkippedFile[] = [];
      for (const { uri, fileName, mime, sizeBytes } of files) {
        const draft = createAttachment({
          id: generateId(),
          fileName,
          mime,
          sizeBytes: sizeBytes ?? 0,
          createdAt: clock.now(),
        });
        try {
          if (hasMaxAttachments(await notes.getNote(noteId))) {
            throw new UserFacingError(ATTACHMENT_COUNT_LIMIT_TEXT);
          }
          const attachment = await copyIntoStorage(uri, draft);
          await notes.editNote(noteId, (note) => insertAttachment(note, attachment));
          attachments.push(attachment);
        } catch (error) {
          skippedFiles.push({ fileName, reason: await rollBackSave(draft, error) });
        }
      }
      return { attachments, skippedMessages: describeSkippedFiles(skippedFiles) };
    },

    async saveDrawing(noteId, { pngUri, strokesJson, replacedAttachmentId }) {
      const strokesMediaId = generateId();
      const draft = createAttachment({
        id: generateId(),
        kind: 'drawing',
        fileName: buildDatedFileName('Drawing', clock.now(), '.png'),
        sizeBytes: 0,
        strokesMediaId,
        createdAt: clock.now(),
      });
      try {
        const strokeBytes = new TextEncoder().encode(strokesJson);
        await fileStore.writeBytes(getStrokesPath(strokesMediaId), strokeBytes);
        const drawing = await copyIntoStorage(pngUri, draft);
        await notes.editNote(noteId, (note) =>
          replaceAttachment(note, replacedAttachmentId, drawing),
        );
        return drawing;
      } catch (error) {
        throw new UserFacingError(`The drawing wasn’t saved. ${await rollBackSave(draft, error)}`);
      }
    },

    async removeAttachment(noteId, attachment) {
      const previousNote = await notes.getNote(noteId);
      const index = previousNote?.attachments.findIndex(({ id }) => id === attachment.id);
      await notes.updateNotes([noteId], 'user', (note) => ({
        ...note,
        attachments: note.attachments.filter(({ id }) => id !== attachment.id),
      }));
      return () =>
        notes.runTransaction(async (transaction) => {
          // The editor discards a note that the removal left empty.
          const note = (await transaction.getNotes([noteId])).get(noteId) ?? previousNote;
          if (note) await transaction.putNotes([insertAttachment(note, attachment, index)], 'user');
        });
    },
  };
}

function assertSizeWithinLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_ATTACHMENT_BYTES) throw new UserFacingError(ATTACHMENT_SIZE_LIMIT_TEXT);
}
