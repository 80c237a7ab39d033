import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { IconButton } from '../../components/IconButton';
import { XIcon } from '../../components/icons';
import type { ReminderTiming } from '../../domain/reminder/reminderDisplay';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { ReminderSummary } from './ReminderSummary';
import { useReminderClock } from './useReminderClock';

/** With less room, at the user's text size, the buttons move to their own line. */
const MIN_SUMMARY_WIDTH = 130;

interface SuggestionRowProps {
  noteId: string;
  timing: ReminderTiming;
  detailLineCount?: number;
  onPress?(): void;
}

export function SuggestionRow({
  noteId,
  timing,
  detailLineCount,
  onPress,
}: SuggestionRowProps): ReactElement {
  const { reminders, toasts, adapters } = useServices();
  const { colours } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const runAction = useActionRunner();
  const timeLabel = useReminderClock().formatDayAndTime(timing.time);

  async function acceptSuggestion(): Promise<void> {
    adapters.haptics.playSelection();
    await reminders.acceptSuggestion(noteId, timing.reminder.id);
  }

  async function dismissSuggestion(): Promise<void> {
    toasts.showUndo(
      'Suggestion dismissed',
      await reminders.dismissReminder(noteId, timing.reminder),
    );
  }

  return (
    <View style={styles.row}>
      <View style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
        <ReminderSummary timing={timing} detailLineCount={detailLineCount} onPress={onPress} />
      </View>
      <View style={styles.buttons}>
        <AppButton
          size="small"
          label="Remind me"
          aria-label={`Remind me: ${timeLabel}`}
          onPress={() => runAction(acceptSuggestion)}
        />
        <IconButton
          icon={XIcon}
          iconSize={20}
          iconColour={colours.secondaryText}
          label={`Dismiss suggestion: ${timeLabel}`}
          onPress={() => runAction(dismissSuggestion)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.lg,
  },
  summary: { flexGrow: 1, flexShrink: 1, marginRight: spacing.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
});
