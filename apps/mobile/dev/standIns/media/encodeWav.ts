const HEADER_BYTES = 44;

/** Returns a mono WAV file of 16-bit PCM `samples`. */
export function encodeWav(samples: Int16Array, sampleRate: number): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(HEADER_BYTES + samples.byteLength);
  const view = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Size of the format chunk.
  view.setUint16(20, 1, true); // PCM.
  view.setUint16(22, 1, true); // Channel count.
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * samples.BYTES_PER_ELEMENT, true);
  view.setUint16(32, samples.BYTES_PER_ELEMENT, true);
  view.setUint16(34, samples.BYTES_PER_ELEMENT * 8, true);
  bytes.set(encoder.encode('data'), 36);
  view.setUint32(40, samples.byteLength, true);
  new Int16Array(bytes.buffer, HEADER_BYTES).set(samples);
  return bytes;
}
