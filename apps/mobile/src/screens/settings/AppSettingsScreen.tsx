import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { GroupedSection } from '../../components/GroupedSection';
import {
  ArchiveIcon,
  ArrowUpDownIcon,
  CircleUserIcon,
  CloudUploadIcon,
  FolderOpenIcon,
  LayoutGridIcon,
  LockIcon,
  Trash2Icon,
} from '../../components/icons';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SettingsRow } from '../../components/SettingsRow';
import { TabScreenHeader } from '../../components/TabScreenHeader';
import { SYNC_STATUS_LABELS } from '../../domain/sync/syncStatus';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import { AiSettingsSection } from '../magic/AiSettingsSection';
import { ReminderSettingsSection } from '../reminders/ReminderSettingsSection';
import { AppearanceSection } from './AppearanceSection';

export function AppSettingsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const { adapters, account, backup, sync } = useServices();
  const email = useStore(account.store, (state) => state.session?.email);
  const syncStatus = useStore(sync.store, (state) => state.status);
  const hasBackupFailed = useStore(backup.configStore, (config) => config.lastStatus === 'failed');
  return (
    <ScrollScreen header={<TabScreenHeader title="Settings" />} contentStyle={styles.content}>
      <GroupedSection>
        <SettingsRow
          icon={CircleUserIcon}
          title="Account & Sync"
          subtitle={
            email ? `${email} · ${SYNC_STATUS_LABELS[syncStatus]}` : 'Sign in to sync your devices'
          }
          onPress={() => navigate('Account')}
        />
        <SettingsRow
          icon={CloudUploadIcon}
          title="Backup"
          subtitle={hasBackupFailed ? 'The last backup failed' : undefined}
          onPress={() => navigate('Backup')}
        />
      </GroupedSection>
      <AppearanceSection />
      <AiSettingsSection />
      <ReminderSettingsSection />
      <GroupedSection heading="Your notes">
        <SettingsRow
          icon={ArchiveIcon}
          title="Archive"
          onPress={() => navigate('Archive', { tab: 'archive' })}
        />
        <SettingsRow
          icon={Trash2Icon}
          title="Trash"
          onPress={() => navigate('Archive', { tab: 'trash' })}
        />
        <SettingsRow icon={LockIcon} title="Private notes" onPress={() => navigate('Privacy')} />
        <SettingsRow
          icon={LayoutGridIcon}
          title="Widgets"
          onPress={() => navigate('WidgetSettings')}
        />
        <SettingsRow
          icon={FolderOpenIcon}
          title="Import & export"
          onPress={() => navigate('ImportExport')}
        />
        <SettingsRow
          icon={ArrowUpDownIcon}
          title="Transfers"
          onPress={() => navigate('Transfers')}
        />
      </GroupedSection>
      <View style={styles.about}>
        <AppLogo size={44} />
        <AppText
          variant="footnote"
          colour="secondaryText"
        >{`Inkfold ${adapters.deviceInfo.appVersion}`}</AppText>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: spacing.xl },
  about: { alignItems: 'center', gap: spacing.sm },
});
