import { useIsFocused } from '@react-navigation/native';

import { useNoteQuery } from '../../hooks/useNoteQuery';
import { useServices } from '../../hooks/useServices';

/** Counts the attachments that the server or this device lacks. */
export function useUnsyncedFileCount(): number {
  const { transfers } = useServices().media;
  const { data } = useNoteQuery(
    transfers.listUnsyncedTransfers,
    useIsFocused(),
    transfers.subscribe,
  );
  return data ? data.transfers.length + data.unlistedCount : 0;
}
