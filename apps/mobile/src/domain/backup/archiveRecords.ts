import { z } from 'zod';

import { MEDIA_DIRECTORY } from '../note/mediaPaths';
import type { NoteSnapshot } from '../note/noteSnapshot';
import { NOTE_COLOURS, NOTE_PATTERNS, NOTE_SHAPES } from '../note/noteStyle';
import type { RichTextDocument } from '../richText/richText';
import { BackupError } from './backupErrors';

// A backup file can come from someone else, and ids become file paths and URLs.
const idSchema = z.guid();
const mediaPathSchema = z
  .string()
  .regex(new RegExp(`^${MEDIA_DIRECTORY}/[0-9a-f-]{36}(\\.[a-z0-9]+)?$`, 'i'));
const timestampSchema = z.number();
const optionalTextSchema = z.string().nullable();
const sourceSchema = z.enum(['user', 'ai']);

const manifestSchema = z.object({
  mediaKey: z.base64(),
  media: z.array(z.object({ id: idSchema, path: mediaPathSchema, sizeBytes: z.int().min(0) })),
});

export type ArchiveManifest = z.infer<typeof manifestSchema>;
export type MediaEntry = ArchiveManifest['media'][number];

/** Node types are left to the editor, so a body that a newer app synced here survives a restore. */
const bodySchema = z.object({
  type: z.literal('doc'),
  content: z.array(z.object({ type: z.string() })),
});

const noteSchema: z.ZodType<NoteSnapshot> = z.object({
  id: idSchema,
  title: z.string(),
  body: z.custom<RichTextDocument>((body) => bodySchema.safeParse(body).success),
  isChecklist: z.boolean(),
  checklistItems: z.array(
    z.object({ id: idSchema, text: z.string(), done: z.boolean(), order: z.number() }),
  ),
  conversionId: idSchema.nullable(),
  colour: z.enum(NOTE_COLOURS),
  shape: z.enum(NOTE_SHAPES),
  pattern: z.enum(NOTE_PATTERNS),
  state: z.enum(['active', 'archived', 'trashed']),
  trashedAt: timestampSchema.nullable(),
  isPinned: z.boolean(),
  isPrivate: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deviceId: z.string(),
  version: z.int(),
  tags: z.array(
    z.object({
      name: z.string(),
      category: optionalTextSchema,
      source: sourceSchema,
      isDismissed: z.boolean(),
    }),
  ),
  reminders: z.array(
    z.object({
      id: idSchema,
      fireAt: timestampSchema,
      repeat: z.enum(['none', 'daily', 'weekly', 'monthly']),
      source: sourceSchema,
      status: z.enum(['suggested', 'scheduled', 'dismissed']),
      sourceText: optionalTextSchema,
      isUserEdited: z.boolean(),
      snoozedUntil: timestampSchema.nullable(),
    }),
  ),
  attachments: z.array(
    z.object({
      id: idSchema,
      kind: z.enum(['image', 'video', 'file', 'audio', 'drawing']),
      fileName: z.string(),
      mime: z.string(),
      sizeBytes: z.number(),
      durationMs: z.number().nullable(),
      transcript: optionalTextSchema,
      recognizedText: optionalTextSchema,
      waveformPeaks: z.array(z.number()).nullable(),
      strokesMediaId: idSchema.nullable(),
      createdAt: timestampSchema,
    }),
  ),
  aiResults: z.array(
    z.object({
      id: idSchema,
      kind: z.enum(['summary', 'answer', 'transcript']),
      engine: z.enum(['device', 'cloud']),
      text: z.string(),
      caption: optionalTextSchema,
      attachmentId: idSchema.nullable(),
      createdAt: timestampSchema,
    }),
  ),
});

export function parseManifest(json: string): ArchiveManifest {
  return parseRecord(manifestSchema, json);
}

export function parseArchivedNote(json: string): NoteSnapshot {
  return parseRecord(noteSchema, json);
}

function parseRecord<Value>(schema: z.ZodType<Value>, json: string): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch (cause) {
    throw new BackupError('altered', { cause });
  }
}
