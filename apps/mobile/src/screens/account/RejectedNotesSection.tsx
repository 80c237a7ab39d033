import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useStore } from 'zustand';

import { GroupedSection } from '../../components/GroupedSection';
import { CloudAlertIcon } from '../../components/icons';
import { SettingsRow } from '../../components/SettingsRow';
import { getPreviewHeading } from '../../domain/note/notePreview';
import { formatCount } from '../../domain/utils/text';
import { useEditorNavigation } from '../../hooks/useEditorNavigation';
import { useNoteQuery } from '../../hooks/useNoteQuery';
import { useServices } from '../../hooks/useServices';

const MAX_LISTED_NOTE_COUNT = 20;

export function RejectedNotesSection(): ReactElement | null {
  const { sync, notes } = useServices();
  const { openNote } = useEditorNavigation();
  const noteIds = useStore(sync.store, (state) => state.rejectedNoteIds);
  const loadPreviews = useCallback(
    () => notes.getPreviews(noteIds.slice(0, MAX_LISTED_NOTE_COUNT)),
    [notes, noteIds],
  );
  const { data: previews = [] } = useNoteQuery(loadPreviews, useIsFocused());
  if (noteIds.length === 0 || previews.length === 0) return null;

  return (
    <GroupedSection
      heading="Not synced"
      footer={`The server refused ${formatCount(noteIds.length, 'note')}. Your edits are safe on this device. Shorten a very long note, or tap Sync now to try again.`}
    >
      {previews.map((preview) => (
        <SettingsRow
          key={preview.id}
          icon={CloudAlertIcon}
          title={getPreviewHeading(preview)}
          onPress={() => openNote(preview.id)}
        />
      ))}
    </GroupedSection>
  );
}
