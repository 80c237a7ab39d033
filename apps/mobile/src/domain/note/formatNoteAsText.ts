import { spellOutLinks } from '../richText/links';
import { getPlainText, type RichTextNode } from '../richText/richText';
import type { NoteText } from './noteSnapshot';

/** The text for Share and Copy. Lists keep their markers, and links their addresses. */
export function formatNoteAsText(note: NoteText): string {
  const content = note.isChecklist
    ? note.checklistItems
        .filter((item) => item.text.trim() !== '')
        .map((item) => `- [${item.done ? 'x' : ' '}] ${item.text}`)
        .join('\n')
    : formatChildren(spellOutLinks(note.body));
  return `${note.title}\n\n${content}`.trim();
}

function formatChildren({ content = [] }: RichTextNode): string {
  return content.map(formatBlock).join('\n');
}

function formatBlock(block: RichTextNode): string {
  if (block.type !== 'bulletList' && block.type !== 'orderedList') return getPlainText(block);
  const startNumber = Number(block.attrs?.start ?? 1);
  const items = (block.content ?? []).map((item, index) => {
    const marker = block.type === 'bulletList' ? '- ' : `${startNumber + index}. `;
    return marker + formatChildren(item).replace(/\n/g, `\n${' '.repeat(marker.length)}`);
  });
  return items.join('\n');
}
