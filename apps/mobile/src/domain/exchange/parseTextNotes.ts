import { getLineText, splitIntoLines, type TextLine } from '../html/textLines';
import { parseMarkdownLines } from '../markdown/parseMarkdown';
import type { Attachment } from '../note/noteSnapshot';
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
  const { markdown, title, fields, unusedNames } = parseFrontMatter(text.replace(/\r\n?/g, '\n'));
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
  return {
    ...fields,
    ...(details
      ? { title: title ?? '', lines, isChecklist: details.isChecklist }
      : extractTitle(lines, title, path)),
    attachments: [
      ...(details?.attachments.map(locateExportedAttachment) ?? []),
      ...linkedAttachments.values(),
    ],
    skippedItems:
      unusedNames.length > 0
        ? [{ name: `${path}: ${unusedNames.join(', ')}`, reason: SKIP_REASONS.unusedProperties }]
        : [],
  };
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

function getFileTitle(path: string): string {
  return removeExtension(getBaseName(path)).normalize('NFC');
}

/** Returns null for an address with a scheme, an anchor, and a link to another note. */
function parseFileLink(url: string, usage: 'image' | 'link'): ParsedAttachment | null {
  if (/^([a-z][a-z0-9+.-]+:|\/\/)/i.test(url)) return null;
  const reference = decodePath(url.replace(/[?#].*/, ''));
  const isNote = ['markdown', 'text'].includes(getNoteFormat(reference) ?? '');
  const isPage = usage === 'link' && /\.html?$/i.test(reference);
  if (isNote || isPage || removeExtension(reference) === reference) return null;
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
