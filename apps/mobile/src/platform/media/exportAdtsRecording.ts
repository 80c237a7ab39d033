import {
  estimateLoudness,
  MAX_FRAME_BYTES,
  readAacFormat,
  SAMPLES_PER_FRAME,
  splitAdtsFrames,
} from '../../domain/audio/adts';
import { buildM4aHeader } from '../../domain/audio/m4aHeader';
import { concatenateBytes } from '../../domain/utils/bytes';
import type { FileStore } from '../fileStore';
import type { ExportedRecording } from './audioRecorder';

export const M4A_FILE_TYPE = { extension: '.m4a', mime: 'audio/mp4' };

const CHUNK_BYTES = 256 * 1024;

/**
 * Copies the AAC frames of an ADTS file into an M4A file. Phones record ADTS because an unfinished
 * M4A file has no index and cannot be played; Android's player, however, cannot seek in ADTS.
 */
export async function exportAdtsRecording(
  fileStore: FileStore,
  capturePath: string,
  path: string,
): Promise<ExportedRecording | null> {
  if (!(await fileStore.getSize(capturePath))) return null;
  const format = readAacFormat(await fileStore.readBytes(capturePath, 0, CHUNK_BYTES));

  const frameSizes: number[] = [];
  const loudnessDecibels: number[] = [];
  for await (const payloads of readPayloads(fileStore, capturePath)) {
    for (const payload of payloads) {
      frameSizes.push(payload.length);
      const decibels = estimateLoudness(payload);
      if (decibels !== null) loudnessDecibels.push(decibels);
    }
  }
  if (frameSizes.length === 0) return null;

  await fileStore.writeBytes(path, buildM4aHeader(format, frameSizes));
  for await (const payloads of readPayloads(fileStore, capturePath)) {
    await fileStore.appendBytes(path, concatenateBytes(payloads));
  }
  const durationMs = Math.round((frameSizes.length * SAMPLES_PER_FRAME * 1000) / format.sampleRate);
  return { durationMs, loudnessDecibels };
}

/** Drops an incomplete last frame, which a crash leaves. Rejects if more than that is unreadable. */
async function* readPayloads(fileStore: FileStore, path: string): AsyncGenerator<Uint8Array[]> {
  for (let offset = 0; ;) {
    const chunk = await fileStore.readBytes(path, offset, CHUNK_BYTES);
    const { payloads, endOffset } = splitAdtsFrames(chunk);
    if (payloads.length === 0) {
      if (chunk.length <= MAX_FRAME_BYTES) return;
      throw new Error(`Expected an ADTS frame at offset ${offset} of "${path}"`);
    }
    yield payloads;
    offset += endOffset;
  }
}
