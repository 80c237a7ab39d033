import { useCallback } from 'react';

import type { AttachmentTransfer } from '../domain/media/transferDescription';
import type { Attachment } from '../domain/note/noteSnapshot';
import { useNoteQuery } from './useNoteQuery';
import { useServices } from './useServices';

/** Returns one entry per attachment. Until its status has loaded, an attachment counts as synced. */
export function useAttachmentTransfers(attachments: Attachment[]): AttachmentTransfer[] {
  const { transfers } = useServices().media;
  const loadTransfers = useCallback(
    () => transfers.getTransfers(attachments),
    [transfers, attachments],
  );
  const { data } = useNoteQuery(loadTransfers, true, transfers.subscribe);
  return attachments.map((attachment) => ({
    status: 'synced',
    failureMessage: null,
    ...data?.find((transfer) => transfer.attachment.id === attachment.id),
    attachment,
  }));
}
