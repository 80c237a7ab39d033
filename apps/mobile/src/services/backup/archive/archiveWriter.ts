import { selectSnapshotsById } from '../../../database/notes/noteQueries';
import { splitIntoBatches } from '../../../database/sqlExpressions';
import { IV_BYTES } from '../../../domain/backup/archiveHeader';
import type { MediaEntry } from '../../../domain/backup/archiveRecords';
import type { BackupSummary } from '../../../domain/backup/backupConfig';
import { getAttachmentFiles } from '../../../domain/media/mediaFile';
import type { Attachment } from '../../../domain/note/noteSnapshot';
import { waitUnlessAborted } from '../../../domain/utils/abortSignal';
import {
  createSubtask,
  splitTaskBySize,
  type TaskContext,
} from '../../../domain/utils/taskContext';
import { getFileRange } from '../../fileChunks';
import type { BackupDependencies } from '../backupContext';
import type { BackupKeys } from '../backupKeys';
import { WORK_DIRECTORY } from '../operationRunner';
import { createArchiveCipher, getCiphertextLength } from './archiveCipher';
import { createPayloadWriter, type PayloadWriter } from './archivePayload';
import { getEncryptedSize } from './mediaCipher';

interface ArchiveOptions {
  path: string;
  keys: BackupKeys;
  /** True if the caller appends the encrypted media to the file. */
  isMediaEmbedded: boolean;
}

export interface WrittenArchive {
  media: MediaEntry[];
  summary: BackupSummary;
}

const PAYLOAD_PATH = `${WORK_DIRECTORY}/payload`;
/** A batch is parsed synchronously, and its notes can be long. */
const READ_BATCH_SIZE = 20;

/** Writes the encrypted archive of every note, and returns the media files that it refers to. */
export async function writeArchive(
  dependencies: BackupDependencies,
  { path, keys, isMediaEmbedded }: ArchiveOptions,
  task: TaskContext,
): Promise<WrittenArchive> {
  const { fileStore, backup } = dependencies.adapters;
  const writer = createPayloadWriter(fileStore, PAYLOAD_PATH);

  task.setLabel('Collecting notes…');
  const notesTask = createSubtask(task, 0, 0.5);
  const { noteCount, attachments } = await writeNotes(dependencies, writer, notesTask);

  task.setLabel('Collecting files…');
  const media: MediaEntry[] = [];
  let attachmentCount = 0;
  for (const [attachment, subtask] of splitTaskBySize(createSubtask(task, 0.5, 0.6), attachments)) {
    const entries = await collectMediaEntries(dependencies, attachment, subtask);
    media.push(...entries);
    if (entries.length > 0) attachmentCount += 1;
    await subtask.reportProgress(1);
  }
  await writer.writeManifest({ mediaKey: keys.mediaKey, media });

  task.setLabel('Encrypting notes…');
  const payload = await getFileRange(fileStore, PAYLOAD_PATH);
  const mediaLength = media.reduce((sum, entry) => sum + getEncryptedSize(entry), 0);
  const header = {
    salt: keys.salt,
    iterationCount: keys.iterationCount,
    keyCheck: keys.keyCheck,
    iv: backup.crypto.getRandomBytes(IV_BYTES),
    ciphertextLength: getCiphertextLength(payload.length),
    mediaLength: isMediaEmbedded ? mediaLength : 0,
  };
  const cipher = createArchiveCipher(fileStore, { path, header }, keys);
  await cipher.encryptPayload(payload, createSubtask(task, 0.6, 1));

  return {
    media,
    summary: {
      noteCount,
      attachmentCount,
      skippedAttachmentCount: attachments.length - attachmentCount,
      sizeBytes: (await getFileRange(fileStore, path)).length + mediaLength,
    },
  };
}

async function writeNotes(
  { database, notes }: BackupDependencies,
  writer: PayloadWriter,
  task: TaskContext,
): Promise<{ noteCount: number; attachments: Attachment[] }> {
  const noteIds = await notes.listNoteIds({});
  const attachmentsById = new Map<string, Attachment>();
  let noteCount = 0;
  for (const batchIds of splitIntoBatches(noteIds, READ_BATCH_SIZE)) {
    const batch = await database.read((connection) => selectSnapshotsById(connection, batchIds));
    for (const note of batch.values()) {
      noteCount += 1;
      const progress = noteCount / noteIds.length;
      await writer.writeNote(note, createSubtask(task, progress, progress));
      for (const attachment of note.attachments) attachmentsById.set(attachment.id, attachment);
    }
  }
  return { noteCount, attachments: [...attachmentsById.values()] };
}

/** Returns no entry for an attachment of another device that cannot be downloaded now. */
async function collectMediaEntries(
  { adapters, media }: BackupDependencies,
  attachment: Attachment,
  { signal }: TaskContext,
): Promise<MediaEntry[]> {
  async function findLocalEntries(): Promise<MediaEntry[] | null> {
    const entries: MediaEntry[] = [];
    for (const { id, path } of getAttachmentFiles(attachment)) {
      const sizeBytes = await adapters.fileStore.getSize(path);
      if (sizeBytes === null) return null;
      entries.push({ id, path, sizeBytes });
    }
    return entries;
  }

  const entries = await findLocalEntries();
  if (entries) return entries;
  // A failed download is ignored: it must not keep the notes from being backed up.
  await waitUnlessAborted(media.ensureDownloaded(attachment), signal);
  return (await findLocalEntries()) ?? [];
}
