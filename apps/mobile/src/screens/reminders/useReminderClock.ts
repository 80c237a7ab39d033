import { formatClockTime, formatRelativeDay, type LocaleSettings } from '../../domain/dateFormat';
import type { Timestamp } from '../../domain/note/noteSnapshot';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useServices } from '../../hooks/useServices';

interface ReminderClock {
  now: Timestamp;
  locale: LocaleSettings;
  /** "Friday, 15:00" */
  formatDayAndTime(time: Timestamp): string;
}

export function useReminderClock(): ReminderClock {
  const locale = useServices().adapters.deviceInfo.getLocaleSettings();
  const now = useCurrentMinute();
  return {
    now,
    locale,
    formatDayAndTime: (time) =>
      `${formatRelativeDay(time, now, locale)}, ${formatClockTime(time, locale)}`,
  };
}
