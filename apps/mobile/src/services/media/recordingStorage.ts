import {
  deletePendingRecording,
  type PendingRecording,
} from '../../database/media/pendingRecordings';
import {
  buildDatedFileName,
  createAttachment,
  hasMaxAttachments,
  insertAttachment,
} from '../../domain/media/attachment';
import { getFileExtension } from '../../domain/media/fileTypes';
import { buildWaveformPeaks } from '../../domain/media/waveform';
import { getAttachmentPath } from '../../domain/note/mediaPaths';
import { createBlankNote } from '../../domain/note/note';
import type { Attachment } from '../../domain/note/noteSnapshot';
import type { CoreServices } from '../coreServices';

/**
 * Resolves to the id of the note that received the recording, or to null if it held no sound.
 * After a failure the recording stays pending, and can be saved later.
 */
export async function savePendingRecording(
  services: CoreServices,
  recording: PendingRecording,
): Promise<string | null> {
  const { fileStore, reportError } = services.adapters;
  const attachment = await exportCapture(services, recording).catch((error: unknown) => {
    reportError(error);
    return copyCapture(services, recording);
  });
  if (!attachment) {
    await discardPendingRecording(services, recording);
    return null;
  }
  const noteId = await attachRecording(services, recording, attachment);
  await fileStore.deleteFile(recording.capturePath);
  return noteId;
}

async function exportCapture(
  { adapters: { fileStore, media } }: CoreServices,
  recording: PendingRecording,
): Promise<Attachment | null> {
  const { extension, mime } = media.recorder.fileType;
  const attachment = createVoiceMemo(recording, extension);
  const path = getAttachmentPath(attachment);
  const audio = await media.recorder.exportRecording(recording.capturePath, path);
  if (!audio) return null;
  return {
    ...attachment,
    mime,
    sizeBytes: (await fileStore.getSize(path)) ?? 0,
    durationMs: audio.durationMs,
    waveformPeaks: buildWaveformPeaks(audio.loudnessDecibels),
  };
}

/** Keeps every byte of a capture that could not be converted. It has no waveform. */
async function copyCapture(
  { adapters: { fileStore, media } }: CoreServices,
  recording: PendingRecording,
): Promise<Attachment> {
  const attachment = createVoiceMemo(recording, getFileExtension(recording.capturePath));
  const path = getAttachmentPath(attachment);
  await fileStore.copyFromUri(await fileStore.resolveUri(recording.capturePath), path);
  return {
    ...attachment,
    sizeBytes: (await fileStore.getSize(path)) ?? 0,
    durationMs: await media.player.readDurationMs(await fileStore.resolveUri(path)),
  };
}

function createVoiceMemo(
  { attachmentId, startedAt }: PendingRecording,
  extension: string,
): Attachment {
  return createAttachment({
    id: attachmentId,
    kind: 'audio',
    fileName: buildDatedFileName('Voice memo', startedAt, extension),
    sizeBytes: 0,
    createdAt: startedAt,
  });
}

export async function discardPendingRecording(
  { database, adapters }: CoreServices,
  recording: PendingRecording,
): Promise<void> {
  await adapters.fileStore.deleteFile(recording.capturePath);
  await database.write((connection) => deletePendingRecording(connection, recording));
}

/** Uses a new note if the recording's note was trashed or reached the attachment limit meanwhile. */
function attachRecording(
  { notes, adapters }: CoreServices,
  recording: PendingRecording,
  attachment: Attachment,
): Promise<string> {
  return notes.runTransaction(async (transaction) => {
    const storedNote = (await transaction.getNotes([recording.noteId])).get(recording.noteId);
    const isUsable = storedNote && storedNote.state !== 'trashed' && !hasMaxAttachments(storedNote);
    // A new note has no row until its first edit, and its editor may still be open.
    const newNoteId = storedNote ? adapters.generateId() : recording.noteId;
    const note = isUsable
      ? storedNote
      : {
          ...createBlankNote(newNoteId, adapters.clock.now()),
          isPrivate: storedNote?.isPrivate ?? recording.isPrivate,
        };
    await transaction.putNotes([insertAttachment(note, attachment)], 'user');
    await deletePendingRecording(transaction.connection, recording);
    return note.id;
  });
}
