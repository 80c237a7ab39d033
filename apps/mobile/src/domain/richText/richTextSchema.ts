import { isInlineNode, type RichTextDocument, type RichTextNode } from './richText';

const MARK_TYPES = ['bold', 'italic', 'underline', 'strike', 'code', 'link'];
const BLOCK_TYPES = ['paragraph', 'heading', 'bulletList', 'orderedList'];

/** The editor shows an empty page for a document with one unsupported node, so check it first. */
export function isSupportedDocument(document: RichTextDocument): boolean {
  return hasChildrenOfTypes(document, BLOCK_TYPES);
}

function isSupportedNode(node: RichTextNode): boolean {
  if (node.marks?.some((mark) => !MARK_TYPES.includes(mark.type))) return false;
  switch (node.type) {
    case 'text':
      return Boolean(node.text);
    case 'hardBreak':
      return true;
    case 'paragraph':
    case 'heading':
      return (node.content ?? []).every((child) => isInlineNode(child) && isSupportedNode(child));
    case 'bulletList':
    case 'orderedList':
      return hasChildrenOfTypes(node, ['listItem']);
    case 'listItem':
      return node.content?.[0]?.type === 'paragraph' && hasChildrenOfTypes(node, BLOCK_TYPES);
    default:
      return false;
  }
}

function hasChildrenOfTypes({ content = [] }: RichTextNode, types: string[]): boolean {
  return (
    content.length > 0 &&
    content.every((child) => types.includes(child.type) && isSupportedNode(child))
  );
}
