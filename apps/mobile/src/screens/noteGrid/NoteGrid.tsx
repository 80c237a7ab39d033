import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ErrorView } from '../../components/ErrorView';
import { LoadingView } from '../../components/LoadingView';
import { useKeyboardHeight } from '../../components/useKeyboardHeight';
import { useLayoutSize } from '../../components/useLayoutSize';
import type { NotePreview } from '../../domain/note/notePreview';
import type { PagedNotes } from '../../hooks/usePagedNotes';
import { usePaneNoteId } from '../../hooks/useSplitView';
import { spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { getColumnCount } from './gridColumns';

const CELL_PADDING = spacing.md / 2;
const GRID_PADDING = spacing.lg - CELL_PADDING;
/** Lets the last card scroll clear of the floating button, the selection bar and the home bar. */
const FOOTER_HEIGHT = 120;
/**
 * FlashList finds its first visible item by a binary search, which can skip a tall masonry card
 * beside a short one. It keeps 60% of this distance behind the viewport, which covers the difference.
 */
const DRAW_DISTANCE = 600;

export interface PullToRefresh {
  refreshing: boolean;
  onRefresh(): void;
}

interface NoteGridProps<Note> {
  pagedNotes: PagedNotes<Note>;
  /** Identifies the query. The grid scrolls to its top when it changes. */
  queryKey?: unknown;
  /** Scrolls with the cards, and spans the grid's full width. */
  header?: ReactNode;
  emptyView: ReactElement;
  pullToRefresh?: PullToRefresh;
  renderNote(note: Note): ReactElement;
}

export function NoteGrid<Note extends NotePreview>({
  pagedNotes,
  queryKey,
  header,
  emptyView,
  pullToRefresh,
  renderNote,
}: NoteGridProps<Note>): ReactElement {
  const { notes, hasFailed, reload, loadNextPage } = pagedNotes;
  const listRef = useRef<FlashListRef<Note>>(null);
  const { size, onLayout } = useLayoutSize();
  const { fontScale, ...windowSize } = useWindowDimensions();
  const { width, height } = size ?? windowSize;
  const columnCount = getColumnCount(width, fontScale);
  const paneNoteId = usePaneNoteId();
  const { colours } = useAppTheme();

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [queryKey]);

  // Opening the editor pane narrows the grid, which moves the opened card.
  const revealPaneNote = useEffectEvent(() => {
    const index = notes?.findIndex((note) => note.id === paneNoteId) ?? -1;
    const isBelowFirstRows = index >= columnCount * 2;
    if (isBelowFirstRows)
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  });
  useEffect(() => revealPaneNote(), [columnCount]);

  function renderPlaceholder(): ReactElement {
    if (hasFailed)
      return (
        <ErrorView
          title="Couldn’t load your notes"
          message="They are still on this device."
          onRetry={reload}
        />
      );
    return notes ? emptyView : <LoadingView />;
  }

  return (
    <View onLayout={onLayout} style={styles.grid}>
      <FlashList
        // Android recreates the scroll view for a refresh control, and FlashList would keep its offset.
        key={pullToRefresh ? 'refreshable' : 'static'}
        ref={listRef}
        masonry
        drawDistance={DRAW_DISTANCE}
        numColumns={columnCount}
        data={hasFailed ? undefined : notes}
        keyExtractor={(note) => note.id}
        renderItem={({ item }) => <View style={styles.cell}>{renderNote(item)}</View>}
        // The default would keep a note that arrives at the top out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={
          pullToRefresh && (
            <RefreshControl
              {...pullToRefresh}
              colors={[colours.accent]}
              progressBackgroundColor={colours.surface}
            />
          )
        }
        onEndReached={loadNextPage}
        onEndReachedThreshold={1.5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={
          <PlaceholderArea gridHeight={height}>{renderPlaceholder()}</PlaceholderArea>
        }
      />
    </View>
  );
}

interface PlaceholderAreaProps {
  gridHeight: number;
  children: ReactNode;
}

/** The part of the grid that neither the floating controls nor the keyboard cover. */
function PlaceholderArea({ gridHeight, children }: PlaceholderAreaProps): ReactElement {
  const coveredHeight = Math.max(FOOTER_HEIGHT, useKeyboardHeight());
  return <View style={{ minHeight: Math.max(0, gridHeight - coveredHeight) }}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  content: { paddingHorizontal: GRID_PADDING, paddingBottom: FOOTER_HEIGHT },
  header: { minHeight: spacing.xs, marginHorizontal: -GRID_PADDING },
  cell: { paddingHorizontal: CELL_PADDING, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
