import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { EmptyListView } from '../../components/EmptyListView';
import { ErrorView } from '../../components/ErrorView';
import { SearchXIcon } from '../../components/icons';
import type { EditorSession } from '../../services/editor/editorSession';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { LockedNoteView } from '../privacy/LockedNoteView';
import { useIsNoteLocked } from '../privacy/useIsNoteLocked';
import { EditorHeader, type EditorNavigationProps } from './EditorHeader';
import { EditorView } from './EditorView';
import { useEditorSession } from './useEditorSession';

interface EditorPaneProps extends EditorNavigationProps {
  noteId: string;
  isNew?: boolean;
}

/** One note's editor, as a screen or beside the list on a tablet. Give it `key={noteId}`. */
export function EditorPane({
  noteId,
  isNew = false,
  ...navigationProps
}: EditorPaneProps): ReactElement {
  const state = useEditorSession(noteId, isNew);
  if (state.status === 'open') return <AccessGuard session={state.session} {...navigationProps} />;
  return (
    <MessageFrame {...navigationProps}>
      {state.status === 'missing' && <MissingNoteView />}
      {state.status === 'failed' && (
        <ErrorView
          message="Couldn’t open this note. It has not been changed."
          onRetry={state.retry}
        />
      )}
    </MessageFrame>
  );
}

function AccessGuard({
  session,
  ...navigationProps
}: EditorNavigationProps & { session: EditorSession }): ReactElement {
  const note = useStore(session.store, (state) => state.note);
  const isMissing = useStore(session.store, (state) => state.isDeleted && !state.hasUnsavedInput);
  const isLocked = useIsNoteLocked(note);
  const [hasBeenShown, setHasBeenShown] = useState(false);
  if (!isLocked && !hasBeenShown) setHasBeenShown(true);

  if (!isMissing && !isLocked) return <EditorView session={session} {...navigationProps} />;
  return (
    <MessageFrame {...navigationProps}>
      {isMissing ? (
        <MissingNoteView />
      ) : (
        <LockedNoteView noteId={note.id} shouldPromptOnMount={!hasBeenShown} />
      )}
    </MessageFrame>
  );
}

function MissingNoteView(): ReactElement {
  return (
    <EmptyListView
      icon={SearchXIcon}
      swatch="grey"
      title="Note unavailable"
      message="It was deleted, or it hasn’t synced to this device yet."
    />
  );
}

function MessageFrame({
  children,
  ...navigationProps
}: EditorNavigationProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <EditorHeader {...navigationProps} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  frame: { flex: 1, backgroundColor: colours.background },
}));
