import type { NoteColour } from '../../domain/note/noteStyle';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import type { UndoAction } from '../../services/notes/noteActions';

interface UndoableActions {
  archiveNotes(noteIds: string[]): void;
  trashNotes(noteIds: string[]): void;
  restoreNotes(noteIds: string[]): void;
  setPinned(noteIds: string[], isPinned: boolean): void;
  setColour(noteIds: string[], colour: NoteColour): void;
}

/** Each action confirms itself in a toast that offers Undo. */
export function useUndoableActions(): UndoableActions {
  const { noteActions, toasts } = useServices();
  const runAction = useActionRunner();

  function offerUndo(noteIds: string[], outcome: string, result: Promise<UndoAction>): void {
    const subject = noteIds.length === 1 ? 'Note' : `${noteIds.length} notes`;
    runAction(async () => toasts.showUndo(`${subject} ${outcome}`, await result));
  }

  return {
    archiveNotes: (noteIds) =>
      offerUndo(noteIds, 'archived', noteActions.moveNotes(noteIds, 'archived')),
    trashNotes: (noteIds) =>
      offerUndo(noteIds, 'moved to Trash', noteActions.moveNotes(noteIds, 'trashed')),
    restoreNotes: (noteIds) =>
      offerUndo(noteIds, 'restored', noteActions.moveNotes(noteIds, 'active')),
    setPinned: (noteIds, isPinned) =>
      offerUndo(
        noteIds,
        isPinned ? 'pinned' : 'unpinned',
        noteActions.setPinned(noteIds, isPinned),
      ),
    setColour: (noteIds, colour) =>
      offerUndo(noteIds, `changed to ${colour}`, noteActions.setColour(noteIds, colour)),
  };
}
