import { getAttachmentPath } from '../src/domain/note/mediaPaths';
import type { Attachment } from '../src/domain/note/noteSnapshot';
import type { CoreAdapters } from '../src/platform/coreAdapters';
import { encodeWav } from './standIns/media/encodeWav';

const SAMPLE_RATE = 8000;
const RECORDING_SECONDS = 48;
const TONE_AMPLITUDE = 7680;
const RIDGES = [
  { colour: '#D98A80', path: 'M0 400L120 330L230 380L420 250L600 390L760 300L960 400V640H0Z' },
  { colour: '#A9667C', path: 'M0 450L210 270L370 440L520 340L720 480L960 350V640H0Z' },
  { colour: '#5A4870', path: 'M0 530L280 440L500 540L750 450L960 530V640H0Z' },
];

export async function createSamplePicture(adapters: CoreAdapters): Promise<Attachment> {
  const canvas = new OffscreenCanvas(960, 640);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  const sky = context.createLinearGradient(0, 0, 0, 460);
  sky.addColorStop(0, '#F79F6B');
  sky.addColorStop(1, '#FFDFAE');
  context.fillStyle = sky;
  context.fillRect(0, 0, canvas.width, canvas.height);
  const sun = { colour: '#FFF5D9', path: 'M590 240a76 76 0 1 0 152 0a76 76 0 1 0 -152 0' };
  for (const { colour, path } of [sun, ...RIDGES]) {
    context.fillStyle = colour;
    context.fill(new Path2D(path));
  }
  return storeAttachment(adapters, await canvas.convertToBlob({ type: 'image/png' }), {
    kind: 'image',
    fileName: 'Seceda at dawn.png',
  });
}

/** A tone whose loudness follows the waveform, as a WAV file. */
export function createSampleRecording(adapters: CoreAdapters): Promise<Attachment> {
  const waveformPeaks = Array.from(
    { length: RECORDING_SECONDS },
    (_, second) => 0.2 + 0.8 * Math.abs(Math.sin(second * 1.7) * Math.cos(second * 0.45)),
  );
  const samples = Int16Array.from({ length: SAMPLE_RATE * RECORDING_SECONDS }, (_, index) => {
    const time = index / SAMPLE_RATE;
    return (
      TONE_AMPLITUDE * (waveformPeaks[Math.floor(time)] ?? 0) * Math.sin(2 * Math.PI * 220 * time)
    );
  });
  const file = new Blob([encodeWav(samples, SAMPLE_RATE)], { type: 'audio/wav' });
  return storeAttachment(adapters, file, {
    kind: 'audio',
    fileName: 'Lecture.wav',
    durationMs: RECORDING_SECONDS * 1000,
    waveformPeaks,
  });
}

async function storeAttachment(
  { fileStore, clock, generateId }: CoreAdapters,
  file: Blob,
  fields: Partial<Attachment> & Pick<Attachment, 'kind' | 'fileName'>,
): Promise<Attachment> {
  const attachment: Attachment = {
    id: generateId(),
    mime: file.type,
    sizeBytes: file.size,
    durationMs: null,
    transcript: null,
    recognizedText: null,
    waveformPeaks: null,
    strokesMediaId: null,
    createdAt: clock.now(),
    ...fields,
  };
  await fileStore.writeBytes(
    getAttachmentPath(attachment),
    new Uint8Array(await file.arrayBuffer()),
  );
  return attachment;
}
