import { type ReactElement, useState } from 'react';

import { AppSheet } from '../../components/AppSheet';
import { ArchiveIcon, PaletteIcon, PinIcon, PinOffIcon, Trash2Icon } from '../../components/icons';
import type { NotePreview } from '../../domain/note/notePreview';
import { usePaneNoteId, useSplitViewControls } from '../../hooks/useSplitView';
import { SelectionToolbar } from '../noteGrid/SelectionToolbar';
import type { NoteSelection } from '../noteGrid/useNoteSelection';
import { useUndoableActions } from '../noteGrid/useUndoableActions';
import { NoteColourPicker } from '../noteStyle/NoteColourPicker';

interface NoteSelectionActionsProps {
  selection: NoteSelection;
  loadedNotes: NotePreview[];
}

export function NoteSelectionActions({
  selection,
  loadedNotes,
}: NoteSelectionActionsProps): ReactElement {
  const { archiveNotes, trashNotes, setPinned, setColour } = useUndoableActions();
  const splitView = useSplitViewControls();
  const paneNoteId = usePaneNoteId();
  const [isPickingColour, setIsPickingColour] = useState(false);
  const selectedNotes = loadedNotes.filter((note) => selection.selectedIds.has(note.id));
  const areAllPinned = selectedNotes.every((note) => note.isPinned);
  const selectedColours = [...new Set(selectedNotes.map((note) => note.colour))];

  function applyToSelection(action: (noteIds: string[]) => void): void {
    action([...selection.selectedIds]);
    selection.clearSelection();
  }

  function moveSelection(action: (noteIds: string[]) => void): void {
    if (paneNoteId !== null && selection.selectedIds.has(paneNoteId)) splitView?.closePane();
    applyToSelection(action);
  }

  return (
    <>
      <SelectionToolbar
        actions={[
          {
            label: areAllPinned ? 'Unpin' : 'Pin',
            icon: areAllPinned ? PinOffIcon : PinIcon,
            onPress: () => applyToSelection((noteIds) => setPinned(noteIds, !areAllPinned)),
          },
          { label: 'Colour', icon: PaletteIcon, onPress: () => setIsPickingColour(true) },
          { label: 'Archive', icon: ArchiveIcon, onPress: () => moveSelection(archiveNotes) },
          { label: 'Delete', icon: Trash2Icon, onPress: () => moveSelection(trashNotes) },
        ]}
      />
      <AppSheet title="Colour" isOpen={isPickingColour} onClose={() => setIsPickingColour(false)}>
        <NoteColourPicker
          value={selectedColours.length === 1 ? selectedColours[0] : undefined}
          onChange={(colour) => applyToSelection((noteIds) => setColour(noteIds, colour))}
        />
      </AppSheet>
    </>
  );
}
