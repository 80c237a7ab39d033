import { randomUUID } from 'node:crypto';

import {
  exportAdtsRecording,
  M4A_FILE_TYPE,
} from '../../../src/platform/media/exportAdtsRecording';

/** 1,024 samples at 16 kHz. */
const FRAME_DURATION_MS = 64;
/** An ADTS header for AAC-LC at 16 kHz mono and an empty channel element, padded to 32 kbit/s. */
const SILENT_FRAME = Buffer.concat([Buffer.from('fff16040201ffc01182007', 'hex')], 256);

/** Writes an ADTS capture, as a phone does, and exports it with the production code. */
export function createFakeAudioRecorder(fileStore) {
  const recorder = {
    fileType: M4A_FILE_TYPE,
    /** The open session, or null. */
    session: null,
    async openSession(onEnd) {
      const status = { isRecording: false, durationMs: 0, decibels: -160 };
      const capturePath = `captures/${randomUUID()}.aac`;
      recorder.session = {
        capturePath,
        canRecordInBackground: true,
        /** Tests change it to act as the platform does during a call. */
        status,
        getStatus: () => ({ ...status }),
        record: () => void (status.isRecording = true),
        pause: () => void (status.isRecording = false),
        stop: async () => void (recorder.session = null),
        endFromPlatform: onEnd,
        async captureSound(durationMs) {
          if (!status.isRecording) return;
          const byteCount = Math.round(durationMs / FRAME_DURATION_MS) * SILENT_FRAME.length;
          await fileStore.appendBytes(capturePath, Buffer.alloc(byteCount, SILENT_FRAME));
          status.durationMs += durationMs;
        },
      };
      return recorder.session;
    },
    exportRecording: (capturePath, path) => exportAdtsRecording(fileStore, capturePath, path),
  };
  return recorder;
}
