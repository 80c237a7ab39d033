import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { IconButton } from '../../components/IconButton';
import { CopyIcon, TextCursorInputIcon } from '../../components/icons';
import { appendToNote } from '../../domain/checklist/checklistConversion';
import { formatNoteAsText } from '../../domain/note/formatNoteAsText';
import type { NoteSnapshot } from '../../domain/note/noteSnapshot';
import { createDocument, type RichTextNode } from '../../domain/richText/richText';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

interface OutputButtonsProps {
  note: NoteSnapshot;
  getBlocks(): RichTextNode[];
  /** Shows icon buttons, for use inside a card. */
  isCompact?: boolean;
  onInserted(): void;
}

export function OutputButtons({
  note,
  getBlocks,
  isCompact = false,
  onInserted,
}: OutputButtonsProps): ReactElement {
  const { notes, toasts, adapters } = useServices();
  const { colours } = useAppTheme();
  const runAction = useActionRunner();

  function insertOutput(): void {
    runAction(async () => {
      await notes.editNote(note.id, (storedNote) =>
        appendToNote(storedNote, getBlocks(), adapters.generateId),
      );
      onInserted();
      toasts.showToast({ message: 'Added to the end of the note', tone: 'success' });
    });
  }

  function copyOutput(): void {
    runAction(async () => {
      const body = createDocument(getBlocks());
      await adapters.clipboard.copyText(
        formatNoteAsText({ ...note, title: '', isChecklist: false, body }),
      );
      toasts.showToast({ message: 'Copied', tone: 'success' });
    });
  }

  const insertProps = {
    label: 'Insert into note',
    icon: TextCursorInputIcon,
    onPress: insertOutput,
  };
  const copyProps = { label: 'Copy', icon: CopyIcon, onPress: copyOutput };
  if (isCompact) {
    return (
      <>
        <IconButton iconSize={18} iconColour={colours.accent} {...insertProps} />
        <IconButton iconSize={18} iconColour={colours.accent} {...copyProps} />
      </>
    );
  }
  return (
    <View style={styles.row}>
      <AppButton style={styles.insertButton} {...insertProps} />
      <AppButton variant="secondary" style={styles.copyButton} {...copyProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  insertButton: { flexGrow: 3 },
  copyButton: { flexGrow: 1 },
});
