import type { IdGenerator } from '../deriveId';
import type { ChecklistItem, NoteText } from '../note/noteSnapshot';
import { spellOutLinks } from '../richText/links';
import {
  appendBlocks,
  createDocument,
  getPlainText,
  isInlineNode,
  type RichTextNode,
} from '../richText/richText';
import { insertItems, type ItemContent, parseChecklistLine } from './checklistItems';

/** Makes one item per line of the body. A ticked box or a struck-through line makes a done item. */
export function convertToChecklist(note: NoteText, generateId: IdGenerator): NoteText {
  return {
    title: note.title,
    body: createDocument(),
    isChecklist: true,
    checklistItems: insertItems([], 0, extractItemContents(note.body), generateId),
    conversionId: generateId(),
  };
}

/** Makes a bulleted list in which done items are struck through. */
export function convertToBody(note: NoteText, generateId: IdGenerator): NoteText {
  const listItems = note.checklistItems
    .filter((item) => item.text.trim() !== '')
    .map(createListItem);
  return {
    title: note.title,
    body: createDocument(listItems.length > 0 ? [{ type: 'bulletList', content: listItems }] : []),
    isChecklist: false,
    checklistItems: [],
    conversionId: generateId(),
  };
}

/** Adds `blocks` to the end of the body, or as items to the end of a checklist. */
export function appendToNote<Note extends NoteText>(
  note: Note,
  blocks: RichTextNode[],
  generateId: IdGenerator,
): Note {
  if (!note.isChecklist) return { ...note, body: appendBlocks(note.body, blocks) };
  const items = note.checklistItems;
  return {
    ...note,
    checklistItems: insertItems(
      items,
      items.length,
      blocks.flatMap(extractItemContents),
      generateId,
    ),
  };
}

function extractItemContents(block: RichTextNode): ItemContent[] {
  const children = block.content ?? [];
  if (!children.some(isInlineNode)) return children.flatMap(extractItemContents);
  const isStruckThrough = children.every((child) =>
    child.marks?.some((mark) => mark.type === 'strike'),
  );
  return getPlainText(spellOutLinks(block))
    .split('\n')
    .map(parseChecklistLine)
    .filter((content) => content.text !== '')
    .map(({ text, done }) => ({ text, done: done || isStruckThrough }));
}

function createListItem({ text, done }: ChecklistItem): RichTextNode {
  const textNode = done
    ? { type: 'text', marks: [{ type: 'strike' }], text }
    : { type: 'text', text };
  return { type: 'listItem', content: [{ type: 'paragraph', content: [textNode] }] };
}
