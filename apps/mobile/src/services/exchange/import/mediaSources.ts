import type {
  AttachmentLocation,
  ParsedAttachment,
  ParsedNote,
} from '../../../domain/exchange/parsedNote';
import { getAttachmentName } from '../../../domain/exchange/skipReasons';
import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT } from '../../../domain/note/noteLimits';
import type { TaskContext } from '../../../domain/utils/taskContext';
import type { FileStore } from '../../../platform/fileStore';
import { createBufferedWriter } from '../../fileChunks';
import { type ImportReport, recordSkip } from './importReport';
import { IMPORT_DIRECTORY, type SourceFile } from './sourceFiles';

const PARTIAL_FILE_PATH = `${IMPORT_DIRECTORY}/partial`;

/** The content of an attachment. */
export interface MediaSource {
  sizeBytes: number;
  /** Creates the file at `path` in one step, so an interrupted import leaves no partial media file. */
  saveFile(path: string, task: TaskContext): Promise<void>;
}

export interface ResolvedAttachment extends ParsedAttachment {
  source: MediaSource;
  strokesSource: MediaSource | null;
}

export interface ResolvedNote extends ParsedNote {
  /** Identifies the note in the report. */
  name: string;
  /** The time of the note's file, for a note without dates of its own. */
  fileModifiedAt: SourceFile['modifiedAt'];
  attachments: ResolvedAttachment[];
}

export function createMediaSource(
  fileStore: FileStore,
  sizeBytes: number,
  readChunks: (task: TaskContext) => AsyncIterable<Uint8Array> | Uint8Array[],
): MediaSource {
  return {
    sizeBytes,
    async saveFile(path, task) {
      await fileStore.deleteFile(PARTIAL_FILE_PATH);
      const writer = createBufferedWriter(fileStore, PARTIAL_FILE_PATH);
      for await (const chunk of readChunks(task)) {
        writer.write(chunk);
        await writer.flushIfFull();
      }
      await writer.flush();
      await fileStore.moveFile(PARTIAL_FILE_PATH, path);
    },
  };
}

/** Keeps the attachments that exist and are within the limits, and reports the others. */
export function resolveAttachments(
  note: ParsedNote,
  file: SourceFile,
  findSource: (location: AttachmentLocation) => MediaSource | null,
  report: ImportReport,
): ResolvedNote {
  const name = note.title || file.path;
  const attachments: ResolvedAttachment[] = [];
  for (const attachment of note.attachments) {
    const { fields, location, strokesLocation } = attachment;
    const source = findSource(location);
    const attachmentName = getAttachmentName(fields, name);
    if (!source) recordSkip(report, attachmentName, 'missingAttachment');
    else if (source.sizeBytes > MAX_ATTACHMENT_BYTES)
      recordSkip(report, attachmentName, 'attachmentTooLarge');
    else if (attachments.length === MAX_ATTACHMENT_COUNT)
      recordSkip(report, attachmentName, 'tooManyAttachments');
    else {
      const strokesSource = strokesLocation ? findSource(strokesLocation) : null;
      attachments.push({
        location,
        fields: { ...fields, sizeBytes: source.sizeBytes },
        source,
        strokesSource,
      });
    }
  }
  return { ...note, name, fileModifiedAt: file.modifiedAt, attachments };
}
