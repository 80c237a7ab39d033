import { isSameMonth } from 'date-fns/isSameMonth';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { listMonthWeeks } from '../../domain/calendar/monthGrid';
import type { LocaleSettings } from '../../domain/dateFormat';
import type { Timestamp } from '../../domain/note/noteSnapshot';
import type { MonthMarkers } from '../../services/reminders/reminderQueries';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { CalendarDayCell, MAX_GRID_FONT_SCALE } from './CalendarDayCell';
import { SwipePager } from './SwipePager';

interface MonthGridProps {
  /** The grid shows this day's month. */
  selectedDay: Timestamp;
  today: Timestamp;
  markers: MonthMarkers | undefined;
  locale: LocaleSettings;
  onSelectDay(day: Timestamp): void;
  onChangeMonth(monthOffset: number): void;
}

export function MonthGrid({
  selectedDay,
  today,
  markers,
  locale,
  onSelectDay,
  onChangeMonth,
}: MonthGridProps): ReactElement {
  const styles = useStyles();
  const { languageTag, firstWeekday } = locale;
  const weeks = listMonthWeeks(selectedDay, firstWeekday);
  const formats = useMemo(
    () => ({
      weekday: new Intl.DateTimeFormat(languageTag, { weekday: 'narrow' }),
      date: new Intl.DateTimeFormat(languageTag, {
        weekday: 'long',
        day: 'numeric',
        month: 'long',
      }),
    }),
    [languageTag],
  );
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((day) => (
          <AppText
            key={day}
            variant="chip"
            colour="secondaryText"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.weekdayName}
          >
            {formats.weekday.format(day)}
          </AppText>
        ))}
      </View>
      <SwipePager onChangePage={onChangeMonth}>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map((day) =>
              isSameMonth(day, selectedDay) ? (
                <CalendarDayCell
                  key={day}
                  day={day}
                  dateLabel={formats.date.format(day)}
                  isSelected={day === selectedDay}
                  isToday={day === today}
                  hasNotes={markers?.noteDays.has(day) ?? false}
                  hasReminders={markers?.reminderDays.has(day) ?? false}
                  onSelect={onSelectDay}
                />
              ) : (
                <View key={day} style={styles.blankCell} />
              ),
            )}
          </View>
        ))}
      </SwipePager>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  grid: {
    overflow: 'hidden',
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colours.surface,
  },
  week: { flexDirection: 'row' },
  weekdayName: { flex: 1, paddingVertical: spacing.sm, textAlign: 'center' },
  blankCell: { flex: 1 },
}));
