import type { ReactElement, RefObject } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';
import { ListChecksIcon, PinIcon, Redo2Icon, Undo2Icon } from '../../components/icons';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import type { FormatState, RichTextEditorHandle } from '../../platform/richTextEditor';
import type { EditorSession } from '../../services/editor/editorSession';
import { HeaderToggle } from './HeaderToggle';

interface EditorHeaderButtonsProps {
  session: EditorSession;
  editorRef: RefObject<RichTextEditorHandle | null>;
  formatState: FormatState | null;
  onToggleChecklist(): void;
}

export function EditorHeaderButtons({
  session,
  editorRef,
  formatState,
  onToggleChecklist,
}: EditorHeaderButtonsProps): ReactElement {
  const { notes, adapters } = useServices();
  const runAction = useActionRunner();
  const { id: noteId, isPinned, colour } = useStore(session.store, (state) => state.note);
  const isChecklist = useStore(session.store, (state) => state.draft.isChecklist);

  function togglePin(): void {
    adapters.haptics.playSelection();
    runAction(() => notes.editNote(noteId, (note) => ({ ...note, isPinned: !note.isPinned })));
  }

  return (
    <>
      {formatState && (
        <>
          <IconButton
            icon={Undo2Icon}
            label="Undo typing"
            disabled={!formatState.canUndo}
            onPress={() => editorRef.current?.runCommand('undo')}
          />
          <IconButton
            icon={Redo2Icon}
            label="Redo typing"
            disabled={!formatState.canRedo}
            onPress={() => editorRef.current?.runCommand('redo')}
          />
        </>
      )}
      <HeaderToggle
        icon={PinIcon}
        label={isPinned ? 'Unpin' : 'Pin'}
        isActive={isPinned}
        noteColour={colour}
        onPress={togglePin}
      />
      <HeaderToggle
        icon={ListChecksIcon}
        label="Checklist"
        isActive={isChecklist}
        noteColour={colour}
        onPress={onToggleChecklist}
      />
    </>
  );
}
