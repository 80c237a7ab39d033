import { z } from 'zod';

import type { RichTextDocument } from '../richText/richText';
import type { NoteSnapshot } from './noteSnapshot';
import { NOTE_COLOURS, NOTE_PATTERNS, NOTE_SHAPES } from './noteStyle';

// A backup or an export can come from someone else, and ids become file paths and URLs.
const idSchema = z.guid();
const timestampSchema = z.int();
const optionalTextSchema = z.string().nullable();
const sourceSchema = z.enum(['user', 'ai']);

/** Node types are left to the editor, so a body that a newer app synced here survives a restore. */
const bodySchema = z.object({
  type: z.literal('doc'),
  content: z.array(z.object({ type: z.string() })),
});

export const noteSnapshotSchema = z.object({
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
      sizeBytes: z.int(),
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
}) satisfies z.ZodType<NoteSnapshot>;
