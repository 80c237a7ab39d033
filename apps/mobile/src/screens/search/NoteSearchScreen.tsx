import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  memo,
  type ReactElement,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyListView } from '../../components/EmptyListView';
import { FilterChip } from '../../components/FilterChip';
import { BellIcon, SearchIcon, SearchXIcon } from '../../components/icons';
import { SearchField } from '../../components/SearchField';
import { TabScreenHeader } from '../../components/TabScreenHeader';
import type { PageRange } from '../../database/notes/noteQueries';
import type { SearchSort } from '../../database/notes/searchQueries';
import { parseSearchTerms } from '../../domain/search/searchText';
import { formatCount } from '../../domain/utils/text';
import { useEditorNavigation } from '../../hooks/useEditorNavigation';
import { usePagedNotes } from '../../hooks/usePagedNotes';
import { useServices } from '../../hooks/useServices';
import { usePaneNoteId } from '../../hooks/useSplitView';
import type { TabRouteParams } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { NoteGrid } from '../noteGrid/NoteGrid';
import { NoteGridItem } from '../noteGrid/NoteGridItem';
import { TagFilterRow } from '../tags/TagFilterRow';
import { useTagFilter } from '../tags/useTagFilter';
import { SearchSortMenu } from './SearchSortMenu';

export function NoteSearchScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRouteParams, 'Search'>): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  // Highlighting the cards must not delay the typed character.
  const deferredText = useDeferredValue(text);
  const shouldFocusInput = route.params?.shouldFocusInput;

  useEffect(() => {
    if (!shouldFocusInput) return;
    inputRef.current?.focus();
    navigation.setParams({ shouldFocusInput: undefined });
  }, [shouldFocusInput, navigation]);

  return (
    <View style={styles.screen}>
      <TabScreenHeader title="Search" />
      <View style={styles.field}>
        <SearchField
          ref={inputRef}
          placeholder="Search notes"
          value={text}
          onChangeText={setText}
        />
      </View>
      <SearchResults text={deferredText} />
    </View>
  );
}

const SearchResults = memo(function SearchResults({ text }: { text: string }): ReactElement {
  const { notes } = useServices();
  const { openNote } = useEditorNavigation();
  const paneNoteId = usePaneNoteId();
  const tagFilter = useTagFilter('noteCount');
  const tagName = tagFilter.selectedName;
  const [hasReminder, setHasReminder] = useState(false);
  const [sort, setSort] = useState<SearchSort>('modified');
  const searchTerms = useMemo(() => parseSearchTerms(text), [text]);
  const loadPage = useCallback(
    (range: PageRange) => notes.searchNotes({ text, tagName, hasReminder, sort }, range),
    [notes, text, tagName, hasReminder, sort],
  );
  const results = usePagedNotes(loadPage);
  const resultCount = results.notes?.length ?? 0;
  const hasFilter = hasReminder || tagName !== null;

  function clearFilters(): void {
    setHasReminder(false);
    tagFilter.selectTag(null);
  }

  const header = (
    <>
      <TagFilterRow
        filter={tagFilter}
        leadingChip={
          <FilterChip
            label="Has reminder"
            icon={BellIcon}
            isSelected={hasReminder}
            onPress={() => setHasReminder(!hasReminder)}
          />
        }
      />
      {resultCount > 0 && (
        <View style={styles.summary}>
          <AppText variant="label" colour="secondaryText" aria-live="polite">
            {results.hasMore ? `${resultCount}+ notes` : formatCount(resultCount, 'note')}
          </AppText>
          <SearchSortMenu value={sort} onChange={setSort} />
        </View>
      )}
    </>
  );
  const emptyView =
    hasFilter || searchTerms.length > 0 ? (
      <EmptyListView
        icon={SearchXIcon}
        swatch="orange"
        title="No matching notes"
        message={
          hasFilter
            ? 'Try again without the filters.'
            : 'Check the spelling or try fewer words. Notes in Trash aren’t searched.'
        }
        action={hasFilter ? { label: 'Clear filters', onPress: clearFilters } : undefined}
      />
    ) : (
      <EmptyListView
        icon={SearchIcon}
        swatch="blue"
        title="Nothing to search yet"
        message="Search looks in titles, text, checklists, tags, transcripts and the text in pictures."
      />
    );

  return (
    <NoteGrid
      pagedNotes={results}
      queryKey={loadPage}
      header={header}
      emptyView={emptyView}
      renderNote={(note) => (
        <NoteGridItem
          note={note}
          searchTerms={searchTerms}
          snippet={note.snippet}
          isOpen={note.id === paneNoteId}
          onPress={openNote}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  screen: { flex: 1 },
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
