import { getLineText, splitIntoLines, type TextLine } from '../html/textLines';
import { parseMarkdownLines } from '../markdown/parseMarkdown';
import type { Attachment } from '../note/noteSnapshot';
import { isTaskList } from './buildImportedText';
import { getBaseName, removeExtension } from './filePaths';
import { parseFrontMatter } from './frontMatter';
import {
  EXPORTED_ATTACHMENT_LINK,
  getExportedAttachmentPath,
  getExportedStrokesPath,
} from './noteFileFormat';
import type { ParsedAttachment, ParsedNote } from './parsedNote';
import { SKIP_REASONS } from './skipReasons';
import { getNoteFormat } from './sourceFormats';
import { parseEmbeddedImage } from './sourceValues';

/** A tag starts with a letter, which excludes "#12". */
const HASHTAG = /(?:^|\s)#(\p{L}[\p{L}\p{M}\p{N}_/-]*)/gu;
const HEX_COLOUR = /^[0-9a-f]{6}$/i;
/** Does not match the end of a note's name, such as "Week 1.2" or "Dr. Jones". */
const FILE_EXTENSION = /\.\d?[a-z][a-z0-9]{0,9}$/i;

export function parsePlainTextNote(text: string, path: string): ParsedNote {
  return {
    title: getFileTitle(path),
    lines: splitIntoLines(text),
    tagNames: [],
    createdAt: null,
    updatedAt: null,
    attachments: [],
  };
}

export function parseMarkdownNote(text: string, path: string): ParsedNote {
  const { markdown, title, fields, unusedProperties } = parseFrontMatter(
    text.replace(/\r\n?/g, '\n'),
  );
  const { details } = fields;
  const linkedAttachments = new Map<string, ParsedAttachment>();
  const lines = parseMarkdownLines(
    details ? markdown.replace(EXPORTED_ATTACHMENT_LINK, '') : markdown,
    (url, usage) => {
      const attachment = parseEmbeddedImage(url) ?? parseFileLink(url, usage);
      if (attachment) linkedAttachments.set(url, attachment);
      return attachment !== null;
    },
  );
  const attachments = [
    ...(details?.attachments.map(locateExportedAttachment) ?? []),
    ...linkedAttachments.values(),
  ];
  const skippedItems = unusedProperties.map((property) => ({
    name: `${path}: ${property}`,
    reason: SKIP_REASONS.unusedProperties,
  }));
  if (details) return { ...fields, title: title ?? '', lines, attachments, skippedItems };

  const tagNames = [...fields.tagNames, ...findHashtags(lines)];
  const note = { ...fields, ...extractTitle(lines, title, path), tagNames, attachments };
  // In a checklist, each property would become an item.
  if (isTaskList(note.lines)) return { ...note, skippedItems };
  return { ...note, lines: [...note.lines, ...['', ...unusedProperties].flatMap(splitIntoLines)] };
}

/** A first line that is the only top-level heading is the title, unless the front matter has another. */
function extractTitle(
  lines: TextLine[],
  declaredTitle: string | undefined,
  path: string,
): Pick<ParsedNote, 'title' | 'lines'> {
  const [firstLine, ...otherLines] = lines;
  const hasTitleLine =
    firstLine?.headingLevel === 1 && otherLines.every(({ headingLevel }) => headingLevel !== 1);
  const heading = hasTitleLine ? getLineText(firstLine) : '';
  const title = declaredTitle || heading || getFileTitle(path);
  return { title, lines: title === heading ? otherLines : lines };
}

/** The note of a TextBundle is always named "text", in a directory that has its title. */
function getFileTitle(path: string): string {
  const namedPath = path.replace(/(\.textbundle)\/text\.\w+$/i, '$1');
  return removeExtension(getBaseName(namedPath)).normalize('NFC');
}

/** Obsidian and Bear write tags in the text. */
function findHashtags(lines: TextLine[]): string[] {
  return lines
    .flatMap(({ inlineNodes }) => inlineNodes)
    .filter(({ marks }) => !marks?.some(({ type }) => type === 'code' || type === 'link'))
    .flatMap(({ text = '' }) => Array.from(text.matchAll(HASHTAG), ([, name = '']) => name))
    .filter((name) => !HEX_COLOUR.test(name));
}

/** Returns null for an address with a scheme, an anchor, and a link to another note. */
function parseFileLink(url: string, usage: 'image' | 'link'): ParsedAttachment | null {
  if (/^([a-z][a-z0-9+.-]+:|\/\/)/i.test(url)) return null;
  const reference = decodePath(url.replace(/[?#].*/, ''));
  const isNote = ['markdown', 'text'].includes(getNoteFormat(reference) ?? '');
  const isPage = usage === 'link' && /\.html?$/i.test(reference);
  if (isNote || isPage || !FILE_EXTENSION.test(reference)) return null;
  return { fields: { fileName: getBaseName(reference) }, location: { reference } };
}

/** A name such as "100%.png" is no valid percent-encoding, and is meant literally. */
function decodePath(path: string): string {
  try {
    return decodeURIComponent(path).replace(/\\/g, '/');
  } catch {
    return path;
  }
}

function locateExportedAttachment(attachment: Attachment): ParsedAttachment {
  const { strokesMediaId } = attachment;
  return {
    fields: attachment,
    location: { reference: `../${getExportedAttachmentPath(attachment)}` },
    strokesLocation: strokesMediaId
      ? { reference: `../${getExportedStrokesPath(strokesMediaId)}` }
      : undefined,
  };
}
