import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useStore } from 'zustand';

import { EmptyListView } from '../../components/EmptyListView';
import { ArchiveIcon, PenLineIcon } from '../../components/icons';
import { LoadingView } from '../../components/LoadingView';
import { useEditorNavigation } from '../../hooks/useEditorNavigation';
import { useNoteQuery } from '../../hooks/useNoteQuery';
import { useServices } from '../../hooks/useServices';
import { ExistingNotesLinks } from './ExistingNotesLinks';

export function EmptyNoteList(): ReactElement {
  const { notes, sync } = useServices();
  const navigation = useNavigation();
  const { openNewNote } = useEditorNavigation();
  const countArchivedNotes = useCallback(() => notes.countNotes({ state: 'archived' }), [notes]);
  const { data: archivedCount = 0 } = useNoteQuery(countArchivedNotes, useIsFocused());
  const isFirstSyncRunning = useStore(
    sync.store,
    (state) => state.status === 'syncing' && state.lastPulledAt === null,
  );

  if (isFirstSyncRunning) return <LoadingView message="Getting your notes…" />;
  if (archivedCount > 0) {
    return (
      <EmptyListView
        icon={ArchiveIcon}
        swatch="blue"
        title="All tidied away"
        message="Your notes are in the archive. Tap + to start a new one."
        action={{ label: 'Open archive', onPress: () => navigation.navigate('Archive') }}
      />
    );
  }
  return (
    <EmptyListView
      icon={PenLineIcon}
      title="Create your first note"
      message="Write, sketch, record or make a list. It all works offline, with no account."
      action={{ label: 'Start writing', onPress: openNewNote }}
    >
      <ExistingNotesLinks />
    </EmptyListView>
  );
}
