import type { ReactElement } from 'react';

import { TagChip } from '../../components/TagChip';
import { formatRelativeDateTime } from '../../domain/dateFormat';
import type { Reminder } from '../../domain/note/noteSnapshot';
import { listReminderTimings } from '../../domain/reminder/reminderDisplay';
import type { NotePalette } from '../../theme/notePalettes';
import { getReminderIcon } from './reminderIcon';
import { useReminderClock } from './useReminderClock';

interface ReminderChipProps {
  reminders: Reminder[];
  palette: NotePalette;
}

/** Shows a note's next reminder. A note without reminders does not subscribe to the clock. */
export function ReminderChip(props: ReminderChipProps): ReactElement | null {
  return props.reminders.length > 0 ? <NextReminderChip {...props} /> : null;
}

function NextReminderChip({ reminders, palette }: ReminderChipProps): ReactElement | null {
  const { now, locale } = useReminderClock();
  const [timing, ...otherTimings] = listReminderTimings(reminders, 'scheduled', now);
  if (!timing) return null;
  const timeLabel = formatRelativeDateTime(timing.time, now, locale, 'short');
  const otherCount = otherTimings.filter(({ hasFired }) => !hasFired).length;
  return (
    <TagChip
      icon={getReminderIcon(timing)}
      label={otherCount > 0 ? `${timeLabel} +${otherCount}` : timeLabel}
      palette={palette}
    />
  );
}
