import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { GroupedSection } from '../../components/GroupedSection';
import { CircleUserIcon, HistoryIcon } from '../../components/icons';
import { SegmentedControl, type SegmentOption } from '../../components/SegmentedControl';
import { SettingsRow } from '../../components/SettingsRow';
import { type BackupFrequency, getNextBackupTime } from '../../domain/backup/backupConfig';
import { formatBackupSummary, formatSkippedAttachments } from '../../domain/backup/backupText';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useBackupOperation } from '../../hooks/useBackupOperation';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';

const FREQUENCY_OPTIONS: SegmentOption<BackupFrequency>[] = [
  { value: 'off', label: 'Off' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
];

/** The sections that apply once Drive is connected. */
export function DriveSettings(): ReactElement {
  const { backup, adapters } = useServices();
  const runAction = useActionRunner();
  const { formatDay, formatDateTime } = useDateFormatter();
  const config = useStore(backup.configStore);
  const isBusy = useBackupOperation() !== null;
  const [isDisconnectDialogOpen, setIsDisconnectDialogOpen] = useState(false);
  const { lastGoodBackup } = config;
  const skippedCount = lastGoodBackup?.skippedAttachmentCount ?? 0;
  const nextBackupTime = getNextBackupTime(config, adapters.clock.now());
  const nextBackupText =
    nextBackupTime === null ? '' : `Next backup: ${formatDay(nextBackupTime)}. `;

  return (
    <>
      {skippedCount > 0 && (
        <Banner tone="warning" message={formatSkippedAttachments(skippedCount)} />
      )}
      <GroupedSection heading="Google Drive">
        {lastGoodBackup && (
          <SettingsRow
            icon={HistoryIcon}
            title={config.lastStatus === 'failed' ? 'Last good backup' : 'Last backup'}
            value={formatDateTime(lastGoodBackup.createdAt)}
            subtitle={formatBackupSummary(lastGoodBackup)}
          />
        )}
        <SettingsRow
          icon={CircleUserIcon}
          title="Google account"
          subtitle={config.driveAccount ?? ''}
          disabled={isBusy}
          onPress={() => setIsDisconnectDialogOpen(true)}
        />
      </GroupedSection>
      <GroupedSection
        heading="Automatic backups"
        footer={`${nextBackupText}Automatic backups wait for Wi-Fi or another unmetered network. The last five are kept.`}
      >
        <View style={styles.frequency}>
          <SegmentedControl
            label="Backup frequency"
            options={FREQUENCY_OPTIONS}
            value={config.frequency}
            onChange={(frequency) => runAction(() => backup.setFrequency(frequency))}
          />
        </View>
      </GroupedSection>
      <ConfirmationDialog
        isOpen={isDisconnectDialogOpen}
        title="Disconnect Google Drive?"
        message="This device stops backing up. The backups already in your Drive stay there."
        confirmLabel="Disconnect"
        isDestructive
        onConfirm={() => {
          setIsDisconnectDialogOpen(false);
          runAction(backup.disconnectDrive);
        }}
        onCancel={() => setIsDisconnectDialogOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ frequency: { padding: spacing.sm } });
