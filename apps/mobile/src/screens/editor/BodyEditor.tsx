import { type ReactElement, type RefObject, useCallback, useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import {
  createDocumentFromText,
  getPlainText,
  type RichTextDocument,
} from '../../domain/richText/richText';
import { isSupportedDocument } from '../../domain/richText/richTextSchema';
import { useNativeViews } from '../../hooks/useNativeViews';
import type { FormatState, RichTextEditorHandle } from '../../platform/richTextEditor';
import type { EditorSession } from '../../services/editor/editorSession';
import { spacing, textVariants } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { EDITOR_TEXT_INSET } from './editorLayout';

interface BodyEditorProps {
  session: EditorSession;
  editorRef: RefObject<RichTextEditorHandle | null>;
  isEditable: boolean;
  placeholderColour: string;
  onFormatStateChange(state: FormatState): void;
}

export function BodyEditor({
  session,
  editorRef,
  isEditable,
  placeholderColour,
  onFormatStateChange,
}: BodyEditorProps): ReactElement {
  const { RichTextEditor } = useNativeViews();
  const { colours } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const body = useStore(session.store, (state) => state.draft.body);
  const isSupported = useMemo(() => isSupportedDocument(body), [body]);
  const updateBody = useCallback(
    (editedBody: RichTextDocument) => session.updateDraft({ body: editedBody }),
    [session],
  );

  // The editor would load this body as an empty page, and autosave would then erase the note.
  if (!isSupported) {
    const text = getPlainText(body);
    const convertAction = {
      label: 'Edit as plain text',
      onPress: () => updateBody(createDocumentFromText(text)),
    };
    return (
      <ScrollView contentContainerStyle={styles.fallback}>
        <Banner
          tone="warning"
          message="This note has formatting that this version of Inkfold can’t edit."
          action={isEditable ? convertAction : undefined}
        />
        <AppText selectable>{text}</AppText>
      </ScrollView>
    );
  }
  return (
    <RichTextEditor
      ref={editorRef}
      document={body}
      isEditable={isEditable}
      appearance={{
        textColour: colours.text,
        secondaryColour: placeholderColour,
        accentColour: colours.accent,
        fontSize: textVariants.body.fontSize * fontScale,
        horizontalPadding: EDITOR_TEXT_INSET,
      }}
      onChange={updateBody}
      onFormatStateChange={onFormatStateChange}
    />
  );
}

const styles = StyleSheet.create({
  fallback: { gap: spacing.md, paddingHorizontal: EDITOR_TEXT_INSET, paddingVertical: spacing.sm },
});
