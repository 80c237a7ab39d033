import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import type { Timestamp } from '../../domain/note/noteSnapshot';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';

const CIRCLE_SIZE = 44;
const DOT_SIZE = 5;
/** Seven columns leave no room for larger digits. */
export const MAX_GRID_FONT_SCALE = 1.4;

interface CalendarDayCellProps {
  day: Timestamp;
  dateLabel: string;
  isSelected: boolean;
  isToday: boolean;
  hasNotes: boolean;
  hasReminders: boolean;
  onSelect(day: Timestamp): void;
}

export const CalendarDayCell = memo(function CalendarDayCell({
  day,
  dateLabel,
  isSelected,
  isToday,
  hasNotes,
  hasReminders,
  onSelect,
}: CalendarDayCellProps): ReactElement {
  const styles = useStyles();
  const labelParts = [
    dateLabel,
    isToday && 'today',
    hasNotes && 'has notes',
    hasReminders && 'has reminders',
  ];
  const unselectedColour = isToday ? 'accent' : 'text';
  return (
    <AppPressable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelect(day)}
      style={styles.cell}
    >
      <View
        style={[styles.circle, isToday && styles.todayCircle, isSelected && styles.selectedCircle]}
      >
        <AppText
          variant={isSelected || isToday ? 'header' : 'body'}
          colour={isSelected ? 'onAccent' : unselectedColour}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {new Date(day).getDate()}
        </AppText>
        <View style={styles.dots}>
          {hasNotes && (
            <View style={[styles.dot, styles.noteDot, isSelected && styles.selectedDot]} />
          )}
          {hasReminders && (
            <View style={[styles.dot, styles.reminderDot, isSelected && styles.selectedDot]} />
          )}
        </View>
      </View>
    </AppPressable>
  );
});

const useStyles = createThemedStyles(({ colours }) => ({
  cell: { flex: 1, alignItems: 'center', paddingVertical: 2 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CIRCLE_SIZE / 2,
    backgroundColor: colours.surface,
  },
  todayCircle: { backgroundColor: colours.accentTint },
  selectedCircle: { backgroundColor: colours.accent },
  dots: { position: 'absolute', bottom: 5, flexDirection: 'row', gap: 3, height: DOT_SIZE },
  dot: { width: DOT_SIZE, borderRadius: radii.pill },
  noteDot: { backgroundColor: colours.accent },
  selectedDot: { backgroundColor: colours.onAccent },
  reminderDot: { backgroundColor: colours.reminder },
}));
