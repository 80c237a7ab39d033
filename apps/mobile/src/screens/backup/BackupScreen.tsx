import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { GroupedSection } from '../../components/GroupedSection';
import { FileDownIcon, KeyRoundIcon, RotateCcwIcon } from '../../components/icons';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SettingsRow } from '../../components/SettingsRow';
import { useBackupOperation } from '../../hooks/useBackupOperation';
import { useServices } from '../../hooks/useServices';
import { BackupProgress } from './BackupProgress';
import { BackupStatusCard } from './BackupStatusCard';
import { DriveSettings } from './DriveSettings';
import { useDriveAccess } from './useDriveAccess';
import { useFileBackup } from './useFileBackup';

export function BackupScreen(): ReactElement {
  const { backup } = useServices();
  const navigation = useNavigation();
  const saveBackupFile = useFileBackup();
  const hasPassphrase = useStore(backup.configStore, (config) => config.hasPassphrase);
  const { isDriveReady } = useDriveAccess();
  const operation = useBackupOperation();
  const isBusy = operation !== null;

  function handleSavePress(): void {
    if (hasPassphrase) saveBackupFile();
    else navigation.navigate('BackupPassphrase', { shouldSaveFile: true });
  }

  return (
    <ScrollScreen>
      <BackupStatusCard />
      {isDriveReady && <DriveSettings />}
      <GroupedSection footer="A backup holds every note and attachment. Only your passphrase opens it. Backup files need no account.">
        <SettingsRow
          icon={KeyRoundIcon}
          title="Passphrase"
          value={hasPassphrase ? 'Change' : 'Not set'}
          disabled={isBusy}
          onPress={() => navigation.navigate('BackupPassphrase')}
        />
        {operation === 'fileBackup' ? (
          <BackupProgress />
        ) : (
          <SettingsRow
            icon={FileDownIcon}
            title="Save backup to a file"
            disabled={isBusy}
            onPress={handleSavePress}
          />
        )}
        <SettingsRow
          icon={RotateCcwIcon}
          title="Restore from backup"
          disabled={isBusy}
          onPress={() => navigation.navigate('BackupRestore')}
        />
      </GroupedSection>
    </ScrollScreen>
  );
}
