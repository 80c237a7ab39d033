import { format } from 'date-fns/format';

import {
  createNotePathAllocator,
  formatNoteFile,
  getExportedAttachmentPath,
  getExportedStrokesPath,
} from '../../../domain/exchange/noteFileFormat';
import { getAttachmentName, type SkippedItem } from '../../../domain/exchange/skipReasons';
import { getAttachmentPath, getStrokesPath } from '../../../domain/note/mediaPaths';
import { buildNotePreview, getPreviewHeading } from '../../../domain/note/notePreview';
import type { Attachment, NoteSnapshot } from '../../../domain/note/noteSnapshot';
import { formatByteCount } from '../../../domain/quantityFormat';
import { getUserMessage, UserFacingError } from '../../../domain/userFacingError';
import { throwIfAborted, waitUnlessAborted } from '../../../domain/utils/abortSignal';
import { createSubtask, type TaskContext } from '../../../domain/utils/taskContext';
import { TEMPORARY_DIRECTORY } from '../../../platform/fileStore';
import { getFileRange, readChunks } from '../../fileChunks';
import type { ExchangeDependencies } from '../exchangeState';
import { createZipWriter } from './zipWriter';

/** Kept until the next app start, because the receiving app reads after the share sheet closes. */
export const EXPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/export`;
const CHUNK_BYTES = 128 * 1024;
/** fflate writes no ZIP64, so an archive over 4 GB would be corrupt. The rest is left for text. */
const MAX_MEDIA_BYTES = 3.5 * 1024 ** 3;

export interface ExportReport {
  path: string;
  noteCount: number;
  attachmentCount: number;
  omittedPrivateCount: number;
  skippedItems: SkippedItem[];
}

/** Writes every note, archived and trashed ones included, into one ZIP. */
export async function writeExportFile(
  { adapters: { fileStore, clock }, notes, media }: ExchangeDependencies,
  includesPrivateNotes: boolean,
  task: TaskContext,
): Promise<ExportReport> {
  const path = `${EXPORT_DIRECTORY}/Inkfold notes ${format(clock.now(), 'yyyy-MM-dd')}.zip`;
  const report: ExportReport = {
    path,
    noteCount: 0,
    attachmentCount: 0,
    omittedPrivateCount: 0,
    skippedItems: [],
  };
  await fileStore.deleteDirectory(EXPORT_DIRECTORY);
  const zip = createZipWriter(fileStore, path);
  const allocateNotePath = createNotePathAllocator();
  const writtenPaths = new Set<string>();
  let mediaBytes = 0;

  /** Downloads the attachment if necessary. Reports one that is unavailable or exceeds the limit. */
  async function prepareAttachment(note: NoteSnapshot, attachment: Attachment): Promise<boolean> {
    try {
      if (mediaBytes + attachment.sizeBytes > MAX_MEDIA_BYTES) {
        throw new UserFacingError(
          `An export can hold up to ${formatByteCount(MAX_MEDIA_BYTES)} of attachments. Share this one from its note.`,
        );
      }
      const download = media.ensureDownloaded(attachment);
      await waitUnlessAborted(download, task.signal);
      throwIfAborted(task.signal);
      await download;
      mediaBytes += attachment.sizeBytes;
      return true;
    } catch (error) {
      throwIfAborted(task.signal);
      report.skippedItems.push({
        name: getAttachmentName(
          note.isPrivate ? { fileName: 'An attachment' } : attachment,
          getPreviewHeading(buildNotePreview(note)),
        ),
        reason: getUserMessage(error, 'The file is not on this device and couldn’t be downloaded.'),
      });
      return false;
    }
  }

  async function addNote(note: NoteSnapshot, noteTask: TaskContext): Promise<void> {
    async function addMediaFile(entryPath: string, mediaPath: string): Promise<void> {
      if (writtenPaths.has(entryPath)) return;
      writtenPaths.add(entryPath);
      const range = await getFileRange(fileStore, mediaPath);
      await zip.addFile(
        entryPath,
        readChunks(fileStore, range, CHUNK_BYTES, noteTask),
        note.updatedAt,
      );
    }

    const attachments: Attachment[] = [];
    for (const attachment of note.attachments) {
      if (!(await prepareAttachment(note, attachment))) continue;
      const { strokesMediaId } = attachment;
      await addMediaFile(getExportedAttachmentPath(attachment), getAttachmentPath(attachment));
      if (strokesMediaId)
        await addMediaFile(getExportedStrokesPath(strokesMediaId), getStrokesPath(strokesMediaId));
      attachments.push(attachment);
    }
    await zip.addText(
      allocateNotePath(note),
      formatNoteFile({ ...note, attachments }),
      note.updatedAt,
    );
    report.noteCount += 1;
    report.attachmentCount += attachments.length;
  }

  const totalCount = await notes.countNotes({});
  for await (const batch of notes.iterateNotes()) {
    for (const note of batch) {
      const progress = Math.min(1, (report.noteCount + report.omittedPrivateCount) / totalCount);
      await task.reportProgress(progress);
      if (note.isPrivate && !includesPrivateNotes) report.omittedPrivateCount += 1;
      else await addNote(note, createSubtask(task, progress, progress));
    }
  }
  await zip.closeArchive();
  return report;
}
