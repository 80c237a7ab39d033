import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { GroupedSection } from '../../components/GroupedSection';
import {
  ClockIcon,
  KeyRoundIcon,
  MailIcon,
  PaperclipIcon,
  ServerIcon,
  SmartphoneIcon,
  UserXIcon,
} from '../../components/icons';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SettingsRow } from '../../components/SettingsRow';
import { formatServerUrl } from '../../domain/account/serverUrl';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useServices } from '../../hooks/useServices';
import type { AccountSession } from '../../services/account/accountStore';
import { RejectedNotesSection } from './RejectedNotesSection';
import { SignOutRow } from './SignOutRow';
import { SyncStatusCard } from './SyncStatusCard';

interface AccountOverviewProps {
  session: AccountSession;
}

export function AccountOverview({ session }: AccountOverviewProps): ReactElement {
  const navigation = useNavigation();
  const { sync } = useServices();
  const lastPulledAt = useStore(sync.store, (state) => state.lastPulledAt);
  const { formatDateTime } = useDateFormatter();
  const lastSyncText = lastPulledAt === null ? 'Never' : formatDateTime(lastPulledAt);

  return (
    <ScrollScreen>
      <SyncStatusCard />
      <RejectedNotesSection />
      <GroupedSection heading="Sync">
        <SettingsRow icon={ClockIcon} title="Last synced" value={lastSyncText} />
        <SettingsRow
          icon={SmartphoneIcon}
          title="Devices"
          onPress={() => navigation.navigate('Devices')}
        />
        <SettingsRow
          icon={PaperclipIcon}
          title="Transfers"
          onPress={() => navigation.navigate('Transfers')}
        />
      </GroupedSection>
      <GroupedSection heading="Account" footer="To use another server, sign out first.">
        <SettingsRow icon={MailIcon} title="Email" value={session.email} />
        <SettingsRow
          icon={KeyRoundIcon}
          title="Change password"
          onPress={() => navigation.navigate('PasswordChange')}
        />
        <SettingsRow icon={ServerIcon} title="Server" value={formatServerUrl(session.serverUrl)} />
      </GroupedSection>
      <GroupedSection>
        <SignOutRow />
        <SettingsRow
          icon={UserXIcon}
          title="Delete account"
          variant="destructive"
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </GroupedSection>
    </ScrollScreen>
  );
}
