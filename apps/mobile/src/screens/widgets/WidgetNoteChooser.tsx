import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyListView } from '../../components/EmptyListView';
import { ErrorView } from '../../components/ErrorView';
import { PinIcon, SearchXIcon } from '../../components/icons';
import { LoadingView } from '../../components/LoadingView';
import { SearchField } from '../../components/SearchField';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useNoteQuery } from '../../hooks/useNoteQuery';
import { useServices } from '../../hooks/useServices';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme/tokens';
import { WidgetNoteRow } from './WidgetNoteRow';

const PAGE_SIZE = 50;

interface WidgetNoteChooserProps {
  widgetId: number;
  /** Called once the widget shows the chosen note. */
  onChosen(): void;
}

export function WidgetNoteChooser({ widgetId, onChosen }: WidgetNoteChooserProps): ReactElement {
  const { notes, widgets } = useServices();
  const runAction = useActionRunner();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const {
    data: results,
    hasFailed,
    reload,
  } = useNoteQuery(
    useCallback(
      () =>
        notes.searchNotes(
          { text, tagName: null, hasReminder: false, sort: 'modified' },
          { offset: 0, limit },
        ),
      [notes, text, limit],
    ),
  );
  const { data: pinnedWidgets } = useNoteQuery(widgets.listPinnedWidgets);
  const selectedNoteId = pinnedWidgets?.find((widget) => widget.widgetId === widgetId)?.noteId;

  function chooseNote(noteId: string): void {
    runAction(
      () => widgets.setPinnedNote(widgetId, noteId).then(onChosen),
      'Couldn’t update the widget. Please try again.',
    );
  }

  function renderEmptyState(): ReactElement {
    if (hasFailed) return <ErrorView message="Couldn’t load your notes." onRetry={reload} />;
    if (!results) return <LoadingView />;
    return text === '' ? (
      <EmptyListView
        icon={PinIcon}
        title="No notes yet"
        message="Write a note in Inkfold, then choose it for this widget."
      />
    ) : (
      <EmptyListView
        icon={SearchXIcon}
        swatch="blue"
        title="No matching notes"
        message="Try other words."
      />
    );
  }

  return (
    <View style={styles.column}>
      <SearchField value={text} onChangeText={setText} placeholder="Find a note" />
      <FlashList
        data={results ?? []}
        extraData={selectedNoteId}
        keyExtractor={(note) => note.id}
        renderItem={({ item: note }) => (
          <WidgetNoteRow
            note={note}
            isSelected={note.id === selectedNoteId}
            onPress={() => chooseNote(note.id)}
          />
        )}
        ListEmptyComponent={renderEmptyState()}
        onEndReached={() => results?.length === limit && setLimit(limit + PAGE_SIZE)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
