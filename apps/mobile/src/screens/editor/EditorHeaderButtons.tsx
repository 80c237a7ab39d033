import type { ReactElement, RefObject } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';
import { ListChecksIcon, PinIcon, Redo2Icon, Undo2Icon } from '../../components/icons';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import type { FormatState, RichTextEditorHandle } from '../../platform/richTextEditor';
import type { EditorSession } from '../../services/editor/editorSession';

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
  const { id: noteId, isPinned } = useStore(session.store, (state) => state.note);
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
            label="Undo"
            disabled={!formatState.canUndo}
            onPress={() => editorRef.current?.runCommand('undo')}
          />
          <IconButton
            icon={Redo2Icon}
            label="Redo"
            disabled={!formatState.canRedo}
            onPress={() => editorRef.current?.runCommand('redo')}
          />
        </>
      )}
      <IconButton
        icon={PinIcon}
        label={isPinned ? 'Unpin' : 'Pin'}
        variant={isPinned ? 'tinted' : 'plain'}
        onPress={togglePin}
      />
      <IconButton
        icon={ListChecksIcon}
        label="Checklist"
        variant={isChecklist ? 'tinted' : 'plain'}
        aria-selected={isChecklist}
        onPress={onToggleChecklist}
      />
    </>
  );
}
