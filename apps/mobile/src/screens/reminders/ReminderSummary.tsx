import { createElement, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { describeRepeat, type ReminderTiming } from '../../domain/reminder/reminderDisplay';
import { spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { getReminderIcon } from './reminderIcon';
import { useReminderClock } from './useReminderClock';

interface ReminderSummaryProps {
  timing: ReminderTiming;
  detailLineCount?: number;
  onPress?(): void;
}

/** A reminder's icon, time, repeat and source phrase. */
export function ReminderSummary({
  timing,
  detailLineCount = 3,
  onPress,
}: ReminderSummaryProps): ReactElement {
  const { colours } = useAppTheme();
  const { formatDayAndTime } = useReminderClock();
  const { reminder, time, hasFired } = timing;
  const details = [
    hasFired && 'Passed',
    !hasFired && time === reminder.snoozedUntil && 'Snoozed',
    describeRepeat(reminder.repeat),
    reminder.sourceText && `“${reminder.sourceText}”`,
  ].filter(Boolean);
  const icon = createElement(getReminderIcon(timing), {
    size: 20,
    color: hasFired ? colours.secondaryText : colours.accent,
  });
  const content = (
    <View style={styles.summary}>
      <View>{icon}</View>
      <View style={styles.text}>
        <AppText variant="calloutStrong" colour={hasFired ? 'secondaryText' : 'text'}>
          {formatDayAndTime(time)}
        </AppText>
        {details.length > 0 && (
          <AppText variant="footnote" colour="secondaryText" numberOfLines={detailLineCount}>
            {details.join(' · ')}
          </AppText>
        )}
      </View>
    </View>
  );
  return onPress ? <AppPressable onPress={onPress}>{content}</AppPressable> : content;
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
