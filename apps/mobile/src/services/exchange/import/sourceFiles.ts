import { MAX_IMPORT_FILE_BYTES } from '../../../domain/exchange/importLimits';
import { runParser, SourceFileError } from '../../../domain/exchange/skipReasons';
import { isSystemFile, isZipFile } from '../../../domain/exchange/sourceFormats';
import type { Timestamp } from '../../../domain/note/noteSnapshot';
import type { TaskContext } from '../../../domain/utils/taskContext';
import type { PickedFile } from '../../../platform/documentPicker';
import { type FileStore, TEMPORARY_DIRECTORY } from '../../../platform/fileStore';
import { getFileRange, readChunks } from '../../fileChunks';
import { listZipEntries, openZipArchive, readZipEntry } from './zipReader';

export const IMPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/import`;
const CHUNK_BYTES = 64 * 1024;

/** A chosen file, or an entry of a chosen ZIP. `path` only names it, and is never written to. */
export interface SourceFile {
  path: string;
  sizeBytes: number;
  modifiedAt: Timestamp | null;
  readChunks(task: TaskContext): AsyncIterable<Uint8Array>;
}

/** Copies `pickedFile` to `copyPath`, and returns it or, for a ZIP, its entries. */
export async function openPickedFile(
  fileStore: FileStore,
  pickedFile: PickedFile,
  copyPath: string,
): Promise<SourceFile[]> {
  if ((pickedFile.sizeBytes ?? 0) > MAX_IMPORT_FILE_BYTES)
    throw new SourceFileError('fileTooLarge');
  await fileStore.copyFromUri(pickedFile.uri, copyPath);
  const range = await getFileRange(fileStore, copyPath);
  if (range.length > MAX_IMPORT_FILE_BYTES) throw new SourceFileError('fileTooLarge');

  if (!isZipFile(pickedFile.fileName)) {
    return [
      {
        path: pickedFile.fileName,
        sizeBytes: range.length,
        modifiedAt: null,
        readChunks: (task) => readChunks(fileStore, range, CHUNK_BYTES, task),
      },
    ];
  }
  const archive = openZipArchive(fileStore, range);
  return (await listZipEntries(archive))
    .filter(({ path }) => !isSystemFile(path))
    .map((entry) => ({
      ...entry,
      readChunks: (task) => readZipEntry(archive, entry, task),
    }));
}

/** Yields the text of `file` without its byte-order mark. */
export async function* readTextChunks(file: SourceFile, task: TaskContext): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of file.readChunks(task)) {
    const text = runParser('notUtf8', () => decoder.decode(chunk, { stream: true }));
    // UTF-16 without a byte-order mark is valid UTF-8 in which every other character is NUL.
    if (/\0.\0.\0/.test(text)) throw new SourceFileError('notUtf8');
    yield text;
  }
  yield runParser('notUtf8', () => decoder.decode());
}
