import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedSection } from '../../components/GroupedSection';
import { CalendarClockIcon } from '../../components/icons';
import { SettingsRow } from '../../components/SettingsRow';
import type { NoteSnapshot } from '../../domain/note/noteSnapshot';
import { listSuggestions } from '../../domain/reminder/reminderDisplay';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { spacing } from '../../theme/tokens';
import { NoteReminderList } from './NoteReminderList';

/** What `scanNote` found in `note`. */
export function ReminderScanResult({ note }: { note: NoteSnapshot }): ReactElement {
  const hasSuggestions = listSuggestions(note.reminders, useCurrentMinute()).length > 0;
  return (
    <View style={styles.result}>
      {!hasSuggestions && (
        <GroupedSection>
          <SettingsRow
            icon={CalendarClockIcon}
            title={
              note.reminders.length > 0 ? 'Nothing more to suggest' : 'No dates or times found'
            }
            subtitle="Inkfold looks for upcoming plans and deadlines, such as “Dentist tomorrow at 3” or “Essay due Thursday”."
          />
        </GroupedSection>
      )}
      <NoteReminderList note={note} />
    </View>
  );
}

const styles = StyleSheet.create({ result: { gap: spacing.md } });
