import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { EmptyListView } from '../../components/EmptyListView';
import { ArchiveIcon, ArchiveRestoreIcon, Trash2Icon, XIcon } from '../../components/icons';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { PageRange } from '../../database/notes/noteQueries';
import { TRASH_RETENTION_DAYS } from '../../domain/note/noteLimits';
import { usePagedNotes } from '../../hooks/usePagedNotes';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { MAX_SHEET_WIDTH, spacing } from '../../theme/tokens';
import { FloatingControls } from '../noteGrid/FloatingControls';
import { NoteGrid } from '../noteGrid/NoteGrid';
import { SelectionToolbar } from '../noteGrid/SelectionToolbar';
import { useNoteSelection } from '../noteGrid/useNoteSelection';
import { useUndoableActions } from '../noteGrid/useUndoableActions';
import { ArchivedNoteItem } from './ArchivedNoteItem';
import { DeleteForeverDialog, type DeletionTarget } from './DeleteForeverDialog';

const TABS = [
  { value: 'archive', label: 'Archive' },
  { value: 'trash', label: 'Trash' },
] as const;

const RETENTION_MESSAGE = `Notes in Trash are deleted forever after ${TRASH_RETENTION_DAYS} days.`;

export function ArchiveScreen({ route, navigation }: RootScreenProps<'Archive'>): ReactElement {
  const tab = route.params?.tab === 'trash' ? 'trash' : 'archive';
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.fill}>
      <View style={styles.tabs}>
        <SegmentedControl
          label="Archive and Trash"
          segmentRole="tab"
          options={TABS}
          value={tab}
          onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
        />
      </View>
      <ArchiveTab key={tab} isTrash={tab === 'trash'} />
    </SafeAreaView>
  );
}

function ArchiveTab({ isTrash }: { isTrash: boolean }): ReactElement {
  const { notes } = useServices();
  const { restoreNotes, trashNotes } = useUndoableActions();
  const selection = useNoteSelection();
  const [deletionTarget, setDeletionTarget] = useState<DeletionTarget | null>(null);
  const loadPage = useCallback(
    (range: PageRange) => notes.listNotes({ state: isTrash ? 'trashed' : 'archived' }, range),
    [notes, isTrash],
  );
  const pagedNotes = usePagedNotes(loadPage);
  const selectedIds = [...selection.selectedIds];
  const deleteLabel = isTrash ? 'Delete forever' : 'Delete';
  const deleteNotes = isTrash ? setDeletionTarget : trashNotes;

  const trashHeader = (
    <View style={styles.trashHeader}>
      <AppText variant="footnote" colour="secondaryText" style={styles.retention}>
        {RETENTION_MESSAGE}
      </AppText>
      <AppButton
        label="Empty trash"
        variant="danger"
        size="small"
        onPress={() => setDeletionTarget('allTrash')}
      />
    </View>
  );
  const emptyView = isTrash ? (
    <EmptyListView
      icon={Trash2Icon}
      swatch="green"
      title="Trash is empty"
      message={RETENTION_MESSAGE}
    />
  ) : (
    <EmptyListView
      icon={ArchiveIcon}
      swatch="blue"
      title="No archived notes"
      message="Touch and hold a note, then tap Archive. It leaves the list, and Search still finds it."
    />
  );

  return (
    <View style={styles.fill}>
      <NoteGrid
        pagedNotes={pagedNotes}
        header={isTrash && Boolean(pagedNotes.notes?.length) && trashHeader}
        emptyView={emptyView}
        renderNote={(note) => (
          <ArchivedNoteItem
            note={note}
            selection={selection}
            deleteLabel={deleteLabel}
            onRestore={() => restoreNotes([note.id])}
            onDelete={() => deleteNotes([note.id])}
          />
        )}
      />
      {selection.isSelecting && (
        <FloatingControls isAboveTabBar={false}>
          <SelectionToolbar
            actions={[
              { label: 'Cancel', icon: XIcon, onPress: selection.clearSelection },
              {
                label: 'Restore',
                icon: ArchiveRestoreIcon,
                onPress: () => restoreNotes(selectedIds),
              },
              { label: deleteLabel, icon: Trash2Icon, onPress: () => deleteNotes(selectedIds) },
            ]}
          />
        </FloatingControls>
      )}
      {deletionTarget && (
        <DeleteForeverDialog target={deletionTarget} onClose={() => setDeletionTarget(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tabs: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  trashHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  retention: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
