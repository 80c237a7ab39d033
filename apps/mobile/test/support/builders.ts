import { randomUUID } from 'node:crypto';

export { buildNote } from '../../dev/noteBuilder';

export function buildAttachment(fields = {}) {
  return {
    id: randomUUID(),
    kind: 'image',
    fileName: 'photo.jpg',
    mime: 'image/jpeg',
    sizeBytes: 3,
    durationMs: null,
    transcript: null,
    recognizedText: null,
    waveformPeaks: null,
    strokesMediaId: null,
    createdAt: Date.UTC(2027, 0, 1),
    ...fields,
  };
}

export function buildReminder(fields = {}) {
  return {
    id: randomUUID(),
    fireAt: new Date(2027, 0, 13, 10).getTime(),
    repeat: 'none',
    source: 'user',
    status: 'scheduled',
    sourceText: null,
    isUserEdited: true,
    snoozedUntil: null,
    ...fields,
  };
}
