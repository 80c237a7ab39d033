import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedSection } from '../../components/GroupedSection';
import {
  AlarmClockIcon,
  BellRingIcon,
  MessageCircleQuestionMarkIcon,
} from '../../components/icons';
import { SettingsRow } from '../../components/SettingsRow';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme/tokens';
import { NotificationsOffBanner, useAreNotificationsDenied } from './NotificationsOffBanner';

const MODE_ROWS = [
  {
    mode: 'ask',
    title: 'Ask',
    subtitle: 'Suggest a reminder for you to accept',
    icon: MessageCircleQuestionMarkIcon,
  },
  {
    mode: 'automatic',
    title: 'Automatic',
    subtitle: 'Set the reminder straight away',
    icon: BellRingIcon,
  },
] as const;

export function ReminderSettingsSection(): ReactElement {
  const { settings, reminders } = useServices();
  const { reminderMode } = useSettings();
  const runAction = useActionRunner();
  const areNotificationsDenied = useAreNotificationsDenied();
  const { configureExactAlarms } = reminders;
  return (
    <View style={styles.section}>
      <GroupedSection
        heading="Auto-reminders"
        footer="Dates in your notes are found on this device."
      >
        {MODE_ROWS.map(({ mode, ...rowProps }) => (
          <SettingsRow
            key={mode}
            {...rowProps}
            isChecked={mode === reminderMode}
            onPress={() => runAction(() => settings.updateSettings({ reminderMode: mode }))}
          />
        ))}
      </GroupedSection>
      {areNotificationsDenied && <NotificationsOffBanner />}
      {configureExactAlarms && !areNotificationsDenied && (
        <GroupedSection>
          <SettingsRow
            icon={AlarmClockIcon}
            title="On-time reminders"
            subtitle="Allow alarms, or Android may deliver them late"
            onPress={() => runAction(configureExactAlarms)}
          />
        </GroupedSection>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
