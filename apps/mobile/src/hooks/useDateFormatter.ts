import { formatRelativeDateTime, formatRelativeDay } from '../domain/dateFormat';
import type { Timestamp } from '../domain/note/noteSnapshot';
import { useServices } from './useServices';

interface DateFormatter {
  formatDay(time: Timestamp): string;
  formatDateTime(time: Timestamp): string;
}

export function useDateFormatter(): DateFormatter {
  const { clock, deviceInfo } = useServices().adapters;
  const locale = deviceInfo.getLocaleSettings();
  return {
    formatDay: (time) => formatRelativeDay(time, clock.now(), locale),
    formatDateTime: (time) => formatRelativeDateTime(time, clock.now(), locale),
  };
}
