import { useMemo, useState } from 'react';

import {
  insertItems,
  moveItem,
  removeItem,
  setItemText,
  updateItem,
} from '../../../domain/checklist/checklistItems';
import type { ChecklistItem } from '../../../domain/note/noteSnapshot';
import { useServices } from '../../../hooks/useServices';
import type { EditorSession } from '../../../services/editor/editorSession';

export interface ChecklistActions {
  addItem(): void;
  /** Adds an item if there is none. */
  focusFirstItem(): void;
  selectItem(item: ChecklistItem): void;
  changeText(item: ChecklistItem, text: string): void;
  toggleDone(item: ChecklistItem): void;
  /** Backspace in an empty item: removes it and moves the caret to the previous item. */
  deleteBackwards(item: ChecklistItem): void;
  deleteItem(item: ChecklistItem): void;
  reorderItem(fromIndex: number, toIndex: number): void;
}

/** Cleared as soon as the item has the focus. */
export interface FocusRequest {
  itemId: string;
  selection: { start: number; end: number };
}

export function useChecklistActions(session: EditorSession): {
  actions: ChecklistActions;
  focusRequest: FocusRequest | null;
  /** The item that last had the focus. */
  selectedItemId: string | null;
} {
  const { notes, toasts, adapters } = useServices();
  const [focusRequest, setFocusRequest] = useState<FocusRequest | null>(null);
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);

  const actions = useMemo((): ChecklistActions => {
    const { generateId, haptics } = adapters;
    const getItems = (): ChecklistItem[] => session.store.getState().draft.checklistItems;
    const getIndex = (item: ChecklistItem): number =>
      getItems().findIndex(({ id }) => id === item.id);
    const setItems = (checklistItems: ChecklistItem[]): void =>
      session.updateDraft({ checklistItems });

    function focusItem(index: number, caretPosition: 'start' | 'end' = 'end'): void {
      const item = getItems()[index];
      if (!item) return;
      const offset = caretPosition === 'start' ? 0 : item.text.length;
      setSelectedItemId(item.id);
      setFocusRequest({ itemId: item.id, selection: { start: offset, end: offset } });
    }

    /** Edits the stored note, because the editor may have closed before Undo is pressed. */
    async function restoreItem({ text, done }: ChecklistItem, index: number): Promise<void> {
      await session.saveNow();
      await notes.editNote(session.store.getState().note.id, (note) =>
        note.isChecklist
          ? {
              ...note,
              checklistItems: insertItems(note.checklistItems, index, [{ text, done }], generateId),
            }
          : note,
      );
    }

    function addItem(): void {
      const itemCount = getItems().length;
      setItems(insertItems(getItems(), itemCount, [{ text: '', done: false }], generateId));
      focusItem(itemCount);
    }

    return {
      addItem,
      focusFirstItem: () => (getItems().length === 0 ? addItem() : focusItem(0)),
      selectItem(item) {
        setSelectedItemId(item.id);
        setFocusRequest(null);
      },
      changeText(item, text) {
        const previousCount = getItems().length;
        setItems(setItemText(getItems(), item.id, text, generateId));
        const addedCount = getItems().length - previousCount;
        const isEnterKey = text.length === item.text.length + 1;
        if (addedCount > 0) focusItem(getIndex(item) + addedCount, isEnterKey ? 'start' : 'end');
      },
      toggleDone(item) {
        haptics.playSelection();
        setItems(updateItem(getItems(), item.id, { done: !item.done }));
      },
      deleteBackwards(item) {
        const index = getIndex(item);
        setItems(removeItem(getItems(), item.id));
        focusItem(Math.max(0, index - 1));
      },
      deleteItem(item) {
        const index = getIndex(item);
        setItems(removeItem(getItems(), item.id));
        if (item.text !== '') toasts.showUndo('Item deleted', () => restoreItem(item, index));
      },
      reorderItem: (fromIndex, toIndex) => setItems(moveItem(getItems(), fromIndex, toIndex)),
    };
  }, [session, notes, toasts, adapters]);

  return { actions, focusRequest, selectedItemId };
}
