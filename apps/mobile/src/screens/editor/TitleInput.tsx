import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { MAX_TITLE_LENGTH } from '../../domain/note/noteLimits';
import type { EditorSession } from '../../services/editor/editorSession';
import { MIN_TOUCH_TARGET, spacing, textVariants } from '../../theme/tokens';
import { EDITOR_TEXT_INSET } from './editorLayout';

interface TitleInputProps {
  session: EditorSession;
  isEditable: boolean;
  placeholderColour: string;
  onFocus(): void;
  onBlur(): void;
  onSubmit(): void;
}

const MAX_VISIBLE_LINE_COUNT = 3;

export function TitleInput({
  session,
  isEditable,
  placeholderColour,
  onFocus,
  onBlur,
  onSubmit,
}: TitleInputProps): ReactElement {
  const title = useStore(session.store, (state) => state.draft.title);
  const titleOverflow = useStore(session.store, (state) => state.titleOverflow);
  const isNew = useStore(session.store, (state) => state.note.version === 0);
  const value = title + titleOverflow;

  function handleTextChange(text: string): void {
    // Some keyboards insert a line break instead of submitting.
    if (text.includes('\n') && text.replace('\n', '') === value) onSubmit();
    else session.setTitle(text);
  }
  return (
    <View style={styles.container}>
      <AppTextInput
        multiline
        // Android does not open the keyboard again for the body, so it has to stay open.
        submitBehavior="submit"
        aria-label="Title"
        placeholder="Title"
        placeholderTextColor={placeholderColour}
        returnKeyType="next"
        maxFontSizeMultiplier={1.5}
        autoFocus={isNew}
        readOnly={!isEditable}
        value={value}
        style={styles.input}
        onChangeText={handleTextChange}
        onFocus={onFocus}
        onBlur={onBlur}
        onSubmitEditing={onSubmit}
      />
      {titleOverflow !== '' && (
        <AppText role="alert" variant="footnote" colour="danger" style={styles.error}>
          A title can have up to {MAX_TITLE_LENGTH} characters. The rest will move to the note’s
          text.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xs, paddingHorizontal: EDITOR_TEXT_INSET },
  input: {
    ...textVariants.noteTitle,
    minHeight: MIN_TOUCH_TARGET,
    maxHeight: textVariants.noteTitle.lineHeight * MAX_VISIBLE_LINE_COUNT,
  },
  error: { marginBottom: spacing.sm },
});
