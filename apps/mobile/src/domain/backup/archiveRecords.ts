import { z } from 'zod';

import { MEDIA_DIRECTORY } from '../note/mediaPaths';
import type { NoteSnapshot } from '../note/noteSnapshot';
import { noteSnapshotSchema } from '../note/noteSnapshotSchema';
import { BackupError, type BackupErrorCode } from './backupErrors';

// A backup file can come from someone else, and must not write outside the media directory.
const mediaPathSchema = z
  .string()
  .regex(new RegExp(`^${MEDIA_DIRECTORY}/[0-9a-f-]{36}(\\.[a-z0-9]+)?$`, 'i'));

const manifestSchema = z.object({
  mediaKey: z.base64(),
  media: z.array(z.object({ id: z.guid(), path: mediaPathSchema, sizeBytes: z.int().min(0) })),
});

export type ArchiveManifest = z.infer<typeof manifestSchema>;
export type MediaEntry = ArchiveManifest['media'][number];

export function parseManifest(json: string): ArchiveManifest {
  return parseRecord(manifestSchema, json, 'altered');
}

/** The MAC has been verified, so an unknown value, such as a colour, comes from a newer app. */
export function parseArchivedNote(json: string): NoteSnapshot {
  return parseRecord(noteSnapshotSchema, json, 'newerFormat');
}

function parseRecord<Value>(
  schema: z.ZodType<Value>,
  json: string,
  errorCode: BackupErrorCode,
): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch (cause) {
    throw new BackupError(errorCode, { cause });
  }
}
