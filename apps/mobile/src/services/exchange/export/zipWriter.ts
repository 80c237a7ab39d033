import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { Timestamp } from '../../../domain/note/noteSnapshot';
import { clampNumber } from '../../../domain/utils/clampNumber';
import type { FileStore } from '../../../platform/fileStore';
import { createBufferedWriter } from '../../fileChunks';

/** fflate rejects times outside the years 1980 to 2099. */
const MIN_ZIP_TIME = Date.UTC(1980, 0, 2);
const MAX_ZIP_TIME = Date.UTC(2099, 0, 1);

export interface ZipWriter {
  addText(path: string, text: string, modifiedAt: Timestamp): Promise<void>;
  /** Stores the bytes as they are, because media files are already compressed. */
  addFile(path: string, chunks: AsyncIterable<Uint8Array>, modifiedAt: Timestamp): Promise<void>;
  closeArchive(): Promise<void>;
}

export function createZipWriter(fileStore: FileStore, archivePath: string): ZipWriter {
  const writer = createBufferedWriter(fileStore, archivePath);
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    writer.write(chunk);
  });

  function addEntry(entry: ZipDeflate | ZipPassThrough, modifiedAt: Timestamp): void {
    entry.mtime = clampNumber(modifiedAt, MIN_ZIP_TIME, MAX_ZIP_TIME);
    zip.add(entry);
  }

  return {
    async addText(path, text, modifiedAt) {
      const entry = new ZipDeflate(path);
      addEntry(entry, modifiedAt);
      entry.push(new TextEncoder().encode(text), true);
      await writer.flushIfFull();
    },
    async addFile(path, chunks, modifiedAt) {
      const entry = new ZipPassThrough(path);
      addEntry(entry, modifiedAt);
      for await (const chunk of chunks) {
        entry.push(chunk);
        await writer.flushIfFull();
      }
      entry.push(new Uint8Array(), true);
    },
    async closeArchive() {
      zip.end();
      await writer.flush();
    },
  };
}
