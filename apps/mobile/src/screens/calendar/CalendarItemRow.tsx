import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { BellIcon, FileTextIcon, LockIcon, RepeatIcon } from '../../components/icons';
import { formatClockTime, type LocaleSettings } from '../../domain/dateFormat';
import { getPreviewHeading } from '../../domain/note/notePreview';
import { describeNoteContent, describeOccurrence } from '../../domain/reminder/reminderDisplay';
import type { CalendarItem } from '../../services/reminders/reminderQueries';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

const DOT_SIZE = 9;
const MAX_TIME_FONT_SCALE = 1.5;

interface CalendarItemRowProps {
  item: CalendarItem;
  isFirst: boolean;
  isLast: boolean;
  locale: LocaleSettings;
  onOpenNote(noteId: string): void;
}

/** One entry of the day's timeline. */
export function CalendarItemRow({
  item,
  isFirst,
  isLast,
  locale,
  onOpenNote,
}: CalendarItemRowProps): ReactElement {
  const styles = useStyles();
  const { note, reminder, time } = item;
  const { fill, foreground } = useAppTheme().notePalettes[note.colour];
  const { fontScale } = useWindowDimensions();
  const timeWidth = (locale.uses24HourClock ? 40 : 62) * Math.min(fontScale, MAX_TIME_FONT_SCALE);
  const timeLabel = formatClockTime(time, locale);
  const heading = getPreviewHeading(note);
  const detail = reminder ? describeOccurrence(item) : describeNoteContent(note);
  const NoteIcon = note.isPrivate ? LockIcon : FileTextIcon;
  const ReminderIcon = reminder?.repeat === 'none' ? BellIcon : RepeatIcon;
  const Icon = reminder ? ReminderIcon : NoteIcon;
  const kindLabel = reminder ? 'Reminder at' : 'Note created at';
  return (
    <AppPressable
      aria-label={[`${kindLabel} ${timeLabel}`, heading, detail].filter(Boolean).join(', ')}
      onPress={() => onOpenNote(note.id)}
      style={styles.row}
    >
      <AppText
        variant="footnote"
        colour="secondaryText"
        maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
        style={[styles.time, { width: timeWidth }]}
      >
        {timeLabel}
      </AppText>
      <View style={styles.axis}>
        <View style={[styles.line, isFirst && styles.hiddenLine]} />
        <View style={[styles.dot, reminder && styles.reminderDot]} />
        <View style={[styles.line, isLast && styles.hiddenLine]} />
      </View>
      <View style={[styles.card, { backgroundColor: fill }]}>
        <View style={styles.text}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {heading}
          </AppText>
          {detail !== null && (
            <AppText variant="footnote" numberOfLines={2} style={{ color: foreground }}>
              {detail}
            </AppText>
          )}
        </View>
        <View>
          <Icon size={18} color={foreground} />
        </View>
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  time: { fontVariant: ['tabular-nums'] },
  axis: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 3,
    marginLeft: spacing.xs,
    marginRight: 10,
  },
  line: { flex: 1, width: 2, backgroundColor: colours.separator },
  hiddenLine: { opacity: 0 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colours.accent,
  },
  reminderDot: { backgroundColor: colours.reminder },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radii.md,
  },
  text: { flex: 1 },
}));
