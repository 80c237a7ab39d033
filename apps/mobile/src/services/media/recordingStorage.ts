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
  const { fileStore, media } = services.adapters;
  const { extension, mime } = media.recorder.fileType;
  const { attachmentId: id, startedAt, capturePath } = recording;
  const fileName = buildDatedFileName('Voice memo', startedAt, extension);
  const path = getAttachmentPath({ id, fileName });

  const audio = await media.recorder.exportRecording(capturePath, path);
  if (!audio) {
    await discardPendingRecording(services, recording);
    return null;
  }
  const attachment = createAttachment({
    id,
    fileName,
    mime,
    sizeBytes: (await fileStore.getSize(path)) ?? 0,
    durationMs: audio.durationMs,
    waveformPeaks: buildWaveformPeaks(audio.loudnessDecibels),
    createdAt: startedAt,
  });
  const noteId = await attachRecording(services, recording, attachment);
  await fileStore.deleteFile(capturePath);
  return noteId;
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
