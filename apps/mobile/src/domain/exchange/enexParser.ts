import { Parser } from 'htmlparser2';

import { MAX_NOTE_SOURCE_BYTES } from './importLimits';
import { SourceFileError } from './skipReasons';
import { decodeBase64, removeBase64Formatting } from './sourceValues';

/** The text of each descendant element, by element name. */
export type EnexFields = Map<string, string>;

export interface EnexResource {
  resourceIndex: number;
  fields: EnexFields;
  /** Whether its data has characters outside the Base64 alphabet. */
  isDamaged?: boolean;
}

export interface EnexNote {
  fields: EnexFields;
  tags: EnexFields[];
  tasks: EnexFields[];
  resources: EnexResource[];
}

/** The bytes of a note's resources come before the note. */
export type EnexEvent = { note: EnexNote } | { resourceIndex: number; bytes: Uint8Array };

export interface EnexParser {
  /** Returns the events that `text` completes. */
  parseChunk(text: string): EnexEvent[];
  assertComplete(): void;
}

const NOTE_DEPTH = 2;
const NOTE_CHILD_DEPTH = 3;

/** Parses Evernote's export format in chunks, so that no attachment is held in memory. */
export function createEnexParser(): EnexParser {
  const events: EnexEvent[] = [];
  const openNames: string[] = [];
  let hasRoot = false;
  let note = createEnexNote();
  let fields = note.fields;
  let resourceIndex = -1;
  let pendingDigits = '';

  function openElement(name: string): void {
    openNames.push(name);
    if (openNames[0] !== 'en-export') throw new SourceFileError('notEnex');
    hasRoot = true;
    if (openNames.length === NOTE_DEPTH) note = createEnexNote();
    if (openNames.length !== NOTE_CHILD_DEPTH) return;

    fields = new Map();
    if (name === 'tag') note.tags.push(fields);
    else if (name === 'task') note.tasks.push(fields);
    else if (name === 'resource') note.resources.push({ resourceIndex: ++resourceIndex, fields });
    else fields = note.fields;
  }

  function addText(text: string): void {
    if (openNames.length < NOTE_CHILD_DEPTH) return;
    if (isInResourceData()) decodeResourceData(text, false);
    else if (isInContentMarkup()) appendField('content', escapeHtml(text));
    else appendField(openNames.at(-1) ?? '', text);
  }

  function closeElement(name: string): void {
    if (isInResourceData()) decodeResourceData('', true);
    else if (isInContentMarkup() && /^(div|p|br|li|tr|h\d)$/.test(name))
      appendField('content', '<div/>');
    else if (name === 'note' && openNames.length === NOTE_DEPTH) events.push({ note });
    openNames.pop();
  }

  function isInResourceData(): boolean {
    return openNames[NOTE_DEPTH] === 'resource' && openNames.at(-1) === 'data';
  }

  /** Evernote ends the CDATA section early if a note contains "]]>", which leaves markup outside it. */
  function isInContentMarkup(): boolean {
    return openNames[NOTE_DEPTH] === 'content' && openNames.length > NOTE_CHILD_DEPTH;
  }

  function appendField(name: string, text: string): void {
    const value = fields.get(name) ?? '';
    if (value.length <= MAX_NOTE_SOURCE_BYTES) fields.set(name, value + text);
  }

  function decodeResourceData(text: string, isFinal: boolean): void {
    const resource = note.resources.at(-1);
    if (resource && /[^A-Za-z0-9+/=\s]/.test(text)) resource.isDamaged = true;
    const digits = pendingDigits + removeBase64Formatting(text);
    const length = isFinal ? digits.length : digits.length - (digits.length % 4);
    pendingDigits = digits.slice(length);
    if (length > 0) events.push({ resourceIndex, bytes: decodeBase64(digits.slice(0, length)) });
  }

  const parser = new Parser(
    { onopentag: openElement, ontext: addText, onclosetag: closeElement },
    { xmlMode: true },
  );
  return {
    parseChunk(text) {
      parser.write(text);
      return events.splice(0);
    },
    assertComplete() {
      if (!hasRoot) throw new SourceFileError('notEnex');
      if (openNames.length > 0) throw new SourceFileError('truncatedEnex');
    },
  };
}

export function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

function createEnexNote(): EnexNote {
  return { fields: new Map(), tags: [], tasks: [], resources: [] };
}
