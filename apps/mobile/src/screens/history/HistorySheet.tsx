import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { AppSheet } from '../../components/AppSheet';
import { AppText } from '../../components/AppText';
import { RotateCcwIcon } from '../../components/icons';
import type { NoteVersion } from '../../domain/history/noteVersion';
import { formatNoteAsText } from '../../domain/note/formatNoteAsText';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import type { NoteSheetProps } from '../editor/noteSheetProps';
import { VersionHeading } from './VersionHeading';
import { VersionList } from './VersionList';

export function HistorySheet({ note, isOpen, onClose }: NoteSheetProps): ReactElement {
  const { history, toasts } = useServices();
  const runAction = useActionRunner();
  const styles = useStyles();
  const [version, setVersion] = useState<NoteVersion | null>(null);

  function closeSheet(): void {
    setVersion(null);
    onClose();
  }

  async function restoreVersion(selectedVersion: NoteVersion): Promise<void> {
    await history.restoreVersion(note.id, selectedVersion);
    closeSheet();
    toasts.showToast({ message: 'Version restored. The text it replaced is in History.' });
  }

  const footer = version && (
    <View style={styles.buttons}>
      <AppButton
        variant="secondary"
        label="All versions"
        style={styles.button}
        onPress={() => setVersion(null)}
      />
      <AppButton
        icon={RotateCcwIcon}
        label="Restore"
        style={styles.button}
        onPress={() => runAction(() => restoreVersion(version))}
      />
    </View>
  );

  return (
    <AppSheet isOpen={isOpen} onClose={closeSheet} title="History" footer={footer}>
      {version ? (
        <View style={styles.preview}>
          <VersionHeading version={version} />
          {version.text.title !== '' && (
            <AppText variant="sheetTitle">{version.text.title}</AppText>
          )}
          <AppText selectable>{formatNoteAsText({ ...version.text, title: '' })}</AppText>
        </View>
      ) : (
        <VersionList
          noteId={note.id}
          onSelect={(versionId) =>
            runAction(async () => setVersion(await history.getVersion(versionId)))
          }
        />
      )}
    </AppSheet>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  preview: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colours.surface,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
