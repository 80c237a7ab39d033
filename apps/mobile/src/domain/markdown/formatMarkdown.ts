import { getPlainText, type RichTextNode } from '../richText/richText';
import { formatInlineNodes } from './formatInlineMarkdown';

/** Markdown has no empty paragraph. */
const BLANK_LINE = '&nbsp;';
/** Without it, two adjacent lists would parse as one. */
const LIST_SEPARATOR = '\n\n<!-- -->\n\n';

/** Returns Markdown that `convertMarkdownToBlocks` parses back into `blocks`. */
export function formatMarkdown(blocks: RichTextNode[], isListItem = false): string {
  return blocks
    .map((block, index) => getSeparator(blocks[index - 1], block, isListItem) + formatBlock(block))
    .join('');
}

export function formatTaskList(items: { text: string; done: boolean }[]): string {
  return items
    .filter(({ text }) => text.trim() !== '')
    .map(
      ({ text, done }) =>
        `- [${done ? 'x' : ' '}] ${formatInlineNodes([{ type: 'text', text }], 'paragraph')}`,
    )
    .join('\n');
}

function getSeparator(
  previous: RichTextNode | undefined,
  block: RichTextNode,
  isListItem: boolean,
): string {
  if (!previous) return '';
  if (!isList(block)) return '\n\n';
  if (isList(previous)) return LIST_SEPARATOR;
  // Only a list that starts at 1 can follow a paragraph without a blank line.
  return isListItem && getStartNumber(block) === 1 ? '\n' : '\n\n';
}

function formatBlock(block: RichTextNode): string {
  const { content = [] } = block;
  if (isList(block))
    return content.map((item, index) => formatListItem(block, item, index)).join('\n');
  const text =
    getPlainText(block).trim() === '' ? BLANK_LINE : formatInlineNodes(content, block.type);
  return block.type === 'heading' ? `${'#'.repeat(Number(block.attrs?.level ?? 1))} ${text}` : text;
}

function formatListItem(list: RichTextNode, item: RichTextNode, index: number): string {
  const marker = list.type === 'bulletList' ? '- ' : `${getStartNumber(list) + index}. `;
  return (
    marker +
    formatMarkdown(item.content ?? [], true).replace(/\n(?!\n)/g, `\n${' '.repeat(marker.length)}`)
  );
}

function isList({ type }: RichTextNode): boolean {
  return type === 'bulletList' || type === 'orderedList';
}

function getStartNumber(list: RichTextNode): number {
  return Number(list.attrs?.start ?? 1);
}
