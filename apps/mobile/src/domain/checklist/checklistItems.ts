import type { IdGenerator } from '../deriveId';
import type { ChecklistItem } from '../note/noteSnapshot';

export type ItemContent = Pick<ChecklistItem, 'text' | 'done'>;

/** An optional bullet, then an optional box: "- [x] ", "* ", "[ ] " or "☑ ". */
const LINE_MARKER = /^\s*(?:[-*•]\s+)?(?:(\[[xX]\](?=\s|$)|[☑☒✅]\ufe0f?)|\[ ?\]|☐)?\s*/;

export function parseChecklistLine(line: string): ItemContent {
  const [marker = '', tickedBox] = LINE_MARKER.exec(line) ?? [];
  return { text: line.slice(marker.length).trimEnd(), done: tickedBox !== undefined };
}

export function insertItems(
  items: ChecklistItem[],
  index: number,
  contents: ItemContent[],
  generateId: IdGenerator,
): ChecklistItem[] {
  const newItems = contents.map((content) => ({ id: generateId(), ...content, order: 0 }));
  return renumberItems([...items.slice(0, index), ...newItems, ...items.slice(index)]);
}

export function updateItem(
  items: ChecklistItem[],
  itemId: string,
  changes: Partial<ItemContent>,
): ChecklistItem[] {
  return items.map((item) => (item.id === itemId ? { ...item, ...changes } : item));
}

/** Each line break in `text`, typed or pasted, starts a new item. */
export function setItemText(
  items: ChecklistItem[],
  itemId: string,
  text: string,
  generateId: IdGenerator,
): ChecklistItem[] {
  const [firstLine = '', ...otherLines] = text.split(/\r\n|\r|\n/);
  if (otherLines.length === 0) return updateItem(items, itemId, { text });
  const index = items.findIndex((item) => item.id === itemId);
  const item = items[index];
  const first = parseChecklistLine(firstLine);
  const addedContents = otherLines
    .filter((line, lineIndex) => line.trim() !== '' || lineIndex === otherLines.length - 1)
    .map(parseChecklistLine);
  // Enter at the start of an item moves its text down, and the tick belongs to the text.
  if (item?.done && item.text !== '' && text === `\n${item.text}`) {
    const clearedItems = updateItem(items, itemId, first);
    return insertItems(clearedItems, index + 1, [{ text: item.text, done: true }], generateId);
  }
  const updatedItems = updateItem(items, itemId, first.done ? first : { text: first.text });
  return insertItems(updatedItems, index + 1, addedContents, generateId);
}

export function removeItem(items: ChecklistItem[], itemId: string): ChecklistItem[] {
  return items.filter((item) => item.id !== itemId);
}

export function moveItem(
  items: ChecklistItem[],
  fromIndex: number,
  toIndex: number,
): ChecklistItem[] {
  const movedItems = [...items];
  movedItems.splice(Math.max(0, toIndex), 0, ...movedItems.splice(fromIndex, 1));
  return renumberItems(movedItems);
}

function renumberItems(items: ChecklistItem[]): ChecklistItem[] {
  return items.map((item, order) => (item.order === order ? item : { ...item, order }));
}
