import { type ReactElement, useEffect, useState } from 'react';

import { Banner } from '../../components/Banner';
import { GroupedSection } from '../../components/GroupedSection';
import { CloudDownloadIcon, CloudIcon, CloudOffIcon } from '../../components/icons';
import { SettingsRow } from '../../components/SettingsRow';
import {
  type BackupErrorCode,
  getBackupErrorCode,
  getBackupErrorMessage,
} from '../../domain/backup/backupErrors';
import { formatByteCount } from '../../domain/quantityFormat';
import { formatCount } from '../../domain/utils/text';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useServices } from '../../hooks/useServices';
import type { DriveBackup } from '../../services/backup/driveCatalog';
import { useDriveAccess } from './useDriveAccess';

interface DriveBackupListProps {
  onSelect(backup: DriveBackup, description: string): void;
}

type ListResult = { backups: DriveBackup[] } | { errorCode: BackupErrorCode };

/** One section per device, each with its newest backup first. */
export function DriveBackupList({ onSelect }: DriveBackupListProps): ReactElement {
  const services = useServices();
  const { formatDateTime } = useDateFormatter();
  const { createReconnectAction } = useDriveAccess();
  const [result, setResult] = useState<ListResult | null>(null);
  const reloadList = (): void => setResult(null);

  useEffect(() => {
    if (result) return;
    services.backup.listDriveBackups().then(
      (backups) => setResult({ backups }),
      (error: unknown) => setResult({ errorCode: getBackupErrorCode(error) }),
    );
  }, [services, result]);

  if (result && 'errorCode' in result) {
    return (
      <Banner
        tone="error"
        title="Couldn’t list your backups"
        message={getBackupErrorMessage(result.errorCode)}
        action={
          result.errorCode === 'driveRevoked'
            ? createReconnectAction(reloadList)
            : { label: 'Try again', onPress: reloadList }
        }
      />
    );
  }
  if (!result?.backups.length) {
    return (
      <GroupedSection heading="Google Drive">
        {result ? (
          <SettingsRow
            icon={CloudOffIcon}
            title="No backups found"
            subtitle="Check that this is the Google account you backed up to."
          />
        ) : (
          <SettingsRow icon={CloudIcon} title="Looking for backups…" isLoading />
        )}
      </GroupedSection>
    );
  }

  const deviceNames = new Map(result.backups.map((backup) => [backup.deviceId, backup.deviceName]));
  return (
    <>
      {[...deviceNames].map(([deviceId, deviceName]) => (
        <GroupedSection
          key={deviceId}
          heading={`Google Drive · ${deviceId === services.deviceId ? 'This device' : deviceName}`}
        >
          {result.backups
            .filter((backup) => backup.deviceId === deviceId)
            .map((backup) => {
              const title = formatDateTime(backup.createdAt);
              const subtitle = `${formatCount(backup.noteCount, 'note')} · ${formatByteCount(backup.totalBytes)}`;
              return (
                <SettingsRow
                  key={backup.id}
                  icon={CloudDownloadIcon}
                  title={title}
                  subtitle={subtitle}
                  onPress={() => onSelect(backup, `${title} · ${subtitle}`)}
                />
              );
            })}
        </GroupedSection>
      ))}
    </>
  );
}
