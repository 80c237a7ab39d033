import { isMap, parseDocument, stringify } from 'yaml';
import type { z } from 'zod';

import type { NoteSnapshot } from '../note/noteSnapshot';
import { noteSnapshotSchema } from '../note/noteSnapshotSchema';
import { getVisibleTags } from '../tag/noteTags';
import type { ParsedNote } from './parsedNote';
import { parseColour, parseTimestamp } from './sourceValues';

const FRONT_MATTER = /^\s*---[ \t]*\n([^]*?\n)(?:---|\.\.\.)[ \t]*(?:\n|$)/;
const CREATION_TIME_NAMES = ['created', 'created_at', 'created at', 'date created', 'date'];
const UPDATE_TIME_NAMES = [
  'updated',
  'updated_at',
  'updated at',
  'last updated at',
  'modified',
  'date modified',
  'lastmod',
];

const noteDetailsSchema = noteSnapshotSchema.pick({
  id: true,
  isChecklist: true,
  shape: true,
  pattern: true,
  tags: true,
  reminders: true,
  attachments: true,
  aiResults: true,
});

/** The fields that mean nothing to other apps. They are exported as JSON in the `inkfold` property. */
export type NoteDetails = z.infer<typeof noteDetailsSchema>;

export interface FrontMatter {
  /** The text after the front matter. */
  markdown: string;
  title: string | undefined;
  fields: Omit<ParsedNote, 'title' | 'lines' | 'attachments'>;
  /** Each property that is unknown or has an invalid value, as "name: value". */
  unusedProperties: string[];
}

export function formatFrontMatter(note: NoteSnapshot): string {
  const { id, isChecklist, shape, pattern, tags, reminders, attachments, aiResults } = note;
  const details: NoteDetails = {
    id,
    isChecklist,
    shape,
    pattern,
    tags,
    reminders,
    attachments,
    aiResults,
  };
  const properties = {
    title: note.title,
    created: new Date(note.createdAt).toISOString(),
    updated: new Date(note.updatedAt).toISOString(),
    tags: getVisibleTags(note).map(({ name }) => name),
    colour: note.colour,
    pinned: note.isPinned || undefined,
    private: note.isPrivate || undefined,
    archived: note.state === 'archived' || undefined,
    trashed: note.state === 'trashed' || undefined,
    inkfold: JSON.stringify(details),
  };
  return `---\n${stringify(properties, { lineWidth: 0, singleQuote: true })}---\n`;
}

/** `text` has LF line ends. A leading block that is no YAML mapping stays part of the text. */
export function parseFrontMatter(text: string): FrontMatter {
  const [block = '', yaml] = FRONT_MATTER.exec(text) ?? [];
  const properties = yaml === undefined ? null : parseProperties(yaml);

  /** Returns the first valid value among `names`, and marks that property as used. */
  function takeValue<Value>(
    names: string[],
    parseValue: (value: unknown) => Value | null | undefined,
  ): Value | undefined {
    for (const name of names) {
      const value = properties?.has(name)
        ? (parseValue(properties.get(name)) ?? undefined)
        : undefined;
      if (value === undefined) continue;
      properties?.delete(name);
      return value;
    }
    return undefined;
  }

  function takeScalar<Value>(
    names: string[],
    parseText: (value: string) => Value | null | undefined,
  ): Value | undefined {
    return takeValue(names, (value) => (typeof value === 'string' ? parseText(value) : null));
  }

  const takeFlag = (...names: string[]): boolean =>
    takeScalar(names, (value) => /^(true|yes)$/i.test(value)) ?? false;
  const isTrashed = takeFlag('trashed', 'deleted');
  const isArchived = takeFlag('archived');
  return {
    markdown: properties ? text.slice(block.length) : text,
    title: takeScalar(['title'], String),
    fields: {
      tagNames: takeValue(['tags', 'tag', 'labels', 'keywords'], parseTagNames) ?? [],
      createdAt: takeScalar(CREATION_TIME_NAMES, parseTimestamp) ?? null,
      updatedAt: takeScalar(UPDATE_TIME_NAMES, parseTimestamp) ?? null,
      colour: takeScalar(['colour', 'color'], parseColour),
      state: isTrashed ? 'trashed' : isArchived ? 'archived' : 'active',
      isPinned: takeFlag('pinned'),
      isPrivate: takeFlag('private'),
      details: takeScalar(['inkfold'], parseNoteDetails),
    },
    unusedProperties: formatProperties([...(properties ?? [])]),
  };
}

function parseProperties(yaml: string): Map<string, unknown> | null {
  // The failsafe schema reads every scalar as text, so the title "1.10" is not a number.
  const document = parseDocument(yaml, {
    schema: 'failsafe',
    uniqueKeys: false,
    logLevel: 'silent',
  });
  if (document.errors.length > 0 || !isMap(document.contents)) return null;
  const entries = Object.entries(document.toJS() as Record<string, unknown>);
  return new Map(entries.map(([name, value]) => [name.toLowerCase(), value]));
}

/** Leaves out the properties without a value. */
function formatProperties(entries: [name: string, value: unknown][]): string[] {
  return entries.flatMap(([name, value]) => {
    const text = formatValue(value);
    return text === '' ? [] : `${name}: ${text}`;
  });
}

function formatValue(value: unknown): string {
  if (typeof value === 'string') return value.trim();
  if (Array.isArray(value)) return value.map(formatValue).join(', ');
  return formatProperties(Object.entries(value ?? {})).join(', ');
}

function parseTagNames(value: unknown): string[] | null {
  if (typeof value === 'string') return value.split(/,|\s(?=#)/);
  return Array.isArray(value) ? value.filter((name) => typeof name === 'string') : null;
}

function parseNoteDetails(json: string): NoteDetails | null {
  try {
    return noteDetailsSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
