import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import type { EditorSession } from '../../services/editor/editorSession';
import { useAppTheme } from '../../theme/useAppTheme';
import { EditorChipRow } from './EditorChipRow';
import type { EditorSheetName } from './EditorSheets';
import { TitleInput } from './TitleInput';

interface NoteHeadingProps {
  session: EditorSession;
  isEditable: boolean;
  onTitleFocus(): void;
  onTitleSubmit(): void;
  onOpenSheet(name: EditorSheetName): void;
}

/** With less height above the keyboard, as on a phone in landscape, the text needs all of it. */
const MIN_VISIBLE_HEIGHT = 380;

/** The title and the chips under it. */
export function NoteHeading({
  session,
  isEditable,
  onTitleFocus,
  onTitleSubmit,
  onOpenSheet,
}: NoteHeadingProps): ReactElement {
  const note = useStore(session.store, (state) => state.note);
  const palette = useAppTheme().notePalettes[note.colour];
  const [isTitleFocused, setIsTitleFocused] = useState(false);
  const windowHeight = useWindowDimensions().height;
  const keyboard = useKeyboardState();
  const isHidden =
    keyboard.isVisible && !isTitleFocused && windowHeight - keyboard.height < MIN_VISIBLE_HEIGHT;

  return (
    <View style={isHidden && styles.hidden}>
      <TitleInput
        session={session}
        isEditable={isEditable}
        placeholderColour={palette.foreground}
        onFocus={() => {
          setIsTitleFocused(true);
          onTitleFocus();
        }}
        onBlur={() => setIsTitleFocused(false)}
        onSubmit={onTitleSubmit}
      />
      {isEditable && <EditorChipRow note={note} onOpenSheet={onOpenSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
