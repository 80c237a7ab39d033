import { HmacSHA256, SHA256, SHA256Algo, WordArray } from 'crypto-es';

import { convertWordsToBytes } from '../utils/bytes';
import type { TaskContext } from '../utils/taskContext';

export const PBKDF2_ITERATION_COUNT = 600_000;
export const SALT_BYTES = 16;

const SHA256_BLOCK_BYTES = 64;
const ITERATIONS_PER_STEP = 50;

export interface KeyParameters {
  salt: Uint8Array;
  iterationCount: number;
}

export interface ArchiveKeys {
  encryptionKey: WordArray;
  macKey: WordArray;
  /** Stored in the header, to tell a wrong passphrase from an altered file. */
  keyCheck: Uint8Array;
}

/**
 * PBKDF2-HMAC-SHA256 with a 32-byte output. The `PBKDF2` of crypto-es cannot yield, and would
 * freeze the app for the whole derivation.
 */
export async function deriveMasterKey(
  passphrase: string,
  { salt, iterationCount }: KeyParameters,
  task: TaskContext,
): Promise<Uint8Array> {
  const computeHmac = createHmacFunction(new TextEncoder().encode(normalizePassphrase(passphrase)));
  const firstBlockIndex = new WordArray([1]);
  let digest = computeHmac(new WordArray(salt).concat(firstBlockIndex));
  let keyWords = digest.words;
  for (let iteration = 1; iteration < iterationCount; iteration += 1) {
    digest = computeHmac(digest);
    keyWords = xorWords(keyWords, digest.words);
    if (iteration % ITERATIONS_PER_STEP === 0)
      await task.reportProgress(iteration / iterationCount);
  }
  return convertWordsToBytes(new WordArray(keyWords));
}

/** Keyboards differ in how they compose accents, and some add a space after a word. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFKC').trim();
}

export function deriveArchiveKeys(masterKey: Uint8Array): ArchiveKeys {
  const deriveKey = (purpose: string): WordArray => HmacSHA256(purpose, new WordArray(masterKey));
  return {
    encryptionKey: deriveKey('encryption'),
    macKey: deriveKey('authentication'),
    keyCheck: convertWordsToBytes(deriveKey('key check')),
  };
}

/** Hashes each padded key once instead of once per message, which halves the SHA-256 work. */
function createHmacFunction(key: Uint8Array): (message: WordArray) => WordArray {
  const keyBlock = new Uint8Array(SHA256_BLOCK_BYTES);
  keyBlock.set(
    key.length > SHA256_BLOCK_BYTES ? convertWordsToBytes(SHA256(new WordArray(key))) : key,
  );
  const createHasher = (padByte: number): SHA256Algo =>
    new SHA256Algo().update(new WordArray(keyBlock.map((byte) => byte ^ padByte)));
  const innerHasher = createHasher(0x36);
  const outerHasher = createHasher(0x5c);
  return (message) => outerHasher.clone().finalize(innerHasher.clone().finalize(message));
}

function xorWords(first: number[], second: number[]): number[] {
  return first.map((word, index) => word ^ (second[index] ?? 0));
}
