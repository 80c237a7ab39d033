import type { ReactElement, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { NoteSnapshot } from '../../domain/note/noteSnapshot';
import type { FormatState, RichTextEditorHandle } from '../../platform/richTextEditor';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MAX_CONTENT_WIDTH } from '../../theme/tokens';
import { AttachmentStrip } from '../media/AttachmentStrip';
import { RecordingBar } from '../recorder/RecordingBar';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { type EditorTool, EditorToolbar } from './EditorToolbar';
import { FormatBar } from './FormatBar';

interface EditorFooterProps {
  note: NoteSnapshot;
  editorRef: RefObject<RichTextEditorHandle | null>;
  /** Null while the user is not editing the body. */
  formatState: FormatState | null;
  onSelectTool(tool: EditorTool): void;
}

/** While the keyboard is up, only one bar stays, which leaves room for the text on a small phone. */
export function EditorFooter({
  note,
  editorRef,
  formatState,
  onSelectTool,
}: EditorFooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const paddingBottom = isKeyboardVisible ? 0 : insets.bottom;

  if (note.state === 'trashed') {
    return (
      <View style={[styles.panels, { paddingBottom }]}>
        <AttachmentStrip note={note} isReadOnly />
      </View>
    );
  }
  return (
    <>
      <View style={styles.panels}>
        <ReminderBanner note={note} onOpenSheet={() => onSelectTool('reminder')} />
        <View style={isKeyboardVisible && styles.hidden}>
          <AttachmentStrip note={note} isReadOnly={false} />
        </View>
        <RecordingBar onExpand={() => onSelectTool('record')} />
      </View>
      {formatState && (
        <View style={styles.bar}>
          <FormatBar
            editorRef={editorRef}
            formatState={formatState}
            isKeyboardVisible={isKeyboardVisible}
          />
        </View>
      )}
      {!(formatState && isKeyboardVisible) && (
        <View style={[styles.bar, { paddingBottom }]}>
          <EditorToolbar onSelectTool={onSelectTool} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  panels: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  hidden: { display: 'none' },
  bar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colours.separator,
    backgroundColor: colours.surface,
  },
}));
