import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { IconBadge, type IconBadgeProps } from '../../components/IconBadge';
import {
  CloudAlertIcon,
  CloudCheckIcon,
  CloudOffIcon,
  DownloadIcon,
  PaperclipIcon,
  RefreshCwIcon,
} from '../../components/icons';
import { SYNC_STATUS_LABELS, type SyncState, type SyncStatus } from '../../domain/sync/syncStatus';
import { formatCount } from '../../domain/utils/text';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { useUnsyncedFileCount } from './useUnsyncedFileCount';

interface SyncDescription {
  badge: IconBadgeProps;
  title: string;
  detailLines: string[];
}

const STATUS_BADGES: Record<SyncStatus, IconBadgeProps> = {
  signedOut: { icon: CloudOffIcon },
  upToDate: { icon: CloudCheckIcon, tone: 'success' },
  syncing: { icon: RefreshCwIcon },
  offline: { icon: CloudOffIcon, tone: 'warning' },
  error: { icon: CloudAlertIcon, tone: 'danger' },
  updateRequired: { icon: DownloadIcon, tone: 'warning' },
};

export function SyncStatusCard(): ReactElement {
  const { sync, media } = useServices();
  const state = useStore(sync.store);
  const { badge, title, detailLines } = describeSyncState(state, useUnsyncedFileCount());
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <IconBadge {...badge} />
      <View role="status" aria-live="polite" style={styles.description}>
        <AppText role="heading" variant="sheetTitle" style={styles.text}>
          {title}
        </AppText>
        {detailLines.map((line) => (
          <AppText key={line} variant="callout" colour="secondaryText" style={styles.text}>
            {line}
          </AppText>
        ))}
      </View>
      <AppButton
        label={state.status === 'error' ? 'Retry' : 'Sync now'}
        variant="secondary"
        size="small"
        icon={RefreshCwIcon}
        isLoading={state.status === 'syncing'}
        onPress={() => {
          media.transfers.restartQueue();
          void sync.syncNow();
        }}
      />
    </View>
  );
}

function describeSyncState(state: SyncState, unsyncedFileCount: number): SyncDescription {
  const { status, rejectedNoteIds } = state;
  if (status === 'upToDate' && rejectedNoteIds.length > 0) {
    return {
      badge: { icon: CloudAlertIcon, tone: 'warning' },
      title: `${formatCount(rejectedNoteIds.length, 'note')} not synced`,
      detailLines: ['Your other notes are up to date.'],
    };
  }
  if (status === 'upToDate' && unsyncedFileCount > 0) {
    return {
      badge: { icon: PaperclipIcon },
      title: `${formatCount(unsyncedFileCount, 'file')} not synced yet`,
      detailLines: ['Your notes’ text is up to date. The files are listed in Transfers.'],
    };
  }
  return {
    badge: STATUS_BADGES[status],
    title: SYNC_STATUS_LABELS[status],
    detailLines: getDetailLines(state),
  };
}

function getDetailLines({ status, errorMessage, pendingOps }: SyncState): string[] {
  const pendingLines = pendingOps > 0 ? [`${formatCount(pendingOps, 'change')} waiting`] : [];
  if (errorMessage !== null) return [errorMessage, ...pendingLines];
  if (status === 'offline') return [...pendingLines, 'Sync resumes when you’re back online.'];
  if (status === 'syncing') return pendingOps > 0 ? pendingLines : ['Getting the latest changes.'];
  return ['All your notes are synced.'];
}

const useStyles = createThemedStyles(({ colours }) => ({
  card: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderRadius: radii.md,
    backgroundColor: colours.surface,
  },
  description: { alignSelf: 'stretch', gap: spacing.xs },
  text: { textAlign: 'center' },
}));
