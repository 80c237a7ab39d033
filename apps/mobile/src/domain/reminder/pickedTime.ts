import { formatClockTime, type LocaleSettings } from '../dateFormat';

type PickerMode = 'date' | 'time';

/** Returns `value` with only the date or only the time of `pickedValue`, on a whole minute. */
export function applyPickedValue(value: Date, pickedValue: Date, mode: PickerMode): Date {
  const [date, time] = mode === 'date' ? [pickedValue, value] : [value, pickedValue];
  return new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    time.getHours(),
    time.getMinutes(),
  );
}

/** "15 Jan 2027" or "15:00". */
export function formatPickerValue(value: Date, mode: PickerMode, locale: LocaleSettings): string {
  return mode === 'date'
    ? value.toLocaleDateString(locale.languageTag, {
        day: 'numeric',
        month: 'short',
        year: 'numeric',
      })
    : formatClockTime(value.getTime(), locale);
}
