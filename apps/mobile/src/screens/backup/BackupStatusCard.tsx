import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppButton, type ButtonAction } from '../../components/AppButton';
import {
  CloudAlertIcon,
  CloudCheckIcon,
  CloudOffIcon,
  CloudUploadIcon,
  KeyRoundIcon,
  ShieldCheckIcon,
} from '../../components/icons';
import { getBackupErrorMessage } from '../../domain/backup/backupErrors';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useBackupOperation } from '../../hooks/useBackupOperation';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { BackupProgress } from './BackupProgress';
import { StatusHeading, type StatusHeadingProps } from './StatusHeading';
import { useDriveAccess } from './useDriveAccess';

const HEADINGS = {
  unsupported: {
    icon: CloudOffIcon,
    title: 'Google Drive isn’t available',
    message: `${getBackupErrorMessage('driveUnsupported')} You can still save encrypted backups to a file.`,
  },
  disconnected: {
    icon: ShieldCheckIcon,
    title: 'Keep a copy in your Drive',
    message:
      'Inkfold encrypts your notes on this device and backs them up to your own Google Drive.',
  },
  noPassphrase: {
    icon: KeyRoundIcon,
    title: 'One more step',
    message: 'Choose the passphrase that encrypts your backups.',
  },
  running: {
    icon: CloudUploadIcon,
    title: 'Backing up',
    message: 'You can keep using Inkfold in the meantime.',
  },
  never: {
    icon: CloudUploadIcon,
    title: 'No backup yet',
    message: 'Make your first backup now, or choose a schedule below.',
  },
  ok: {
    icon: CloudCheckIcon,
    tone: 'success',
    title: 'Backed up',
    message: 'An encrypted copy of your notes is in your Google Drive.',
  },
} satisfies Record<string, StatusHeadingProps>;

/** The state of Drive backups, with the one action that it calls for. */
export function BackupStatusCard(): ReactElement {
  const { backup } = useServices();
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const styles = useStyles();
  const { formatDateTime } = useDateFormatter();
  const { hasPassphrase, lastStatus, lastRunAt, lastErrorCode } = useStore(backup.configStore);
  const { setupAction, createReconnectAction } = useDriveAccess();
  const operation = useBackupOperation();
  const isRunning = operation === 'driveBackup' || operation === 'scheduledBackup';

  function getContent(): [StatusHeadingProps, ButtonAction | null] {
    if (!backup.isDriveSupported) return [HEADINGS.unsupported, null];
    if (isRunning) return [HEADINGS.running, null];
    if (setupAction) return [HEADINGS.disconnected, setupAction];
    if (!hasPassphrase) {
      const onPress = (): void => navigation.navigate('BackupPassphrase');
      return [HEADINGS.noPassphrase, { label: 'Choose a passphrase', onPress }];
    }
    const backUpAction = { label: 'Back up now', onPress: () => runAction(backup.backUpToDrive) };
    if (lastStatus !== 'failed') return [HEADINGS[lastStatus], backUpAction];
    const cause = getBackupErrorMessage(lastErrorCode ?? 'unknown');
    const message = lastRunAt === null ? cause : `${formatDateTime(lastRunAt)} · ${cause}`;
    return [
      { icon: CloudAlertIcon, tone: 'danger', title: 'Backup failed', message },
      lastErrorCode === 'driveRevoked' ? createReconnectAction(backup.backUpToDrive) : backUpAction,
    ];
  }

  const [heading, action] = getContent();
  return (
    <View style={styles.card}>
      <StatusHeading {...heading} />
      {isRunning ? (
        <View style={styles.progress}>
          <BackupProgress />
        </View>
      ) : (
        <View style={action ? styles.action : styles.noAction}>
          {action && <AppButton {...action} disabled={operation !== null} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  card: { paddingTop: spacing.xl, borderRadius: radii.md, backgroundColor: colours.surface },
  progress: { paddingTop: spacing.lg },
  action: { padding: spacing.lg },
  noAction: { height: spacing.xl },
}));
