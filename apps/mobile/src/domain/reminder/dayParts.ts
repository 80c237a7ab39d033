/** The hour of a reminder that names a part of the day and no time. */
export const DAY_PART_HOURS = {
  morning: 9,
  lunchtime: 12,
  afternoon: 15,
  endOfDay: 17,
  evening: 18,
  night: 20,
};

export type DayPart = keyof typeof DAY_PART_HOURS;
