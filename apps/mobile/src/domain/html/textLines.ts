import isEqual from 'fast-deep-equal';

import {
  createParagraph,
  getPlainText,
  type RichTextMark,
  type RichTextNode,
} from '../richText/richText';

/** Lists and their items are compared by object identity. */
export interface ListReference {
  /** Null for a bulleted list. */
  startNumber: number | null;
}

export interface ListItemReference {
  list: ListReference;
}

/** One paragraph or heading of a foreign document. */
export interface TextLine {
  inlineNodes: RichTextNode[];
  headingLevel: number | null;
  /** The list items that contain the line, outermost first. */
  listItems: ListItemReference[];
  /** Null if the line has no checkbox. */
  isChecked: boolean | null;
}

export function createTextLine(text: string, isChecked: boolean | null = null): TextLine {
  return {
    inlineNodes: createParagraph(text).content ?? [],
    headingLevel: null,
    listItems: [],
    isChecked,
  };
}

export function splitIntoLines(text: string): TextLine[] {
  return text.split(/\r\n|\r|\n/).map((lineText) => createTextLine(lineText));
}

export function getLineText(line: TextLine): string {
  return line.inlineNodes.map(getPlainText).join('');
}

export function hasText(line: TextLine): boolean {
  return getLineText(line).trim() !== '';
}

/** Rich text has no checkbox node, so a symbol keeps the state. */
export function getCheckboxSymbol(isChecked: boolean): string {
  return isChecked ? '☑ ' : '☐ ';
}

/** Extends the last node if it has the same marks, as ProseMirror does. */
export function appendText(nodes: RichTextNode[], text: string, marks: RichTextMark[] = []): void {
  if (text === '') return;
  const lastNode = nodes.at(-1);
  if (lastNode?.text !== undefined && isEqual(lastNode.marks ?? [], marks)) lastNode.text += text;
  else nodes.push(marks.length > 0 ? { type: 'text', text, marks } : { type: 'text', text });
}

export function convertLinesToBlocks(lines: TextLine[]): RichTextNode[] {
  const blocks: RichTextNode[] = [];
  const contentByReference = new Map<ListReference | ListItemReference, RichTextNode[]>();

  function openNode(
    reference: ListReference | ListItemReference,
    siblings: RichTextNode[],
    node: RichTextNode,
  ): RichTextNode[] {
    let content = contentByReference.get(reference);
    if (!content) {
      content = [];
      contentByReference.set(reference, content);
      siblings.push({ ...node, content });
    }
    return content;
  }

  for (const line of lines) {
    let siblings = blocks;
    for (const item of line.listItems) {
      // The editor requires a list item to start with a paragraph.
      if (siblings !== blocks && siblings.length === 0) siblings.push(createParagraph(''));
      const itemNodes = openNode(item.list, siblings, createListNode(item.list));
      siblings = openNode(item, itemNodes, { type: 'listItem' });
    }
    const startsListItem = siblings !== blocks && siblings.length === 0;
    siblings.push(createTextBlock(startsListItem ? { ...line, headingLevel: null } : line));
  }
  return blocks;
}

function createListNode({ startNumber }: ListReference): RichTextNode {
  return startNumber === null
    ? { type: 'bulletList' }
    : { type: 'orderedList', attrs: { start: startNumber } };
}

function createTextBlock({ inlineNodes, headingLevel, isChecked }: TextLine): RichTextNode {
  const content: RichTextNode[] = [];
  if (isChecked !== null) appendText(content, getCheckboxSymbol(isChecked));
  for (const node of inlineNodes) {
    if (node.text === undefined) content.push(node);
    else appendText(content, node.text, node.marks);
  }
  const block =
    headingLevel === null
      ? { type: 'paragraph' }
      : { type: 'heading', attrs: { level: headingLevel } };
  return content.length > 0 ? { ...block, content } : block;
}
