import { type ReactElement, useState } from 'react';

import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';

/** Note ids, or every trashed note. */
export type DeletionTarget = string[] | 'allTrash';

interface DeleteForeverDialogProps {
  target: DeletionTarget;
  onClose(): void;
}

export function DeleteForeverDialog({ target, onClose }: DeleteForeverDialogProps): ReactElement {
  const { noteActions } = useServices();
  const runAction = useActionRunner();
  const [isDeleting, setIsDeleting] = useState(false);

  function deleteNotes(): Promise<void> {
    setIsDeleting(true);
    const deletion =
      target === 'allTrash' ? noteActions.emptyTrash() : noteActions.deleteForever(target);
    return deletion.finally(onClose);
  }

  return (
    <ConfirmationDialog
      isOpen
      isDestructive
      title={formatTitle(target)}
      message="Attachments and recordings are deleted too. You can’t undo this."
      confirmLabel="Delete forever"
      isLoading={isDeleting}
      onConfirm={() => runAction(deleteNotes)}
      onCancel={onClose}
    />
  );
}

function formatTitle(target: DeletionTarget): string {
  if (target === 'allTrash') return 'Delete all notes in Trash?';
  return target.length === 1
    ? 'Delete this note forever?'
    : `Delete ${target.length} notes forever?`;
}
