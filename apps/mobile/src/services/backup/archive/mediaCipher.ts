import type { MediaEntry } from '../../../domain/backup/archiveRecords';
import type { TaskContext } from '../../../domain/utils/taskContext';
import type { Adapters } from '../../../platform/adapters';
import { GCM_OVERHEAD_BYTES } from '../../../platform/backup/cryptoProvider';
import { type FileRange, readChunks } from '../../fileChunks';
import { DeletedMediaError } from '../deletedMedia';

/** Encrypts media files one chunk at a time, so memory use does not depend on their size. */
export interface MediaCipher {
  /** Appends the encrypted file to `outputPath`. Can reject with `DeletedMediaError`. */
  encryptFile(entry: MediaEntry, outputPath: string, task: TaskContext): Promise<void>;
  /** Resolves to false if `source` is not the intact encryption of `entry`. */
  decryptFile(
    entry: MediaEntry,
    source: FileRange,
    outputPath: string,
    task: TaskContext,
  ): Promise<boolean>;
}

const CHUNK_BYTES = 1024 * 1024;

export function getEncryptedSize({ sizeBytes }: MediaEntry): number {
  return sizeBytes + Math.ceil(sizeBytes / CHUNK_BYTES) * GCM_OVERHEAD_BYTES;
}

export async function createMediaCipher(
  { fileStore, backup }: Adapters,
  mediaKey: string,
): Promise<MediaCipher> {
  const cipher = await backup.crypto.createGcmCipher(mediaKey);
  return {
    async encryptFile(entry, outputPath, task) {
      const source = { path: entry.path, offset: 0, length: entry.sizeBytes };
      let chunkIndex = 0;
      try {
        for await (const chunk of readChunks(fileStore, source, CHUNK_BYTES, task)) {
          const encryptedChunk = await cipher.encrypt(chunk, getAdditionalData(entry, chunkIndex));
          await fileStore.appendBytes(outputPath, encryptedChunk);
          chunkIndex += 1;
        }
      } catch (cause) {
        if ((await fileStore.getSize(entry.path)) !== null) throw cause;
        throw new DeletedMediaError(`File "${entry.path}" was deleted`, { cause });
      }
    },
    async decryptFile(entry, source, outputPath, task) {
      if (source.length !== getEncryptedSize(entry)) return false;
      await fileStore.writeBytes(outputPath, new Uint8Array());
      const chunks = readChunks(fileStore, source, CHUNK_BYTES + GCM_OVERHEAD_BYTES, task);
      let chunkIndex = 0;
      for await (const chunk of chunks) {
        const plaintext = await cipher
          .decrypt(chunk, getAdditionalData(entry, chunkIndex))
          .catch(() => null);
        if (!plaintext) return false;
        await fileStore.appendBytes(outputPath, plaintext);
        chunkIndex += 1;
      }
      return true;
    },
  };
}

/** Binds a chunk to its file and position, so chunks cannot be swapped or reordered. */
function getAdditionalData(entry: MediaEntry, chunkIndex: number): Uint8Array {
  return new TextEncoder().encode(`${entry.id}:${chunkIndex}`);
}
