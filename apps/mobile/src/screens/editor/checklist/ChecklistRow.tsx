import { memo, type ReactElement, type RefObject, useLayoutEffect } from 'react';
import { StyleSheet, type TextInput, type TextInputKeyPressEvent, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { AppPressable } from '../../../components/AppPressable';
import { AppTextInput } from '../../../components/AppTextInput';
import { IconButton } from '../../../components/IconButton';
import { CheckIcon, GripVerticalIcon, XIcon } from '../../../components/icons';
import type { ChecklistItem } from '../../../domain/note/noteSnapshot';
import type { NotePalette } from '../../../theme/notePalettes';
import { MIN_TOUCH_TARGET, radii, shadows, spacing, textVariants } from '../../../theme/tokens';
import type { ChecklistActions, FocusRequest } from './useChecklistActions';

interface ChecklistRowProps {
  item: ChecklistItem;
  index: number;
  palette: NotePalette;
  isEditable: boolean;
  isSelected: boolean;
  /** Null unless the request is for this item. */
  focusRequest: FocusRequest | null;
  actions: ChecklistActions;
  /** Refers to this row's input while `isSelected` is true. */
  selectedInputRef: RefObject<TextInput | null>;
  onSelectedLayout(index: number): void;
}

const REORDER_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

export const ChecklistRow = memo(function ChecklistRow({
  item,
  index,
  palette,
  isEditable,
  isSelected,
  focusRequest,
  actions,
  selectedInputRef,
  onSelectedLayout,
}: ChecklistRowProps): ReactElement {
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const itemName = item.text || 'empty item';

  useLayoutEffect(() => {
    if (focusRequest) selectedInputRef.current?.focus();
  }, [focusRequest, selectedInputRef]);

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key !== 'Backspace' || item.text !== '') return;
    // Otherwise the same key press deletes a character of the item that receives the focus.
    event.preventDefault();
    actions.deleteBackwards(item);
  }

  return (
    <View
      onLayout={() => isSelected && onSelectedLayout(index)}
      style={[
        styles.row,
        isDragged && { backgroundColor: palette.fill, boxShadow: shadows.floating },
      ]}
    >
      <AppPressable
        role="checkbox"
        aria-checked={item.done}
        aria-label={itemName}
        disabled={!isEditable}
        style={styles.checkboxTarget}
        onPress={() => actions.toggleDone(item)}
      >
        <View
          style={[
            styles.checkbox,
            { borderColor: palette.foreground },
            item.done && { backgroundColor: palette.foreground },
          ]}
        >
          {item.done && <CheckIcon size={14} strokeWidth={3.5} color={palette.fill} />}
        </View>
      </AppPressable>
      <AppTextInput
        multiline
        ref={isSelected ? selectedInputRef : undefined}
        aria-label={`Item ${index + 1}`}
        scrollEnabled={false}
        readOnly={!isEditable}
        value={item.text}
        selection={focusRequest?.selection}
        style={[
          styles.input,
          item.done && { color: palette.foreground, textDecorationLine: 'line-through' },
        ]}
        onChangeText={(text) => actions.changeText(item, text)}
        onFocus={() => actions.selectItem(item)}
        onKeyPress={handleKeyPress}
      />
      {isEditable && (
        <View style={styles.buttons}>
          {isSelected && (
            <IconButton
              icon={XIcon}
              iconSize={17}
              iconColour={palette.foreground}
              label={`Delete ${itemName}`}
              onPress={() => actions.deleteItem(item)}
            />
          )}
          <IconButton
            icon={GripVerticalIcon}
            iconSize={18}
            iconColour={palette.foreground}
            label={`Reorder ${itemName}`}
            accessibilityActions={REORDER_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.reorderItem(
                index,
                nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1,
              )
            }
            onPressIn={startDrag}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginLeft: spacing.sm,
    marginRight: spacing.xs,
    borderRadius: radii.md,
  },
  checkboxTarget: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkbox: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: 10,
    lineHeight: textVariants.body.lineHeight,
  },
  buttons: { flexDirection: 'row', opacity: 0.7 },
});
