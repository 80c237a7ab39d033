import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { EmptyListView } from '../../components/EmptyListView';
import { ErrorView } from '../../components/ErrorView';
import { GroupedSection } from '../../components/GroupedSection';
import { CloudCheckIcon, CloudUploadIcon, WifiOffIcon } from '../../components/icons';
import { LoadingView } from '../../components/LoadingView';
import { ScrollScreen } from '../../components/ScrollScreen';
import { formatByteCount } from '../../domain/quantityFormat';
import { formatCount } from '../../domain/utils/text';
import { useNoteQuery } from '../../hooks/useNoteQuery';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { TransferRow } from './TransferRow';

const SECTIONS = [
  { status: 'failed', heading: 'Failed' },
  { status: 'local', heading: 'Uploads' },
  { status: 'remote', heading: 'Downloads' },
] as const;

export function TransfersScreen({ navigation }: RootScreenProps<'Transfers'>): ReactElement {
  const { transfers } = useServices().media;
  const connectivity = useStore(transfers.store, (state) => state.connectivity);
  const isSignedIn = connectivity !== 'signedOut';
  const { data, hasFailed, reload } = useNoteQuery(
    transfers.listUnsyncedTransfers,
    isSignedIn,
    transfers.subscribe,
  );

  if (!isSignedIn) {
    return (
      <EmptyListView
        icon={CloudUploadIcon}
        swatch="blue"
        title="Your files stay on this device"
        message="Sign in to have photos, recordings and files on all your devices."
        action={{ label: 'Sign in', onPress: () => navigation.navigate('Account') }}
      />
    );
  }
  if (hasFailed) return <ErrorView message="Couldn’t load your transfers." onRetry={reload} />;
  if (!data) return <LoadingView />;
  if (data.transfers.length === 0) {
    return (
      <EmptyListView
        icon={CloudCheckIcon}
        swatch="green"
        title="Every file is synced"
        message="Photos, recordings and files appear here while they upload or download."
      />
    );
  }

  const sections = SECTIONS.map(({ status, heading }) => ({
    heading,
    rows: data.transfers.filter((transfer) => transfer.status === status),
  })).filter(({ rows }) => rows.length > 0);
  return (
    <ScrollScreen>
      {connectivity === 'offline' && (
        <Banner
          tone="warning"
          icon={WifiOffIcon}
          message="You’re offline. Transfers continue when you reconnect."
        />
      )}
      {sections.map(({ heading, rows }) => (
        <GroupedSection key={heading} heading={heading}>
          {rows.map((transfer) => (
            <TransferRow
              key={transfer.attachment.id}
              transfer={transfer}
              subtitle={`${formatByteCount(transfer.attachment.sizeBytes)} · ${transfer.noteHeading}`}
              onPress={() => navigation.navigate('Editor', { noteId: transfer.noteId })}
            />
          ))}
        </GroupedSection>
      ))}
      {data.unlistedCount > 0 && (
        <Banner
          message={`${formatCount(data.unlistedCount, 'more file is', 'more files are')} waiting.`}
        />
      )}
    </ScrollScreen>
  );
}
