import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import type { EditorSession, EditorState } from '../../services/editor/editorSession';
import { spacing } from '../../theme/tokens';

interface SaveStatusLabelProps {
  session: EditorSession;
  colour: string;
}

export function SaveStatusLabel({ session, colour }: SaveStatusLabelProps): ReactElement {
  const label = useStore(session.store, getStatusLabel);
  return (
    <AppText
      role="status"
      variant="footnote"
      numberOfLines={1}
      style={[styles.label, { color: colour }]}
    >
      {label}
    </AppText>
  );
}

function getStatusLabel({ note, hasUnsavedInput, saveErrorMessage }: EditorState): string {
  if (saveErrorMessage !== null) return 'Not saved';
  if (hasUnsavedInput) return 'Saving…';
  if (note.state === 'archived') return 'Archived';
  return note.version === 0 || note.state === 'trashed' ? '' : 'Saved';
}

const styles = StyleSheet.create({ label: { flex: 1, paddingHorizontal: spacing.xs } });
