import { type RefObject, useCallback, useRef } from 'react';
import type { FlatList, TextInput, View } from 'react-native';

import type { ChecklistItem } from '../../../domain/note/noteSnapshot';

/** Keeps the focused item in view when the keyboard shrinks the list, or the item grows. */
export function useFocusedItemScroll(): {
  listRef: RefObject<FlatList<ChecklistItem> | null>;
  viewportRef: RefObject<View | null>;
  selectedInputRef: RefObject<TextInput | null>;
  /** Does nothing unless the input of `selectedInputRef`, at `index`, has the focus. */
  revealItem(index: number): void;
} {
  const listRef = useRef<FlatList<ChecklistItem>>(null);
  const viewportRef = useRef<View>(null);
  const selectedInputRef = useRef<TextInput>(null);

  const revealItem = useCallback((index: number) => {
    // The list records a row's layout after the row's own layout event.
    requestAnimationFrame(() => {
      const input = selectedInputRef.current;
      if (!input?.isFocused()) return;
      viewportRef.current?.measureInWindow((_x, viewportY, _width, viewportHeight) =>
        input.measureInWindow((_inputX, inputY, _inputWidth, inputHeight) => {
          if (inputY + inputHeight > viewportY + viewportHeight)
            listRef.current?.scrollToIndex({ index, viewPosition: 1, animated: false });
        }),
      );
    });
  }, []);

  return { listRef, viewportRef, selectedInputRef, revealItem };
}
