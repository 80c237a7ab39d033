import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useHardwareBack } from '../../components/useHardwareBack';
import { useServices } from '../../hooks/useServices';

export interface NoteSelection {
  selectedIds: ReadonlySet<string>;
  isSelecting: boolean;
  toggleNote(noteId: string): void;
  selectNotes(noteIds: string[]): void;
  clearSelection(): void;
}

export function useNoteSelection(): NoteSelection {
  const { notes, adapters } = useServices();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const isSelecting = selectedIds.size > 0;
  const isFocused = useIsFocused();

  const toggleNote = useCallback(
    (noteId: string) => {
      adapters.haptics.playSelection();
      setSelectedIds((previousIds) => {
        const nextIds = new Set(previousIds);
        if (!nextIds.delete(noteId)) nextIds.add(noteId);
        return nextIds;
      });
    },
    [adapters],
  );

  function clearSelection(): void {
    setSelectedIds(new Set());
  }

  useHardwareBack(isSelecting && isFocused, clearSelection);

  // A note that another device restores from the trash must not be deleted with the selection.
  useEffect(() => {
    if (!isSelecting) return undefined;
    return notes.subscribe((changes) => {
      const movedIds = new Set(
        changes
          .filter(({ previous, next }) => previous?.state !== next?.state)
          .map(({ noteId }) => noteId),
      );
      if (movedIds.size === 0) return;
      setSelectedIds((previousIds) => new Set([...previousIds].filter((id) => !movedIds.has(id))));
    });
  }, [isSelecting, notes]);

  return {
    selectedIds,
    isSelecting,
    toggleNote,
    selectNotes: (noteIds) => setSelectedIds(new Set(noteIds)),
    clearSelection,
  };
}
