import { listQuickChoices } from './quickChoices';

const listKinds = (now) => listQuickChoices(now.getTime()).map(({ kind }) => kind);

test('leaves out this evening once it is less than an hour away', () => {
  expect(listKinds(new Date(2027, 0, 12, 17, 30))).toEqual([
    'inAnHour',
    'tomorrowMorning',
    'nextWeek',
  ]);
});

test('leaves out next week on a Sunday, when it equals tomorrow morning', () => {
  expect(listKinds(new Date(2027, 0, 17, 10))).toEqual([
    'inAnHour',
    'thisEvening',
    'tomorrowMorning',
  ]);
});
