import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { GroupedSection } from '../../components/GroupedSection';
import { CloudIcon, FolderOpenIcon, RotateCcwIcon } from '../../components/icons';
import { SettingsRow } from '../../components/SettingsRow';
import { getBackupErrorCode, getBackupErrorMessage } from '../../domain/backup/backupErrors';
import { useBackupOperation } from '../../hooks/useBackupOperation';
import { useServices } from '../../hooks/useServices';
import type { BackupSource } from '../../services/backup/restore/backupSources';
import { BackupProgress } from './BackupProgress';
import { DriveBackupList } from './DriveBackupList';
import { StatusHeading } from './StatusHeading';
import { useDriveAccess } from './useDriveAccess';

export interface SelectedBackup {
  source: BackupSource;
  description: string;
}

interface BackupPickerProps {
  onSelect(selectedBackup: SelectedBackup): void;
}

export function BackupPicker({ onSelect }: BackupPickerProps): ReactElement {
  const { backup, adapters } = useServices();
  const { isDriveReady, setupAction } = useDriveAccess();
  const isOpening = useBackupOperation() === 'restore';
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function showOpenError(error: unknown): void {
    const errorCode = getBackupErrorCode(error);
    if (errorCode === 'unknown') adapters.reportError(error);
    setErrorMessage(getBackupErrorMessage(errorCode));
  }

  async function selectSource(
    pendingSource: Promise<BackupSource | null>,
    description: string,
  ): Promise<void> {
    setErrorMessage(null);
    const source = await pendingSource;
    if (source) onSelect({ source, description });
  }

  async function pickFile(): Promise<void> {
    const [file] = await adapters.documentPicker.pickFiles({ allowsMultiple: false });
    if (file) await selectSource(backup.openBackupFile(file.uri), file.fileName);
  }

  return (
    <>
      <StatusHeading
        icon={RotateCcwIcon}
        title="Choose a backup"
        message="Restoring adds the notes that are missing here. It never changes or deletes the ones you have."
      />
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
      {isOpening ? (
        <BackupProgress />
      ) : (
        <>
          {isDriveReady && (
            <DriveBackupList
              onSelect={(driveBackup, description) =>
                selectSource(backup.openDriveBackup(driveBackup), description).catch(showOpenError)
              }
            />
          )}
          {setupAction && (
            <GroupedSection heading="Google Drive">
              <SettingsRow
                icon={CloudIcon}
                title={setupAction.label}
                subtitle="To see the backups in your Drive"
                onPress={setupAction.onPress}
              />
            </GroupedSection>
          )}
          <GroupedSection heading="File">
            <SettingsRow
              icon={FolderOpenIcon}
              title="Choose a backup file"
              onPress={() => pickFile().catch(showOpenError)}
            />
          </GroupedSection>
        </>
      )}
    </>
  );
}
