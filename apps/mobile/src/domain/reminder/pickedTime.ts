/** Returns `value` with only the date or only the time of `pickedValue`, on a whole minute. */
export function applyPickedValue(value: Date, pickedValue: Date, mode: 'date' | 'time'): Date {
  const [date, time] = mode === 'date' ? [pickedValue, value] : [value, pickedValue];
  return new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    time.getHours(),
    time.getMinutes(),
  );
}
