import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';
import { CloudAlertIcon, CloudOffIcon } from '../../components/icons';
import { SYNC_STATUS_LABELS, type SyncStatus } from '../../domain/sync/syncStatus';
import { useServices } from '../../hooks/useServices';
import { useAppTheme } from '../../theme/useAppTheme';

const FAILURE_STATUSES: SyncStatus[] = ['offline', 'error', 'updateRequired'];

/** Visible only while edits cannot reach the user's other devices. */
export function SyncWarningButton(): ReactElement | null {
  const { account, sync } = useServices();
  const { colours } = useAppTheme();
  const navigation = useNavigation();
  const status = useStore(sync.store, (state) => state.status);
  const isSessionRevoked = useStore(account.store, (state) => state.isSessionRevoked);
  if (!isSessionRevoked && !FAILURE_STATUSES.includes(status)) return null;
  const isOffline = status === 'offline';
  return (
    <IconButton
      icon={isOffline ? CloudOffIcon : CloudAlertIcon}
      iconColour={isOffline ? colours.secondaryText : colours.danger}
      label={`Sync status: ${SYNC_STATUS_LABELS[status]}`}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
