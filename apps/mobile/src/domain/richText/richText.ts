/** The ProseMirror JSON that the editor reads and writes. */
export interface RichTextNode {
  /** One of doc, paragraph, heading, bulletList, orderedList, listItem, hardBreak and text. */
  type: string;
  attrs?: Record<string, unknown>;
  content?: RichTextNode[];
  marks?: RichTextMark[];
  text?: string;
}

export interface RichTextMark {
  /** One of bold, italic, underline, strike, code and link (with `attrs.href`). */
  type: string;
  attrs?: Record<string, unknown>;
}

export interface RichTextDocument {
  type: 'doc';
  content: RichTextNode[];
}

export function createParagraph(text: string): RichTextNode {
  // ProseMirror rejects a text node whose text is empty.
  return text === ''
    ? { type: 'paragraph' }
    : { type: 'paragraph', content: [{ type: 'text', text }] };
}

export function createDocument(blocks: RichTextNode[] = []): RichTextDocument {
  return { type: 'doc', content: blocks.length > 0 ? blocks : [createParagraph('')] };
}

/** Makes one paragraph per line of `text`. */
export function createDocumentFromText(text: string): RichTextDocument {
  return createDocument(text.split(/\r\n|\r|\n/).map(createParagraph));
}

/** Returns the text of `node` with one line per paragraph, heading or hard break. */
export function getPlainText(node: RichTextNode): string {
  if (node.type === 'hardBreak') return '\n';
  if (node.content === undefined) return node.text ?? '';
  const separator = node.content.some(isInlineNode) ? '' : '\n';
  return node.content.map(getPlainText).join(separator);
}

export function isInlineNode(node: RichTextNode): boolean {
  return node.type === 'text' || node.type === 'hardBreak';
}

export function isDocumentBlank(document: RichTextDocument): boolean {
  return getPlainText(document).trim() === '';
}

export function appendBlocks(document: RichTextDocument, blocks: RichTextNode[]): RichTextDocument {
  return createDocument(isDocumentBlank(document) ? blocks : [...document.content, ...blocks]);
}
