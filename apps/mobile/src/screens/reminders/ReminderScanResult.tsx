import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { GroupedSection } from '../../components/GroupedSection';
import { CalendarClockIcon } from '../../components/icons';
import { LoadingView } from '../../components/LoadingView';
import { SettingsRow } from '../../components/SettingsRow';
import type { NoteSnapshot } from '../../domain/note/noteSnapshot';
import { isUpcoming } from '../../domain/reminder/occurrences';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import { NoteReminderList } from './NoteReminderList';

/** What `scanNote` found in `note`. */
export function ReminderScanResult({ note }: { note: NoteSnapshot }): ReactElement {
  const now = useCurrentMinute();
  const isScanning = useStore(
    useServices().reminders.scanStore,
    ({ pendingScanCount }) => pendingScanCount > 0,
  );
  if (isScanning) return <LoadingView message="Looking for dates and times…" />;
  const detectedReminders = note.reminders.filter(({ source }) => source === 'ai');
  return (
    <View style={styles.result}>
      {!detectedReminders.some((reminder) => isUpcoming(reminder, now)) && (
        <GroupedSection>
          <SettingsRow
            icon={CalendarClockIcon}
            title={detectedReminders.length > 0 ? 'Nothing new found' : 'No dates or times found'}
            subtitle="Inkfold looks for upcoming plans and deadlines, such as “Dentist tomorrow at 3” or “Essay due Thursday”."
          />
        </GroupedSection>
      )}
      <NoteReminderList note={note} />
    </View>
  );
}

const styles = StyleSheet.create({ result: { gap: spacing.md } });
