import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import type { Timestamp } from '../../domain/note/noteSnapshot';
import { MIN_TOUCH_TARGET, spacing } from '../../theme/tokens';

interface DayHeadingProps {
  day: Timestamp;
  isToday: boolean;
  languageTag: string;
  onSelectToday(): void;
}

export function DayHeading({
  day,
  isToday,
  languageTag,
  onSelectToday,
}: DayHeadingProps): ReactElement {
  const dateLabel = new Date(day).toLocaleDateString(languageTag, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
  });
  return (
    <View style={styles.row}>
      <AppText role="heading" aria-live="polite" variant="cardTitle" style={styles.date}>
        {isToday ? `Today · ${dateLabel}` : dateLabel}
      </AppText>
      {!isToday && (
        <AppButton variant="secondary" size="small" label="Today" onPress={onSelectToday} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
    marginBottom: spacing.xs,
  },
  date: { flex: 1 },
});
