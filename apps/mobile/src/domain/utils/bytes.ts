import type { WordArray } from 'crypto-es';

export function convertWordsToBytes({ words, sigBytes }: WordArray): Uint8Array {
  const view = new DataView(new ArrayBuffer(words.length * 4));
  words.forEach((word, index) => view.setInt32(index * 4, word));
  return new Uint8Array(view.buffer, 0, sigBytes);
}

/** The duration does not depend on where the arrays differ. */
export function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  const difference = first.reduce((bits, byte, index) => bits | (byte ^ (second[index] ?? 0)), 0);
  return difference === 0 && first.length === second.length;
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function splitBytes(bytes: Uint8Array, sliceLength: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / sliceLength) }, (_, index) =>
    bytes.subarray(index * sliceLength, (index + 1) * sliceLength),
  );
}

export function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
