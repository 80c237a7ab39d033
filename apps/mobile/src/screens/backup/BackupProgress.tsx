import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ProgressRow } from '../../components/ProgressRow';
import { useServices } from '../../hooks/useServices';

/** The running operation, with its Cancel button. */
export function BackupProgress(): ReactElement | null {
  const { backup } = useServices();
  const { operation } = useStore(backup.operationStore);
  // The system pauses the app when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  if (!operation) return null;
  return (
    <ProgressRow
      label={operation.label}
      progress={operation.progress}
      onCancel={() => backup.cancelOperation(operation.kind)}
    />
  );
}
