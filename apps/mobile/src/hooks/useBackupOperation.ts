import { useStore } from 'zustand';

import type { OperationKind } from '../services/backup/operationRunner';
import { useServices } from './useServices';

/** The kind of the running backup operation. Its progress causes no render. */
export function useBackupOperation(): OperationKind | null {
  return useStore(useServices().backup.operationStore, ({ operation }) => operation?.kind ?? null);
}
