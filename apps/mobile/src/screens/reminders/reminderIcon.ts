import {
  AlarmClockIcon,
  BellIcon,
  BellRingIcon,
  HistoryIcon,
  type IconComponent,
  RepeatIcon,
} from '../../components/icons';
import type { ReminderTiming } from '../../domain/reminder/reminderDisplay';

export function getReminderIcon({ reminder, time, hasFired }: ReminderTiming): IconComponent {
  if (hasFired) return HistoryIcon;
  if (reminder.status === 'suggested') return BellRingIcon;
  if (time === reminder.snoozedUntil) return AlarmClockIcon;
  return reminder.repeat === 'none' ? BellIcon : RepeatIcon;
}
