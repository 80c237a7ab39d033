import { useStore } from 'zustand';

import {
  type AttachmentTransfer,
  describeTransfer,
  type TransferDescription,
} from '../domain/media/transferDescription';
import { useServices } from './useServices';

export function useTransferDescription(transfer: AttachmentTransfer): TransferDescription {
  const { store } = useServices().media.transfers;
  const connectivity = useStore(store, (state) => state.connectivity);
  const progress = useStore(store, (state) => state.progressById[transfer.attachment.id] ?? null);
  return describeTransfer(transfer, connectivity, progress);
}
