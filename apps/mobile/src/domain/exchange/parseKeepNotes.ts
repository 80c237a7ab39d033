import { z } from 'zod';

import { parseHtmlLines } from '../html/parseHtmlLines';
import { createTextLine, getLineText, splitIntoLines, type TextLine } from '../html/textLines';
import type { Timestamp } from '../note/noteSnapshot';
import { getBaseName } from './filePaths';
import type { ParsedNote } from './parsedNote';
import { runParser } from './skipReasons';
import { parseColour } from './sourceValues';

const textSchema = z.string().nullish();
const flagSchema = z.boolean().nullish();
const microsecondsSchema = z.coerce.number().optional().catch(undefined);

const keepNoteSchema = z
  .object({
    title: textSchema,
    textContent: textSchema,
    textContentHtml: textSchema,
    listContent: z.array(z.object({ text: textSchema, isChecked: flagSchema })).nullish(),
    color: textSchema,
    isPinned: flagSchema,
    isArchived: flagSchema,
    isTrashed: flagSchema,
    createdTimestampUsec: microsecondsSchema,
    userEditedTimestampUsec: microsecondsSchema,
    labels: z.array(z.object({ name: z.string() })).nullish(),
    attachments: z.array(z.object({ filePath: z.string(), mimetype: textSchema })).nullish(),
    annotations: z.array(z.object({ url: textSchema, title: textSchema })).nullish(),
  })
  // Keep omits any of these, but a file with none of them belongs to another product.
  .refine(
    (note) =>
      (note.textContent ?? note.listContent ?? note.isTrashed ?? note.userEditedTimestampUsec) !==
      undefined,
  );

type KeepNote = z.infer<typeof keepNoteSchema>;

/** Parses one note of a Google Takeout export, or an array of such notes. */
export function parseKeepNotes(json: string): ParsedNote[] {
  const value = runParser<unknown>('invalidJson', () => JSON.parse(json));
  return runParser('notKeepNote', () =>
    [value].flat().map((entry) => keepNoteSchema.parse(entry)),
  ).map(convertKeepNote);
}

function convertKeepNote(note: KeepNote): ParsedNote {
  const items = (note.listContent ?? []).map(({ text, isChecked }) =>
    createTextLine((text ?? '').replace(/[\r\n]+/g, ' '), isChecked ?? false),
  );
  const lines = [...parseTextContent(note), ...items];
  return {
    title: note.title ?? '',
    lines: [...lines, ...buildLinkLines(note, lines, items.length > 0)],
    tagNames: (note.labels ?? []).map(({ name }) => name),
    colour: parseColour(note.color ?? ''),
    state: note.isTrashed ? 'trashed' : note.isArchived ? 'archived' : 'active',
    isPinned: note.isPinned ?? false,
    createdAt: convertMicroseconds(note.createdTimestampUsec),
    updatedAt: convertMicroseconds(note.userEditedTimestampUsec),
    attachments: (note.attachments ?? []).map(({ filePath, mimetype }) => ({
      fields: { fileName: getBaseName(filePath), mime: mimetype ?? undefined },
      location: { reference: filePath },
    })),
  };
}

/** The HTML adds formatting, but the plain text is authoritative where the two differ. */
function parseTextContent({ textContent, textContentHtml }: KeepNote): TextLine[] {
  const formattedLines = textContentHtml ? parseHtmlLines(textContentHtml) : [];
  if (!textContent) return formattedLines;
  const isSameText =
    formattedLines.map(getLineText).join('').replace(/\s+/g, '') ===
    textContent.replace(/\s+/g, '');
  return isSameText ? formattedLines : splitIntoLines(textContent);
}

/** Keep stores link previews apart from the text, which may no longer hold their addresses. */
function buildLinkLines(
  { annotations }: KeepNote,
  lines: TextLine[],
  isChecklist: boolean,
): TextLine[] {
  if (!annotations) return [];
  const text = lines.map(getLineText).join('\n');
  return annotations.flatMap(({ url, title }) =>
    url && !text.includes(url.replace(/^https?:\/\/|\/$/g, ''))
      ? createTextLine(title ? `${title}: ${url}` : url, isChecklist ? false : null)
      : [],
  );
}

function convertMicroseconds(microseconds = 0): Timestamp | null {
  return microseconds > 0 ? Math.round(microseconds / 1000) : null;
}
