import { concatenateBytes, splitBytes } from '../domain/utils/bytes';
import type { TaskContext } from '../domain/utils/taskContext';
import type { FileStore } from '../platform/fileStore';

export interface FileRange {
  path: string;
  offset: number;
  length: number;
}

export interface BufferedWriter {
  write(bytes: Uint8Array): void;
  /** Appends the buffered bytes to the file if there are enough for an efficient write. */
  flushIfFull(): Promise<void>;
  flush(): Promise<void>;
}

const IO_BUFFER_BYTES = 256 * 1024;

/** Yields `range` in chunks of `chunkBytes`, and reports progress after each. */
export async function* readChunks(
  fileStore: FileStore,
  { path, offset, length }: FileRange,
  chunkBytes: number,
  task: TaskContext,
): AsyncGenerator<Uint8Array> {
  const readLength = Math.ceil(IO_BUFFER_BYTES / chunkBytes) * chunkBytes;
  let position = 0;
  while (position < length) {
    const expectedLength = Math.min(readLength, length - position);
    const bytes = await fileStore.readBytes(path, offset + position, expectedLength);
    if (bytes.length < expectedLength) {
      throw new Error(`File "${path}" ends before offset ${offset + length}`);
    }
    for (const chunk of splitBytes(bytes, chunkBytes)) {
      yield chunk;
      position += chunk.length;
      await task.reportProgress(position / length);
    }
  }
}

export async function getFileRange(fileStore: FileStore, path: string): Promise<FileRange> {
  const length = await fileStore.getSize(path);
  if (length === null) throw new Error(`File "${path}" does not exist`);
  return { path, offset: 0, length };
}

/** Reads a whole UTF-8 file. A missing file reads as empty. */
export async function readTextFile(fileStore: FileStore, path: string): Promise<string> {
  const length = await fileStore.getSize(path);
  return length ? new TextDecoder().decode(await fileStore.readBytes(path, 0, length)) : '';
}

/** Appends to `path`. */
export function createBufferedWriter(fileStore: FileStore, path: string): BufferedWriter {
  const chunks: Uint8Array[] = [];
  let bufferedLength = 0;

  async function flush(): Promise<void> {
    bufferedLength = 0;
    await fileStore.appendBytes(path, concatenateBytes(chunks.splice(0)));
  }

  return {
    write(bytes) {
      chunks.push(bytes);
      bufferedLength += bytes.length;
    },
    async flushIfFull() {
      if (bufferedLength >= IO_BUFFER_BYTES) await flush();
    },
    flush,
  };
}
