/** ADTS is a sequence of AAC frames that each have a header (ISO/IEC 14496-3, annex 1.A). */

export const SAMPLES_PER_FRAME = 1024;
/** A header stores the frame's length in 13 bits. */
export const MAX_FRAME_BYTES = 8191;

const HEADER_BYTES = 7;
const CHECKSUM_BYTES = 2;
const SINGLE_CHANNEL_ELEMENT = 0;
const EIGHT_SHORT_SEQUENCE = 2;
const DECIBELS_PER_GAIN_STEP = 1.5;
const SAMPLE_RATES = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8_000,
];

export interface AacFormat {
  objectType: number;
  sampleRateIndex: number;
  sampleRate: number;
  channelCount: number;
}

/** Reads the header at the start of `bytes`. */
export function readAacFormat(bytes: Uint8Array): AacFormat {
  const sampleRateIndex = readBits(bytes, 18, 4);
  const sampleRate = SAMPLE_RATES[sampleRateIndex];
  if (!hasSyncWord(bytes) || sampleRate === undefined) {
    throw new Error(`Expected an ADTS header, got bytes [${bytes.subarray(0, 4).join(', ')}]`);
  }
  return {
    objectType: readBits(bytes, 16, 2) + 1,
    sampleRateIndex,
    sampleRate,
    channelCount: readBits(bytes, 23, 3),
  };
}

/** Returns the payloads of the complete frames at the start of `bytes`, and where they end. */
export function splitAdtsFrames(bytes: Uint8Array): { payloads: Uint8Array[]; endOffset: number } {
  const payloads: Uint8Array[] = [];
  let endOffset = 0;
  for (let frame = bytes; hasSyncWord(frame); frame = bytes.subarray(endOffset)) {
    const hasChecksum = readBits(frame, 15, 1) === 0;
    const headerLength = HEADER_BYTES + (hasChecksum ? CHECKSUM_BYTES : 0);
    const frameLength = readBits(frame, 30, 13);
    // An M4A sample holds exactly one block.
    const hasSeveralBlocks = readBits(frame, 54, 2) > 0;
    if (hasSeveralBlocks || frameLength <= headerLength || frameLength > frame.length) break;
    payloads.push(frame.subarray(headerLength, frameLength));
    endOffset += frameLength;
  }
  return { payloads, endOffset };
}

/**
 * Estimates a mono frame's loudness, in decibels above digital silence, without decoding it: at a
 * fixed bit rate, the encoder's `global_gain` follows the signal's level. Returns null for a frame
 * that does not start with channel data.
 */
export function estimateLoudness(payload: Uint8Array): number | null {
  if (readBits(payload, 0, 3) !== SINGLE_CHANNEL_ELEMENT) return null;
  const isShortWindow = readBits(payload, 16, 2) === EIGHT_SHORT_SEQUENCE;
  const bandCount = readBits(payload, 19, isShortWindow ? 4 : 6);
  return bandCount === 0 ? 0 : readBits(payload, 7, 8) * DECIBELS_PER_GAIN_STEP;
}

function hasSyncWord(bytes: Uint8Array): boolean {
  return readBits(bytes, 0, 12) === 0xfff;
}

/** Reads up to 17 bits, most significant first. Bits past the end of `bytes` are 0. */
function readBits(bytes: Uint8Array, bitOffset: number, bitCount: number): number {
  const index = bitOffset >> 3;
  const word =
    ((bytes[index] ?? 0) << 16) | ((bytes[index + 1] ?? 0) << 8) | (bytes[index + 2] ?? 0);
  return (word >> (24 - (bitOffset & 7) - bitCount)) & ((1 << bitCount) - 1);
}
