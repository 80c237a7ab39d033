import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { Trash2Icon } from '../../components/icons';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import type { EditorSession } from '../../services/editor/editorSession';
import { spacing } from '../../theme/tokens';

export function EditorBanners({ session }: { session: EditorSession }): ReactElement | null {
  const { noteActions } = useServices();
  const runAction = useActionRunner();
  const note = useStore(session.store, (state) => state.note);
  const saveErrorMessage = useStore(session.store, (state) => state.saveErrorMessage);

  if (saveErrorMessage === null && note.state !== 'trashed') return null;
  return (
    <View style={styles.container}>
      {saveErrorMessage === null ? (
        <Banner
          icon={Trash2Icon}
          message="This note is in Trash."
          action={{
            label: 'Restore',
            onPress: () => runAction(() => noteActions.moveNotes([note.id], 'active')),
          }}
        />
      ) : (
        <Banner
          tone="error"
          title="Couldn’t save this note"
          message={saveErrorMessage}
          action={{ label: 'Retry', onPress: () => runAction(session.saveNow) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
