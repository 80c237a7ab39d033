import type { Attachment } from '../../domain/note/noteSnapshot';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';

interface AttachmentCommands {
  openAttachment(attachment: Attachment): void;
  shareAttachment(attachment: Attachment): void;
  removeAttachment(noteId: string, attachment: Attachment): void;
}

const COPY_FAILURE_MESSAGE = 'Couldn’t prepare the file. Check that this device has free space.';

export function useAttachmentCommands(): AttachmentCommands {
  const { media, toasts } = useServices();
  const runAction = useActionRunner();
  return {
    openAttachment: (attachment) =>
      runAction(() => media.openAttachment(attachment), COPY_FAILURE_MESSAGE),
    shareAttachment: (attachment) =>
      runAction(() => media.shareAttachment(attachment), COPY_FAILURE_MESSAGE),
    removeAttachment: (noteId, attachment) =>
      runAction(async () => {
        toasts.showUndo('Attachment removed', await media.removeAttachment(noteId, attachment));
      }),
  };
}
