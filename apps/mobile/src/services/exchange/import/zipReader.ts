// fflate reads a ZIP either from memory or front to back. Reading the central directory here lets
// an import check the limits first, and then read single entries of a large archive in any order.
import { Inflate, inflateSync, ZipPassThrough } from 'fflate';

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
import { createDataView } from '../../../domain/utils/bytes';
import type { TaskContext } from '../../../domain/utils/taskContext';
import type { FileStore } from '../../../platform/fileStore';
import type { FileRange } from '../../fileChunks';

/** Deflate expands by a factor of up to 1,032, so this bounds one output chunk to about 32 MB. */
const COMPRESSED_CHUNK_BYTES = 32 * 1024;
/** One read of the file serves many small neighbouring entries. */
const READ_BUFFER_BYTES = 128 * 1024;
const MAX_DIRECTORY_BYTES = MAX_ZIP_ENTRY_COUNT * 512;
const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;

interface ZipArchive {
  sizeBytes: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

type Decompressor = (chunk: Uint8Array, isFinal: boolean) => Uint8Array[];

export function openZipArchive(
  fileStore: FileStore,
  { path, length: sizeBytes }: FileRange,
): ZipArchive {
  let buffer: Uint8Array = new Uint8Array();
  let bufferOffset = 0;
  return {
    sizeBytes,
    async readBytes(offset, length) {
      if (offset + length > sizeBytes) throw new SourceFileError('damagedZip');
      if (offset < bufferOffset || offset + length > bufferOffset + buffer.length) {
        buffer = await fileStore.readBytes(path, offset, Math.max(length, READ_BUFFER_BYTES));
        bufferOffset = offset;
      }
      return buffer.subarray(offset - bufferOffset, offset - bufferOffset + length);
    },
  };
}

export async function listZipEntries({ sizeBytes, readBytes }: ZipArchive): Promise<ZipEntry[]> {
  const tailOffset = Math.max(0, sizeBytes - END_RECORD_SEARCH_BYTES);
  const tail = createDataView(await readBytes(tailOffset, sizeBytes - tailOffset));
  const { entryCount, offset, length } = runParser('damagedZip', () =>
    parseEndRecord(tail, tailOffset),
  );
  if (entryCount > MAX_ZIP_ENTRY_COUNT || length > MAX_DIRECTORY_BYTES)
    throw new SourceFileError('tooManyEntries');

  const directory = createDataView(await readBytes(offset, length));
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
  { readBytes }: ZipArchive,
  entry: ZipEntry,
  task: TaskContext,
): AsyncGenerator<Uint8Array> {
  const { headerOffset, compressedBytes, sizeBytes } = entry;
  const decompressChunk = createDecompressor(entry);
  const header = createDataView(await readBytes(headerOffset, LOCAL_HEADER_BYTES));
  const dataOffset = headerOffset + runParser('damagedZip', () => parseDataOffset(header));
  // fflate exposes its CRC-32 only through the streams that write a ZIP.
  const checksum = new ZipPassThrough(entry.path);
  checksum.ondata = () => undefined;

  for (let position = 0; position < compressedBytes;) {
    const input = await readBytes(
      dataOffset + position,
      Math.min(COMPRESSED_CHUNK_BYTES, compressedBytes - position),
    );
    position += input.length;
    const isFinal = position === compressedBytes;
    for (const chunk of runParser('damagedZip', () => decompressChunk(input, isFinal))) {
      checksum.push(chunk);
      if (checksum.size > sizeBytes) throw new SourceFileError('damagedZip');
      yield chunk;
    }
    await task.reportProgress(position / compressedBytes);
  }
  checksum.push(new Uint8Array(), true);
  if (checksum.size !== sizeBytes || checksum.crc >>> 0 !== entry.crc)
    throw new SourceFileError('damagedZip');
}

function createDecompressor({
  isEncrypted,
  method,
  compressedBytes,
  sizeBytes,
}: ZipEntry): Decompressor {
  if (isEncrypted) throw new SourceFileError('encryptedZip');
  if (method === STORE_METHOD) return (chunk) => [chunk];
  if (method !== DEFLATE_METHOD) throw new SourceFileError('unsupportedCompression');
  // For a small entry, allocating a stream's buffers takes longer than inflating.
  if (Math.max(compressedBytes, sizeBytes) <= COMPRESSED_CHUNK_BYTES) {
    return (chunk) => [inflateSync(chunk, { out: new Uint8Array(sizeBytes) })];
  }

  const outputChunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => outputChunks.push(chunk));
  return (chunk, isFinal) => {
    inflater.push(chunk, isFinal);
    return outputChunks.splice(0);
  };
}
