import { MAX_RECORDING_DURATION_MS } from '../../../src/domain/media/recording';
import { createTaskQueue } from '../../../src/domain/utils/taskQueue';
import type { FileStore } from '../../../src/platform/fileStore';
import type { AudioRecorder, RecordingSession } from '../../../src/platform/media/audioRecorder';
import { isSwitchEnabled } from '../../previewSwitches';
import { encodeWav } from './encodeWav';

/** Keeps an hour of 16-bit samples under the attachment size limit. */
const SAMPLE_RATE = 8_000;
const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
const BLOCK_SAMPLE_COUNT = 1024;
const MAX_SAMPLE_VALUE = 0x7fff;

/** Records the browser's microphone as raw samples, and exports them as WAV. */
export function createPreviewAudioRecorder(fileStore: FileStore): AudioRecorder {
  return {
    fileType: { extension: '.wav', mime: 'audio/wav' },
    openSession: (onEnd) => openSession(fileStore, onEnd),
    async exportRecording(capturePath, path) {
      const byteCount = await fileStore.getSize(capturePath);
      if (!byteCount) return null;
      const samples = new Int16Array((await fileStore.readBytes(capturePath, 0, byteCount)).buffer);
      await fileStore.writeBytes(path, encodeWav(samples, SAMPLE_RATE));
      const blockCount = Math.ceil(samples.length / BLOCK_SAMPLE_COUNT);
      return {
        durationMs: Math.round(samples.length / SAMPLES_PER_MS),
        loudnessDecibels: Array.from({ length: blockCount }, (_, index) =>
          measureDecibels(
            samples.subarray(index * BLOCK_SAMPLE_COUNT, (index + 1) * BLOCK_SAMPLE_COUNT),
          ),
        ),
      };
    },
  };
}

async function openSession(fileStore: FileStore, onEnd: () => void): Promise<RecordingSession> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  const processor = context.createScriptProcessor(BLOCK_SAMPLE_COUNT, 1, 1);
  const capturePath = `captures/${crypto.randomUUID()}.pcm`;
  const enqueueWrite = createTaskQueue();
  const status = { isRecording: false, durationMs: 0, decibels: -160 };
  let startTime = 0;

  processor.onaudioprocess = ({ inputBuffer }) => {
    if (!status.isRecording) return;
    const block = Int16Array.from(
      inputBuffer.getChannelData(0),
      (value) => value * MAX_SAMPLE_VALUE,
    );
    // The block repeats until the capture has caught up with the clock, which a test can advance.
    const elapsedMs = Math.min(Date.now() - startTime, MAX_RECORDING_DURATION_MS);
    const missingSampleCount = (elapsedMs - status.durationMs) * SAMPLES_PER_MS;
    const samples = repeatSamples(block, Math.max(1, Math.ceil(missingSampleCount / block.length)));
    status.durationMs += samples.length / SAMPLES_PER_MS;
    status.decibels = measureDecibels(block);
    enqueueWrite(() => fileStore.appendBytes(capturePath, new Uint8Array(samples.buffer))).catch(
      onEnd,
    );
  };
  context.createMediaStreamSource(stream).connect(processor).connect(context.destination);

  return {
    capturePath,
    canRecordInBackground: !isSwitchEnabled('notificationsDenied'),
    getStatus: () => ({ ...status }),
    record() {
      startTime = Date.now() - status.durationMs;
      status.isRecording = true;
    },
    pause() {
      status.isRecording = false;
    },
    async stop() {
      status.isRecording = false;
      for (const track of stream.getTracks()) track.stop();
      await enqueueWrite(() => context.close());
    },
  };
}

function repeatSamples(block: Int16Array, count: number): Int16Array {
  const samples = new Int16Array(block.length * count);
  for (let index = 0; index < count; index += 1) samples.set(block, index * block.length);
  return samples;
}

function measureDecibels(samples: Int16Array): number {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 1);
  return 20 * Math.log10(peak / MAX_SAMPLE_VALUE);
}
