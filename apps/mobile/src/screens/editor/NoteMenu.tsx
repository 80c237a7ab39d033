import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { IconButtonFace } from '../../components/IconButtonFace';
import { EllipsisIcon } from '../../components/icons';
import { formatNoteAsText } from '../../domain/note/formatNoteAsText';
import { isNoteEmpty } from '../../domain/note/note';
import type { NoteLifecycleState, NoteSnapshot } from '../../domain/note/noteSnapshot';
import { UserFacingError } from '../../domain/userFacingError';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useNativeViews } from '../../hooks/useNativeViews';
import { useServices } from '../../hooks/useServices';
import type { MenuAction } from '../../platform/nativeViews';
import type { EditorSession } from '../../services/editor/editorSession';

interface NoteMenuProps {
  session: EditorSession;
  onShowHistory(): void;
  onClose(): void;
}

const MOVE_MESSAGES: Record<NoteLifecycleState, string> = {
  active: 'Note unarchived',
  archived: 'Note archived',
  trashed: 'Note moved to Trash',
};

export function NoteMenu({ session, onShowHistory, onClose }: NoteMenuProps): ReactElement {
  const { notes, noteActions, noteOpener, privacy, toasts, adapters } = useServices();
  const { ActionMenu } = useNativeViews();
  const runAction = useActionRunner();
  const {
    id: noteId,
    state,
    isPrivate,
  } = useStore(session.store, (editorState) => editorState.note);
  const [isPrivacyDialogOpen, setIsPrivacyDialogOpen] = useState(false);

  /** Reads the draft, so that the text can be copied out even when saving fails. */
  function getDraftText(): string {
    const text = formatNoteAsText(session.store.getState().draft);
    if (text === '') throw new UserFacingError('This note has no text yet.');
    return text;
  }

  async function saveNote(): Promise<NoteSnapshot> {
    if (!(await session.saveNow())) throw new UserFacingError('This note has to be saved first.');
    return session.store.getState().note;
  }

  async function copyText(): Promise<void> {
    await adapters.clipboard.copyText(getDraftText());
    toasts.showToast({ message: 'Text copied' });
  }

  async function duplicateNote(): Promise<void> {
    const note = await saveNote();
    if (isNoteEmpty(note)) throw new UserFacingError('This note is empty.');
    const copyId = await noteActions.duplicateNote(note);
    toasts.showToast({
      message: 'Note duplicated',
      action: { label: 'Open', run: () => noteOpener.openNote(copyId) },
    });
  }

  async function moveNote(newState: NoteLifecycleState): Promise<void> {
    // Closing the editor discards an empty note.
    if (!isNoteEmpty(await saveNote()))
      toasts.showUndo(MOVE_MESSAGES[newState], await noteActions.moveNotes([noteId], newState));
    if (newState !== 'active') onClose();
  }

  async function setPrivate(shouldBePrivate: boolean): Promise<void> {
    setIsPrivacyDialogOpen(false);
    // The unlock proves that the user will be able to open the note again.
    if (shouldBePrivate && !(await privacy.unlockNote(noteId))) return;
    await notes.editNote(noteId, (note) => ({ ...note, isPrivate: shouldBePrivate }));
    if (!shouldBePrivate) privacy.lockNote(noteId);
  }

  function createAction(
    title: string,
    symbolName: string,
    action: () => Promise<void> | void,
  ): MenuAction {
    return { title, symbolName, onSelect: () => runAction(async () => action()) };
  }

  const actions = [
    createAction('Share', 'square.and.arrow.up', () =>
      adapters.shareSheet.shareText(getDraftText()),
    ),
    createAction('Copy as text', 'doc.on.doc', copyText),
    createAction('Duplicate', 'plus.square.on.square', duplicateNote),
    createAction('History', 'clock.arrow.circlepath', onShowHistory),
    isPrivate
      ? createAction('Remove privacy', 'lock.open', () => setPrivate(false))
      : createAction('Make private', 'lock', () => setIsPrivacyDialogOpen(true)),
    state === 'archived'
      ? createAction('Unarchive', 'tray.and.arrow.up', () => moveNote('active'))
      : createAction('Archive', 'archivebox', () => moveNote('archived')),
    { ...createAction('Delete', 'trash', () => moveNote('trashed')), isDestructive: true },
  ];

  return (
    <>
      <ActionMenu label="Note options" actions={actions}>
        <IconButtonFace icon={EllipsisIcon} />
      </ActionMenu>
      <ConfirmationDialog
        isOpen={isPrivacyDialogOpen}
        title="Make this note private?"
        message="It will open only after your face, fingerprint or passcode, and never go to cloud AI. It still syncs to your server."
        confirmLabel="Make private"
        onConfirm={() => runAction(() => setPrivate(true))}
        onCancel={() => setIsPrivacyDialogOpen(false)}
      />
    </>
  );
}
