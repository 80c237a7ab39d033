import { SHA256, WordArray } from 'crypto-es';

import { areBytesEqual, convertWordsToBytes, createDataView } from '../utils/bytes';
import { BackupError } from './backupErrors';
import type { KeyParameters } from './keyDerivation';

export const HEADER_BYTES = 97;
export const IV_BYTES = 16;
export const MAC_BYTES = 32;

const MAGIC = Uint8Array.from('INKFOLD\0', (character) => character.charCodeAt(0));
const FORMAT_VERSION = 1;
/** Bounds the time that a file can make the app spend on key derivation. */
const MAX_ITERATION_COUNT = 6_000_000;

const OFFSETS = {
  version: 8,
  iterationCount: 9,
  salt: 13,
  keyCheck: 29,
  iv: 61,
  ciphertextLength: 77,
  mediaLength: 81,
  checksum: 89,
};

export interface ArchiveHeader extends KeyParameters {
  keyCheck: Uint8Array;
  iv: Uint8Array;
  ciphertextLength: number;
  /** The length of the encrypted media after the MAC. On Drive it is 0: media has its own files. */
  mediaLength: number;
}

export function encodeHeader(header: ArchiveHeader): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES);
  const view = createDataView(bytes);
  bytes.set(MAGIC);
  view.setUint8(OFFSETS.version, FORMAT_VERSION);
  view.setUint32(OFFSETS.iterationCount, header.iterationCount);
  bytes.set(header.salt, OFFSETS.salt);
  bytes.set(header.keyCheck, OFFSETS.keyCheck);
  bytes.set(header.iv, OFFSETS.iv);
  view.setUint32(OFFSETS.ciphertextLength, header.ciphertextLength);
  view.setBigUint64(OFFSETS.mediaLength, BigInt(header.mediaLength));
  bytes.set(computeChecksum(bytes), OFFSETS.checksum);
  return bytes;
}

/** Throws a `BackupError` for every defect that shows without the passphrase. */
export function decodeHeader(bytes: Uint8Array, fileSize: number): ArchiveHeader {
  if (!areBytesEqual(bytes.subarray(0, MAGIC.length), MAGIC)) throw new BackupError('notABackup');
  if ((bytes[OFFSETS.version] ?? 0) > FORMAT_VERSION) throw new BackupError('newerFormat');
  if (bytes.length < HEADER_BYTES) throw new BackupError('truncated');
  if (!areBytesEqual(bytes.subarray(OFFSETS.checksum), computeChecksum(bytes))) {
    throw new BackupError('altered');
  }

  const view = createDataView(bytes);
  const header: ArchiveHeader = {
    iterationCount: view.getUint32(OFFSETS.iterationCount),
    salt: bytes.slice(OFFSETS.salt, OFFSETS.keyCheck),
    keyCheck: bytes.slice(OFFSETS.keyCheck, OFFSETS.iv),
    iv: bytes.slice(OFFSETS.iv, OFFSETS.ciphertextLength),
    ciphertextLength: view.getUint32(OFFSETS.ciphertextLength),
    mediaLength: Number(view.getBigUint64(OFFSETS.mediaLength)),
  };
  const expectedSize = getMediaOffset(header) + header.mediaLength;
  if (fileSize < expectedSize) throw new BackupError('truncated');
  if (fileSize > expectedSize || header.iterationCount > MAX_ITERATION_COUNT) {
    throw new BackupError('altered');
  }
  return header;
}

export function getMacOffset(header: ArchiveHeader): number {
  return HEADER_BYTES + header.ciphertextLength;
}

export function getMediaOffset(header: ArchiveHeader): number {
  return getMacOffset(header) + MAC_BYTES;
}

/** Without it, a damaged salt would be reported as a wrong passphrase. */
function computeChecksum(headerBytes: Uint8Array): Uint8Array {
  const digest = SHA256(new WordArray(headerBytes.subarray(0, OFFSETS.checksum)));
  return convertWordsToBytes(digest).subarray(0, HEADER_BYTES - OFFSETS.checksum);
}
