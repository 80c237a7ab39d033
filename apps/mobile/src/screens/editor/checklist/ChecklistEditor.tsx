import { type ReactElement, type Ref, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { useStore } from 'zustand';

import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { PlusIcon } from '../../../components/icons';
import { ProgressBar } from '../../../components/ProgressBar';
import { buildChecklistPreview } from '../../../domain/note/notePreview';
import type { EditorSession } from '../../../services/editor/editorSession';
import type { NotePalette } from '../../../theme/notePalettes';
import { MIN_TOUCH_TARGET, spacing } from '../../../theme/tokens';
import { EDITOR_TEXT_INSET } from '../editorLayout';
import { ChecklistRow } from './ChecklistRow';
import { useChecklistActions } from './useChecklistActions';
import { useFocusedItemScroll } from './useFocusedItemScroll';

export interface ChecklistEditorHandle {
  focus(): void;
}

interface ChecklistEditorProps {
  ref: Ref<ChecklistEditorHandle>;
  session: EditorSession;
  isEditable: boolean;
  palette: NotePalette;
}

const INITIAL_ROW_COUNT = 20;
/** Up to this length, the row that Enter adds mounts at once and receives the next keystroke. */
const MAX_SYNCHRONOUS_ROW_COUNT = 200;

export function ChecklistEditor({
  ref,
  session,
  isEditable,
  palette,
}: ChecklistEditorProps): ReactElement {
  const items = useStore(session.store, (state) => state.draft.checklistItems);
  const { actions, focusRequest, selectedItemId } = useChecklistActions(session);
  const { doneCount, totalCount } = buildChecklistPreview(items);
  const { listRef, viewportRef, selectedInputRef, revealItem } = useFocusedItemScroll();
  const shouldMountAllRows = focusRequest !== null && items.length <= MAX_SYNCHRONOUS_ROW_COUNT;

  useImperativeHandle(ref, () => ({ focus: actions.focusFirstItem }));

  const addButton = (
    <AppPressable aria-label="Add item" style={styles.addButton} onPress={actions.addItem}>
      <PlusIcon size={22} color={palette.foreground} />
      <AppText style={{ color: palette.foreground }}>Add item</AppText>
    </AppPressable>
  );

  return (
    <>
      <View style={styles.progress}>
        <ProgressBar
          label="Checklist progress"
          progress={doneCount / Math.max(1, totalCount)}
          barColour={palette.foreground}
          style={styles.fill}
        />
        <AppText
          variant="chip"
          style={{ color: palette.foreground }}
        >{`${doneCount} of ${totalCount} done`}</AppText>
      </View>
      <View
        ref={viewportRef}
        style={styles.fill}
        onLayout={() => revealItem(items.findIndex(({ id }) => id === selectedItemId))}
      >
        <ReorderableList
          ref={listRef}
          shouldUpdateActiveItem
          data={items}
          keyExtractor={(item) => item.id}
          initialNumToRender={shouldMountAllRows ? items.length : INITIAL_ROW_COUNT}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          style={styles.fill}
          ListFooterComponent={isEditable ? addButton : null}
          renderItem={({ item, index }) => (
            <ChecklistRow
              item={item}
              index={index}
              palette={palette}
              isEditable={isEditable}
              focusRequest={focusRequest?.itemId === item.id ? focusRequest : null}
              isSelected={item.id === selectedItemId}
              actions={actions}
              selectedInputRef={selectedInputRef}
              onSelectedLayout={revealItem}
            />
          )}
          onReorder={({ from, to }) => actions.reorderItem(from, to)}
          // Only a row that was just added at the end has no layout yet.
          onScrollToIndexFailed={() => listRef.current?.scrollToEnd({ animated: false })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: EDITOR_TEXT_INSET,
    paddingVertical: spacing.sm,
  },
  addButton: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 11,
    marginBottom: spacing.xl,
    paddingHorizontal: EDITOR_TEXT_INSET - 1,
  },
});
