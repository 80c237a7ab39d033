import type { RichTextNode } from '../richText/richText';
import { appendText, type TextLine } from './textLines';

/** Leaves out the punctuation of the surrounding sentence, but keeps balanced parentheses. */
const WEB_ADDRESS =
  /(https?:\/\/(?:[^\s<>"()，。]|\([^\s()]*\)){0,2000}(?:[^\s<>"()，。.,;:!?'’”\]]|\([^\s()]*\)))/i;

/** Turns the web addresses in the plain text of `line` into links. */
export function linkWebAddresses(line: TextLine): TextLine {
  return { ...line, inlineNodes: line.inlineNodes.flatMap(splitAtAddresses) };
}

function splitAtAddresses(node: RichTextNode): RichTextNode[] {
  const { text, marks = [] } = node;
  if (!text?.includes('://') || marks.some(({ type }) => type === 'link' || type === 'code'))
    return [node];
  const nodes: RichTextNode[] = [];
  text.split(WEB_ADDRESS).forEach((part, index) => {
    const isAddress = index % 2 === 1;
    appendText(
      nodes,
      part,
      isAddress ? [{ type: 'link', attrs: { href: part } }, ...marks] : marks,
    );
  });
  return nodes;
}
