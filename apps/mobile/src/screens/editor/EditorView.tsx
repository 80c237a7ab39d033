import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { NoteBackdrop } from '../../components/noteSurface/NoteBackdrop';
import { useHardwareBack } from '../../components/useHardwareBack';
import { useActionRunner } from '../../hooks/useActionRunner';
import type { RichTextEditorHandle } from '../../platform/richTextEditor';
import type { EditorSession } from '../../services/editor/editorSession';
import { MAX_CONTENT_WIDTH } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { BodyEditor } from './BodyEditor';
import { ChecklistEditor, type ChecklistEditorHandle } from './checklist/ChecklistEditor';
import { EditorBanners } from './EditorBanners';
import { EditorFooter } from './EditorFooter';
import { EditorHeader, type EditorNavigationProps } from './EditorHeader';
import { EditorHeaderButtons } from './EditorHeaderButtons';
import { type EditorSheetName, EditorSheets } from './EditorSheets';
import type { EditorTool } from './EditorToolbar';
import { NoteHeading } from './NoteHeading';
import { NoteMenu } from './NoteMenu';
import { SaveStatusLabel } from './SaveStatusLabel';
import { useFormatState } from './useFormatState';

interface EditorViewProps extends EditorNavigationProps {
  session: EditorSession;
}

export function EditorView({ session, isEmbedded, onClose }: EditorViewProps): ReactElement {
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const note = useStore(session.store, (state) => state.note);
  const isChecklist = useStore(session.store, (state) => state.draft.isChecklist);
  const palette = useAppTheme().notePalettes[note.colour];
  const editorRef = useRef<RichTextEditorHandle>(null);
  const checklistRef = useRef<ChecklistEditorHandle>(null);
  const { formatState, updateFormatState, clearFormatState } = useFormatState();
  const [openSheetName, setOpenSheetName] = useState<EditorSheetName | null>(null);
  const [isLeaveDialogOpen, setIsLeaveDialogOpen] = useState(false);
  const isEditable = note.state !== 'trashed';
  const bodyFormatState = isChecklist ? null : formatState;

  /** Ends text input and saves every keystroke. Resolves to false if the save failed. */
  async function commitInput(): Promise<boolean> {
    void KeyboardController.dismiss();
    editorRef.current?.blur();
    await editorRef.current?.flushChanges();
    const isSaved = await session.saveNow();
    clearFormatState();
    return isSaved;
  }

  function requestClose(): void {
    runAction(async () => ((await commitInput()) ? onClose() : setIsLeaveDialogOpen(true)));
  }

  function selectTool(tool: EditorTool): void {
    runAction(async () => {
      await commitInput();
      if (tool === 'draw') navigation.navigate('Canvas', { noteId: note.id });
      else setOpenSheetName(tool);
    });
  }

  function toggleChecklist(): void {
    runAction(() => commitInput().then(session.toggleChecklist));
  }

  useHardwareBack(useIsFocused() && openSheetName === null, requestClose);

  return (
    <View style={styles.fill}>
      <NoteBackdrop colour={note.colour} pattern={note.pattern} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <EditorHeader isEmbedded={isEmbedded} onClose={requestClose}>
          <SaveStatusLabel session={session} colour={palette.foreground} />
          {isEditable && (
            <>
              <EditorHeaderButtons
                session={session}
                editorRef={editorRef}
                formatState={bodyFormatState}
                onToggleChecklist={toggleChecklist}
              />
              <NoteMenu
                session={session}
                onShowHistory={() => selectTool('history')}
                onClose={onClose}
              />
            </>
          )}
        </EditorHeader>
        <View style={styles.content}>
          <EditorBanners session={session} />
          <NoteHeading
            session={session}
            isEditable={isEditable}
            onTitleFocus={clearFormatState}
            onTitleSubmit={() => (checklistRef.current ?? editorRef.current)?.focus()}
            onOpenSheet={selectTool}
          />
          {isChecklist ? (
            <ChecklistEditor
              ref={checklistRef}
              session={session}
              isEditable={isEditable}
              palette={palette}
            />
          ) : (
            <BodyEditor
              session={session}
              editorRef={editorRef}
              isEditable={isEditable}
              placeholderColour={palette.foreground}
              onFormatStateChange={updateFormatState}
            />
          )}
        </View>
        <EditorFooter
          note={note}
          editorRef={editorRef}
          formatState={bodyFormatState}
          onSelectTool={selectTool}
        />
      </KeyboardAvoidingView>
      <EditorSheets
        note={note}
        openSheetName={openSheetName}
        onClose={() => setOpenSheetName(null)}
      />
      <ConfirmationDialog
        isDestructive
        isOpen={isLeaveDialogOpen}
        title="Leave without saving?"
        message="Your latest changes aren’t saved. They are kept only until Inkfold closes."
        confirmLabel="Leave"
        cancelLabel="Keep editing"
        onConfirm={() => {
          setIsLeaveDialogOpen(false);
          onClose();
        }}
        onCancel={() => setIsLeaveDialogOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
