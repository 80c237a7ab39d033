import { type ReactElement, useEffect, useState } from 'react';

import { ScrollScreen } from '../../components/ScrollScreen';
import { useServices } from '../../hooks/useServices';
import type { RestoreSummary } from '../../services/backup/restore/restoreBackup';
import { BackupPicker, type SelectedBackup } from './BackupPicker';
import { RestoreForm } from './RestoreForm';
import { RestoreResult } from './RestoreResult';

export function BackupRestoreScreen(): ReactElement {
  const { backup, adapters } = useServices();
  const [selectedBackup, setSelectedBackup] = useState<SelectedBackup | null>(null);
  const [summary, setSummary] = useState<RestoreSummary | null>(null);

  useEffect(() => () => void backup.closeBackup().catch(adapters.reportError), [backup, adapters]);

  function renderStep(): ReactElement {
    if (summary) return <RestoreResult {...summary} />;
    if (!selectedBackup) return <BackupPicker onSelect={setSelectedBackup} />;
    return (
      <RestoreForm
        {...selectedBackup}
        onRestored={setSummary}
        onChooseAnother={() => setSelectedBackup(null)}
      />
    );
  }

  return <ScrollScreen>{renderStep()}</ScrollScreen>;
}
