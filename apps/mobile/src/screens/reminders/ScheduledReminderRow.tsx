import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Trash2Icon } from '../../components/icons';
import type { ReminderTiming } from '../../domain/reminder/reminderDisplay';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { ReminderSummary } from './ReminderSummary';
import { useReminderClock } from './useReminderClock';

interface ScheduledReminderRowProps {
  noteId: string;
  timing: ReminderTiming;
  onPress?(): void;
}

export function ScheduledReminderRow({
  noteId,
  timing,
  onPress,
}: ScheduledReminderRowProps): ReactElement {
  const { reminders, toasts } = useServices();
  const { colours } = useAppTheme();
  const runAction = useActionRunner();
  const timeLabel = useReminderClock().formatDayAndTime(timing.time);

  async function deleteReminder(): Promise<void> {
    toasts.showUndo('Reminder deleted', await reminders.dismissReminder(noteId, timing.reminder));
  }

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ReminderSummary timing={timing} onPress={onPress} />
      </View>
      <IconButton
        icon={Trash2Icon}
        iconSize={20}
        iconColour={colours.secondaryText}
        label={`Delete reminder: ${timeLabel}`}
        onPress={() => runAction(deleteReminder)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  summary: { flex: 1 },
});
