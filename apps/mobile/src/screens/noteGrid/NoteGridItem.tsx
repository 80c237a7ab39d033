import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { CheckIcon } from '../../components/icons';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { NoteCardFace, type NoteCardFaceProps } from './NoteCardFace';

const SELECT_ACTIONS = [{ name: 'longpress', label: 'Select' }];

interface NoteGridItemProps extends NoteCardFaceProps {
  isSelected?: boolean;
  /** The note is open in the editor pane. */
  isOpen?: boolean;
  onPress(noteId: string): void;
  onLongPress?(noteId: string): void;
}

export const NoteGridItem = memo(function NoteGridItem({
  isSelected = false,
  isOpen = false,
  onPress,
  onLongPress,
  ...faceProps
}: NoteGridItemProps): ReactElement {
  const { colours } = useAppTheme();
  const styles = useStyles();
  const noteId = faceProps.note.id;
  const selectNote = onLongPress && (() => onLongPress(noteId));
  return (
    <AppPressable
      testID="note-card"
      aria-selected={isSelected}
      accessibilityActions={selectNote && SELECT_ACTIONS}
      onAccessibilityAction={selectNote}
      delayLongPress={350}
      onPress={() => onPress(noteId)}
      onLongPress={selectNote}
      pressedStyle={styles.pressed}
    >
      <NoteCardFace {...faceProps} isOutlined={isSelected || isOpen} />
      {isSelected && (
        <View style={styles.checkmark}>
          <CheckIcon size={14} strokeWidth={3.5} color={colours.onAccent} />
        </View>
      )}
    </AppPressable>
  );
});

const useStyles = createThemedStyles(({ colours }) => ({
  pressed: { opacity: 0.85, transform: [{ scale: 0.98 }] },
  checkmark: {
    position: 'absolute',
    top: -7,
    right: -6,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colours.background,
    borderRadius: radii.pill,
    backgroundColor: colours.accent,
  },
}));
