// fflate reads a ZIP either from memory or front to back. Reading the central directory here lets
// an import check the limits first, and then read single entries of a large archive in any order.
import { Inflate, ZipPassThrough } from 'fflate';

import { createDataView } from '../../../domain/bytes';
import { MAX_UNPACKED_BYTES, MAX_ZIP_ENTRY_COUNT } from '../../../domain/exchange/importLimits';
import { runParser, SourceFileError } from '../../../domain/exchange/skipReasons';
import {
  END_RECORD_SEARCH_BYTES,
  LOCAL_HEADER_BYTES,
  parseDataOffset,
  parseDirectory,
  parseEndRecord,
  type ZipEntry,
} from '../../../domain/exchange/zipFormat';
import type { TaskContext } from '../../../domain/taskContext';
import type { FileStore } from '../../../platform/fileStore';
import { type FileRange, readChunks } from '../../fileChunks';

/** Deflate expands by a factor of up to 1,032, so this bounds one output chunk to about 16 MB. */
const COMPRESSED_CHUNK_BYTES = 16 * 1024;
const MAX_DIRECTORY_BYTES = MAX_ZIP_ENTRY_COUNT * 512;
const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;

export async function listZipEntries(
  fileStore: FileStore,
  archive: FileRange,
): Promise<ZipEntry[]> {
  const tailOffset = Math.max(0, archive.length - END_RECORD_SEARCH_BYTES);
  const tail = await readView(fileStore, archive, tailOffset, archive.length - tailOffset);
  const { entryCount, offset, length } = runParser('damagedZip', () =>
    parseEndRecord(tail, tailOffset),
  );
  if (entryCount > MAX_ZIP_ENTRY_COUNT || length > MAX_DIRECTORY_BYTES)
    throw new SourceFileError('tooManyEntries');

  const directory = await readView(fileStore, archive, offset, length);
  const entries = runParser('damagedZip', () => parseDirectory(directory));
  // Some writers let the 16-bit `entryCount` overflow.
  if (entries.length > MAX_ZIP_ENTRY_COUNT) throw new SourceFileError('tooManyEntries');
  if (entries.reduce((sum, entry) => sum + entry.sizeBytes, 0) > MAX_UNPACKED_BYTES) {
    throw new SourceFileError('unpackedTooLarge');
  }
  return entries.filter(({ path }) => !path.endsWith('/'));
}

/** Yields the unpacked bytes. Throws as soon as they exceed the declared size, or on a wrong CRC. */
export async function* readZipEntry(
  fileStore: FileStore,
  archive: FileRange,
  entry: ZipEntry,
  task: TaskContext,
): AsyncGenerator<Uint8Array> {
  const range = await locateEntryData(fileStore, archive, entry);
  const outputChunks: Uint8Array[] = [];
  const inflater =
    entry.method === DEFLATE_METHOD ? new Inflate((chunk) => outputChunks.push(chunk)) : null;
  // fflate exposes its CRC-32 only through the streams that write a ZIP.
  const checksum = new ZipPassThrough(entry.path);
  checksum.ondata = () => undefined;

  let remainingLength = range.length;
  for await (const inputChunk of readChunks(fileStore, range, COMPRESSED_CHUNK_BYTES, task)) {
    remainingLength -= inputChunk.length;
    if (inflater) runParser('damagedZip', () => inflater.push(inputChunk, remainingLength === 0));
    else outputChunks.push(inputChunk);
    for (const chunk of outputChunks.splice(0)) {
      checksum.push(chunk);
      if (checksum.size > entry.sizeBytes) throw new SourceFileError('damagedZip');
      yield chunk;
    }
  }
  checksum.push(new Uint8Array(), true);
  if (checksum.size !== entry.sizeBytes || checksum.crc >>> 0 !== entry.crc)
    throw new SourceFileError('damagedZip');
}

async function locateEntryData(
  fileStore: FileStore,
  archive: FileRange,
  entry: ZipEntry,
): Promise<FileRange> {
  if (entry.isEncrypted) throw new SourceFileError('encryptedZip');
  if (entry.method !== STORE_METHOD && entry.method !== DEFLATE_METHOD)
    throw new SourceFileError('unsupportedCompression');
  const header = await readView(fileStore, archive, entry.headerOffset, LOCAL_HEADER_BYTES);
  const offset = entry.headerOffset + runParser('damagedZip', () => parseDataOffset(header));
  assertWithinArchive(archive, offset + entry.compressedBytes);
  return { path: archive.path, offset, length: entry.compressedBytes };
}

async function readView(
  fileStore: FileStore,
  archive: FileRange,
  offset: number,
  length: number,
): Promise<DataView> {
  assertWithinArchive(archive, offset + length);
  return createDataView(await fileStore.readBytes(archive.path, offset, length));
}

function assertWithinArchive(archive: FileRange, endOffset: number): void {
  if (endOffset > archive.length) throw new SourceFileError('damagedZip');
}
