import { Parser } from 'htmlparser2';

import { isOpenableUrl } from '../richText/links';
import type { RichTextMark } from '../richText/richText';
import {
  type Attributes,
  getCheckboxState,
  getElementMarks,
  getHeadingLevel,
  isHiddenElement,
} from './elementStyle';
import { LineBuffer } from './lineBuffer';
import {
  getCheckboxSymbol,
  type ListItemReference,
  type ListReference,
  type TextLine,
} from './textLines';

/** Receives the target of an image or link that is no web address; returns whether it was attached. */
export type FileReferenceHandler = (reference: string, usage: 'image' | 'link') => boolean;

interface ElementContext {
  marks: RichTextMark[];
  headingLevel: number | null;
  list: ListReference | null;
  listItems: ListItemReference[];
  isPreformatted: boolean;
  isHidden: boolean;
  isInCell: boolean;
  /** The number of finished lines when the element opened. */
  initialLineCount: number;
}

const BLOCK_TAG_NAMES = new Set(
  `address article aside blockquote caption center dd details div dl dt figcaption figure footer
   h1 h2 h3 h4 h5 h6 header hr li main nav ol p pre section summary table tr ul`.split(/\s+/),
);
/** Keeps a body well inside `MAX_BODY_DEPTH`. Deeper items join the list at this depth. */
const MAX_LIST_DEPTH = 20;

const ROOT_CONTEXT: ElementContext = {
  marks: [],
  headingLevel: null,
  list: null,
  listItems: [],
  isPreformatted: false,
  isHidden: false,
  isInCell: false,
  initialLineCount: 0,
};

/** Parses HTML or Evernote's ENML. Unsupported elements keep their text; a table row is one line. */
export function parseHtmlLines(html: string, attachFile?: FileReferenceHandler): TextLine[] {
  const lines: TextLine[] = [];
  const buffer = new LineBuffer();
  const parentContexts: ElementContext[] = [];
  let context = ROOT_CONTEXT;

  function endLine(): void {
    const { headingLevel, listItems } = context;
    lines.push({ ...buffer.takeContent(), headingLevel, listItems });
  }

  function separateBlocks(): void {
    if (context.isInCell) buffer.requestSeparator('\n');
    else if (buffer.hasText) endLine();
    else buffer.discardWhiteSpace();
  }

  function addText(text: string): void {
    if (context.isHidden) return;
    const segments = text.split(/\r\n|\r|\n/);
    segments.forEach((segment, index) => {
      if (context.isPreformatted) {
        if (index > 0) endLine();
        buffer.addText(segment, context.marks);
        return;
      }
      // White space around a line end only formats the source.
      if (index > 0) buffer.requestSeparator(' ');
      const startTrimmed = index > 0 ? segment.trimStart() : segment;
      const trimmed = index < segments.length - 1 ? startTrimmed.trimEnd() : startTrimmed;
      buffer.addText(trimmed, context.marks);
    });
  }

  function addBreak(): void {
    if (context.isInCell) buffer.requestSeparator('\n');
    else if (buffer.isChecked !== null && context.listItems.length === 0) endLine();
    else buffer.addBreak();
  }

  function addCheckbox(isChecked: boolean): void {
    separateBlocks();
    if (context.isInCell) buffer.addText(getCheckboxSymbol(isChecked), []);
    else buffer.isChecked = isChecked;
  }

  /** The editor shows no inline images, and a remote image must never be fetched. */
  function addImage({ src = '', alt = '' }: Attributes): void {
    if (isOpenableUrl(src)) buffer.addText(alt || src, getElementMarks('a', { href: src }, []));
    else if (!attachFile?.(src, 'image')) buffer.addText(alt, context.marks);
  }

  function openElement(tagName: string, attributes: Attributes): void {
    if (BLOCK_TAG_NAMES.has(tagName)) separateBlocks();
    parentContexts.push(context);
    context = createContext(tagName, attributes, context, lines);
    if (context.isHidden) return;

    const isChecked = getCheckboxState(tagName, attributes);
    if (isChecked !== null) addCheckbox(isChecked);
    else if (tagName === 'br') addBreak();
    else if (tagName === 'img') addImage(attributes);
    else if (isCell(tagName)) buffer.requestSeparator(' | ');
    else if (tagName === 'a' && attributes.href && !isOpenableUrl(attributes.href)) {
      attachFile?.(attributes.href, 'link');
    }
  }

  function closeElement(tagName: string): void {
    if (BLOCK_TAG_NAMES.has(tagName)) {
      const isLine = !buffer.isEmpty || buffer.isChecked !== null || /^(p|li|h\d)$/.test(tagName);
      const isOutsideFlow = context.isInCell || context.isHidden;
      if (isLine && !isOutsideFlow && lines.length === context.initialLineCount) endLine();
      else separateBlocks();
    }
    context = parentContexts.pop() ?? ROOT_CONTEXT;
  }

  const handler = { onopentag: openElement, onclosetag: closeElement, ontext: addText };
  new Parser(handler, { recognizeSelfClosing: true }).end(html);
  separateBlocks();
  return lines;
}

function isCell(tagName: string): boolean {
  return tagName === 'td' || tagName === 'th';
}

function createContext(
  tagName: string,
  attributes: Attributes,
  parent: ElementContext,
  lines: TextLine[],
): ElementContext {
  return {
    ...parent,
    ...getListContext(tagName, attributes, parent, lines.at(-1)?.listItems ?? []),
    marks: getElementMarks(tagName, attributes, parent.marks),
    headingLevel: getHeadingLevel(tagName) ?? parent.headingLevel,
    isPreformatted: parent.isPreformatted || tagName === 'pre',
    isHidden: parent.isHidden || isHiddenElement(tagName, attributes),
    isInCell: parent.isInCell || isCell(tagName),
    initialLineCount: lines.length,
  };
}

function getListContext(
  tagName: string,
  { start = '' }: Attributes,
  parent: ElementContext,
  previousLineItems: ListItemReference[],
): Partial<ElementContext> | null {
  if (tagName === 'li') {
    const list = parent.listItems[MAX_LIST_DEPTH - 1]?.list ?? parent.list ?? { startNumber: null };
    return { list, listItems: [...parent.listItems.slice(0, MAX_LIST_DEPTH - 1), { list }] };
  }
  if (tagName !== 'ul' && tagName !== 'ol') return null;

  const startNumber = /^\d{1,9}$/.test(start) ? Number(start) : 1;
  // Evernote puts a nested list after its item, either directly or in an item without text.
  const ownerIndex = previousLineItems.findIndex((item) => item.list === parent.list);
  return {
    list: { startNumber: tagName === 'ol' ? startNumber : null },
    listItems: ownerIndex >= 0 ? previousLineItems.slice(0, ownerIndex + 1) : parent.listItems,
  };
}
