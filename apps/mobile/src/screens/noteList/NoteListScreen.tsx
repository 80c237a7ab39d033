import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '../../components/FilterChip';
import { SearchFieldButton } from '../../components/SearchField';
import type { PageRange } from '../../database/notes/noteQueries';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useEditorNavigation } from '../../hooks/useEditorNavigation';
import { usePagedNotes } from '../../hooks/usePagedNotes';
import { useServices } from '../../hooks/useServices';
import { usePaneNoteId } from '../../hooks/useSplitView';
import { spacing } from '../../theme/tokens';
import { ContinueBanner } from '../account/ContinueBanner';
import { FloatingControls } from '../noteGrid/FloatingControls';
import { NoteGrid } from '../noteGrid/NoteGrid';
import { NoteGridItem } from '../noteGrid/NoteGridItem';
import { useNoteSelection } from '../noteGrid/useNoteSelection';
import { TagFilterRow } from '../tags/TagFilterRow';
import { type TagFilter, useTagFilter } from '../tags/useTagFilter';
import { EmptyNoteList } from './EmptyNoteList';
import { NewNoteButton } from './NewNoteButton';
import { NoteListHeader } from './NoteListHeader';
import { NoteSelectionActions } from './NoteSelectionActions';
import { usePullToSync } from './usePullToSync';

export function NoteListScreen(): ReactElement {
  const { notes } = useServices();
  const { openNote, openNewNote } = useEditorNavigation();
  const runAction = useActionRunner();
  const paneNoteId = usePaneNoteId();
  const selection = useNoteSelection();
  const pullToSync = usePullToSync();
  const tagFilter = useTagFilter('activeNoteCount');
  const tagName = tagFilter.selectedName;
  const loadPage = useCallback(
    (range: PageRange) => notes.listNotes({ state: 'active', tagName }, range),
    [notes, tagName],
  );
  const pagedNotes = usePagedNotes(loadPage);
  const loadedNotes = pagedNotes.notes ?? [];

  async function selectAllNotes(): Promise<void> {
    selection.selectNotes(await notes.listNoteIds({ state: 'active', tagName }));
  }

  function createNote(): void {
    // A new note has no tag, so the filter would hide it.
    tagFilter.selectTag(null);
    openNewNote();
  }

  return (
    <View style={styles.screen}>
      <NoteListHeader selection={selection} onSelectAll={() => runAction(selectAllNotes)} />
      <NoteGrid
        pagedNotes={pagedNotes}
        queryKey={tagName}
        pullToRefresh={pullToSync}
        header={loadedNotes.length > 0 && <NoteListFilters tagFilter={tagFilter} />}
        emptyView={<EmptyNoteList />}
        renderNote={(note) => (
          <NoteGridItem
            note={note}
            isSelected={selection.selectedIds.has(note.id)}
            isOpen={note.id === paneNoteId && !selection.isSelecting}
            onPress={selection.isSelecting ? selection.toggleNote : openNote}
            onLongPress={selection.toggleNote}
          />
        )}
      />
      <FloatingControls isAboveTabBar>
        {selection.isSelecting ? (
          <NoteSelectionActions selection={selection} loadedNotes={loadedNotes} />
        ) : (
          <NewNoteButton onPress={createNote} />
        )}
      </FloatingControls>
    </View>
  );
}

function NoteListFilters({ tagFilter }: { tagFilter: TagFilter }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.filters}>
      <View style={styles.inset}>
        <SearchFieldButton
          label="Search notes"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Search', params: { shouldFocusInput: true } })
          }
        />
      </View>
      {tagFilter.tagNames.length > 0 && (
        <TagFilterRow
          filter={tagFilter}
          leadingChip={
            <FilterChip
              label="All"
              isSelected={tagFilter.selectedName === null}
              onPress={() => tagFilter.selectTag(null)}
            />
          }
        />
      )}
      <ContinueBanner style={styles.banner} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  filters: { gap: spacing.xs, paddingBottom: 2 },
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  inset: { paddingHorizontal: spacing.lg },
});
