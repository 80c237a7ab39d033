import { AESAlgo, type Cipher, HMAC, SHA256Algo, WordArray } from 'crypto-es';

import {
  type ArchiveHeader,
  decodeHeader,
  encodeHeader,
  getMacOffset,
  HEADER_BYTES,
  MAC_BYTES,
} from '../../../domain/backup/archiveHeader';
import { BackupError } from '../../../domain/backup/backupErrors';
import type { ArchiveKeys } from '../../../domain/backup/keyDerivation';
import { areBytesEqual, convertWordsToBytes } from '../../../domain/utils/bytes';
import { createSubtask, type TaskContext } from '../../../domain/utils/taskContext';
import type { FileStore } from '../../../platform/fileStore';
import { createBufferedWriter, type FileRange, getFileRange, readChunks } from '../../fileChunks';

export interface ArchiveFile {
  path: string;
  header: ArchiveHeader;
}

/** Encrypt-then-MAC for one archive file: AES-256-CBC, then HMAC-SHA256 over header and ciphertext. */
export interface ArchiveCipher {
  /** Creates the archive file. */
  encryptPayload(payload: FileRange, task: TaskContext): Promise<void>;
  /** Rejects with a `BackupError` unless the keys and the MAC match. */
  verifyArchive(task: TaskContext): Promise<void>;
  /** Verifies the archive first. */
  decryptPayload(payloadPath: string, task: TaskContext): Promise<void>;
}

const AES_BLOCK_BYTES = 16;
/** About 10 ms of work for crypto-es on a phone. */
const CIPHER_CHUNK_BYTES = 16 * 1024;

/** PKCS#7 adds 1 to 16 bytes. */
export function getCiphertextLength(payloadLength: number): number {
  return (Math.floor(payloadLength / AES_BLOCK_BYTES) + 1) * AES_BLOCK_BYTES;
}

export async function openArchiveFile(fileStore: FileStore, path: string): Promise<ArchiveFile> {
  const { length } = await getFileRange(fileStore, path);
  return { path, header: decodeHeader(await fileStore.readBytes(path, 0, HEADER_BYTES), length) };
}

export function createArchiveCipher(
  fileStore: FileStore,
  { path, header }: ArchiveFile,
  keys: ArchiveKeys,
): ArchiveCipher {
  const cipherOptions = { iv: new WordArray(header.iv) };

  async function computeMac(task: TaskContext): Promise<Uint8Array> {
    const hmac = new HMAC(SHA256Algo, keys.macKey);
    const range = { path, offset: 0, length: getMacOffset(header) };
    for await (const chunk of readChunks(fileStore, range, CIPHER_CHUNK_BYTES, task)) {
      hmac.update(new WordArray(chunk));
    }
    return convertWordsToBytes(hmac.finalize());
  }

  async function appendCipherOutput(
    cipher: Cipher,
    input: FileRange,
    outputPath: string,
    task: TaskContext,
  ): Promise<void> {
    const writer = createBufferedWriter(fileStore, outputPath);
    for await (const chunk of readChunks(fileStore, input, CIPHER_CHUNK_BYTES, task)) {
      writer.write(convertWordsToBytes(cipher.process(new WordArray(chunk))));
      await writer.flushIfFull();
    }
    writer.write(convertWordsToBytes(cipher.finalize()));
    await writer.flush();
  }

  async function verifyArchive(task: TaskContext): Promise<void> {
    if (!areBytesEqual(header.keyCheck, keys.keyCheck)) throw new BackupError('wrongPassphrase');
    const storedMac = await fileStore.readBytes(path, getMacOffset(header), MAC_BYTES);
    if (!areBytesEqual(storedMac, await computeMac(task))) throw new BackupError('altered');
  }

  return {
    async encryptPayload(payload, task) {
      await fileStore.writeBytes(path, encodeHeader(header));
      const encryptor = AESAlgo.createEncryptor(keys.encryptionKey, cipherOptions);
      await appendCipherOutput(encryptor, payload, path, createSubtask(task, 0, 0.5));
      await fileStore.appendBytes(path, await computeMac(createSubtask(task, 0.5, 1)));
    },
    verifyArchive,
    async decryptPayload(payloadPath, task) {
      await verifyArchive(createSubtask(task, 0, 0.5));
      const decryptor = AESAlgo.createDecryptor(keys.encryptionKey, cipherOptions);
      const ciphertext = { path, offset: HEADER_BYTES, length: header.ciphertextLength };
      await appendCipherOutput(decryptor, ciphertext, payloadPath, createSubtask(task, 0.5, 1));
    },
  };
}
