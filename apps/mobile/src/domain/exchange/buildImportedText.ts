import { deriveId } from '../deriveId';
import { linkWebAddresses } from '../html/linkWebAddresses';
import {
  convertLinesToBlocks,
  createTextLine,
  getLineText,
  hasText,
  type TextLine,
} from '../html/textLines';
import { MAX_TITLE_LENGTH } from '../note/noteLimits';
import type { NoteText } from '../note/noteSnapshot';
import { spellOutLinks } from '../richText/links';
import { createDocument, getPlainText } from '../richText/richText';
import { truncateText } from '../utils/text';
import type { ParsedNote } from './parsedNote';

/** A longer line is prose, which would lose its formatting as a checklist item. */
const MAX_LABEL_LENGTH = 160;

/**
 * Whether `lines` become a checklist: checkboxes must outnumber the other lines, not counting the
 * heading or introduction directly above each group of checkboxes.
 */
export function isTaskList(lines: TextLine[]): boolean {
  const textLines = lines.filter(hasText);
  const otherLines = textLines.filter(
    (line, index) => !hasCheckbox(line) && !hasCheckbox(textLines[index + 1]),
  );
  return (
    textLines.filter(hasCheckbox).length > otherLines.length &&
    textLines.every((line) => hasCheckbox(line) || getLineText(line).length <= MAX_LABEL_LENGTH)
  );
}

export function buildImportedText(
  parsedNote: ParsedNote,
  noteId: string,
): Omit<NoteText, 'conversionId'> {
  const lines = parsedNote.details
    ? parsedNote.lines
    : trimBlankLines(parsedNote.lines).map(trimLineEnd).map(linkWebAddresses);
  const fullTitle = parsedNote.title
    .split(/[\r\n]+/)
    .map((part) => part.trim())
    .join(' ')
    .trim();
  const title = truncateText(fullTitle, MAX_TITLE_LENGTH);
  const contentLines = title === fullTitle ? lines : [createTextLine(fullTitle), ...lines];

  const isChecklist = lines.some(hasText) ? isTaskList(lines) : parsedNote.details?.isChecklist;
  if (isChecklist) return buildChecklist(title, contentLines.filter(hasText), noteId);
  const body = createDocument(convertLinesToBlocks(contentLines));
  return { title, isChecklist: false, body, checklistItems: [] };
}

/** A checklist has no body, so a line without a checkbox becomes the title or an open item. */
function buildChecklist(
  title: string,
  lines: TextLine[],
  noteId: string,
): Omit<NoteText, 'conversionId'> {
  const [firstLine] = lines;
  const heading = firstLine && !hasCheckbox(firstLine) ? getItemText(firstLine) : null;
  const isHeadingTitle =
    heading !== null && heading.length <= MAX_TITLE_LENGTH && (title === '' || title === heading);
  return {
    title: isHeadingTitle ? heading : title,
    isChecklist: true,
    body: createDocument(),
    checklistItems: lines.slice(isHeadingTitle ? 1 : 0).map((line, order) => ({
      id: deriveId(noteId, 'item', order),
      text: getItemText(line),
      done: line.isChecked ?? false,
      order,
    })),
  };
}

function hasCheckbox(line: TextLine | undefined): boolean {
  return typeof line?.isChecked === 'boolean';
}

function getItemText({ inlineNodes }: TextLine): string {
  return getPlainText(spellOutLinks({ type: 'paragraph', content: inlineNodes }))
    .replace(/\n/g, ' ')
    .trim();
}

function trimLineEnd(line: TextLine): TextLine {
  const lastNode = line.inlineNodes.at(-1);
  if (lastNode?.text === undefined) return line;
  const inlineNodes = line.inlineNodes.slice(0, -1);
  const text = lastNode.text.trimEnd();
  return {
    ...line,
    inlineNodes: text === '' ? inlineNodes : [...inlineNodes, { ...lastNode, text }],
  };
}

function trimBlankLines(lines: TextLine[]): TextLine[] {
  const textFlags = lines.map(hasText);
  return lines.slice(Math.max(0, textFlags.indexOf(true)), textFlags.lastIndexOf(true) + 1);
}
