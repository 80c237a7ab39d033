import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { IconButton } from '../../components/IconButton';
import { Trash2Icon } from '../../components/icons';
import { getPreviewHeading, type NotePreview } from '../../domain/note/notePreview';
import { useEditorNavigation } from '../../hooks/useEditorNavigation';
import { useAppTheme } from '../../theme/useAppTheme';
import { NoteGridItem } from '../noteGrid/NoteGridItem';
import type { NoteSelection } from '../noteGrid/useNoteSelection';

interface ArchivedNoteItemProps {
  note: NotePreview;
  selection: NoteSelection;
  deleteLabel: string;
  onRestore(): void;
  onDelete(): void;
}

/** The card of an archived or trashed note, with its actions below it. */
export function ArchivedNoteItem({
  note,
  selection,
  deleteLabel,
  onRestore,
  onDelete,
}: ArchivedNoteItemProps): ReactElement {
  const { colours } = useAppTheme();
  const { openNote } = useEditorNavigation();
  const { isSelecting, selectedIds, toggleNote } = selection;
  const heading = getPreviewHeading(note);
  return (
    <View role="group" aria-label={heading}>
      <NoteGridItem
        note={note}
        isSelected={selectedIds.has(note.id)}
        onPress={isSelecting ? toggleNote : openNote}
        onLongPress={toggleNote}
      />
      <View style={styles.actions}>
        <AppButton
          label="Restore"
          accessibilityHint={heading}
          variant="secondary"
          size="small"
          disabled={isSelecting}
          onPress={onRestore}
        />
        <IconButton
          label={deleteLabel}
          accessibilityHint={heading}
          icon={Trash2Icon}
          iconSize={20}
          iconColour={note.state === 'trashed' ? colours.danger : colours.secondaryText}
          disabled={isSelecting}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: 2,
  },
});
