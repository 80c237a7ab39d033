import { getDayRange, listMonthWeeks } from './monthGrid';

test.each([
  ['Monday', 1, [28, 29, 30, 31, 1, 2, 3], 5],
  ['Sunday', 0, [27, 28, 29, 30, 31, 1, 2], 6],
])('weeks can start on %s', (_name, firstWeekday, expectedFirstWeek, expectedWeekCount) => {
  const weeks = listMonthWeeks(new Date(2027, 0, 12).getTime(), firstWeekday);

  expect(weeks[0].map((day) => new Date(day).getDate())).toEqual(expectedFirstWeek);
  expect(weeks).toHaveLength(expectedWeekCount);
});

test('the day on which daylight saving time ends has 25 hours', () => {
  const { start, end } = getDayRange(new Date(2027, 10, 7, 12).getTime());

  expect((end - start) / 3_600_000).toBe(25);
});
