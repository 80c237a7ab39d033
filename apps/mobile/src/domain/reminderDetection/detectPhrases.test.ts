import { lightFormat } from 'date-fns/lightFormat';
import fc from 'fast-check';

import { detectPhrasesInText } from './detectPhrases';

/** Tuesday 12 January 2027, 14:00, in New York. */
const NOW = new Date(2027, 0, 12, 14).getTime();

function detectPhrases(text, options = {}) {
  return detectPhrasesInText(text, { now: NOW, languageTag: 'en-US', ...options });
}

/** Returns "MM-dd HH:mm" per reminder, with its year if that is not 2027, and its repeat if it has one. */
function detectTimes(text, options) {
  return detectPhrases(text, options)
    .flatMap(({ schedules }) => schedules)
    .map(({ fireAt, repeat }) =>
      `${lightFormat(fireAt, 'yyyy-MM-dd HH:mm')} ${repeat}`.replace(/^2027-| none$/g, ''),
    )
    .join(', ');
}

describe('resolves', () => {
  test.each([
    ['a day and a time', 'Standup tomorrow at 9:45 AM', '01-13 09:45'],
    ['an hour without am or pm to its next occurrence', 'Feed the cat at 6', '01-12 18:00'],
    ['a time that has passed today to tomorrow', 'Swim at 6:30am', '01-13 06:30'],
    ['1 to 6 on a later day to the afternoon', 'Optician tomorrow at 6', '01-13 18:00'],
    ['7 to 11 on a later day to the morning', 'Optician tomorrow at 7', '01-13 07:00'],
    ['7 to 11 for a dinner to the evening', 'Dinner with Ana Saturday at 7', '01-16 19:00'],
    ['1 to 6 to the afternoon beside any word', 'Buy breakfast things Friday at 5', '01-15 17:00'],
    [
      'an hour without a day to its next occurrence beside any word',
      'Wake Leo at 4',
      '01-12 16:00',
    ],
    ['the hour of a morning event to the morning', 'Morning swim Friday at 6', '01-15 06:00'],
    ['a time with seconds', 'Eclipse Friday at 7:15:20pm', '01-15 19:15'],
    ['a day of the month after a time', 'Talk 8pm on 20', '01-20 20:00'],
    ['an offset in hours and minutes', 'Move the car in 1h45', '01-12 15:45'],
    ['days after a day', 'Scan three days from tomorrow at noon', '01-16 12:00'],
    ['"and a half" after an hour', 'Tutor Friday at 4 and a half', '01-15 16:30'],
    ['a single-digit minute in words', 'Ferry nine five pm', '01-12 21:05'],
    ['a dash between a date and a time', 'Optician - 1/20 - 4pm', '01-20 16:00'],
    [
      'a labelled number beside a day to the day alone',
      'Read chapters 2-4 tomorrow',
      '01-13 09:00',
    ],
    ['an amount beside a day to the day alone', 'Pay 10.50 tomorrow', '01-13 09:00'],
    ['a numeric date after a verb', 'Deploy 1/15 at 3pm', '01-15 15:00'],
    ['"left" as an adjective', 'Left hip scan Friday 2pm', '01-15 14:00'],
    [
      'today’s weekday to next week once its time has passed',
      'Tutorial Tuesday 9am',
      '01-19 09:00',
    ],
    ['a deadline to 09:00', 'Grant application due Friday', '01-15 09:00'],
    ['a task to 09:00', 'Renew the permit on Monday', '01-18 09:00'],
    ['a task with an unlisted verb', 'Repot the fern tomorrow', '01-13 09:00'],
    ['a morning', 'Ring the school Thursday morning', '01-14 09:00'],
    ['an afternoon', 'Post the parcel tomorrow afternoon', '01-13 15:00'],
    ['an evening', 'Pack this evening', '01-12 18:00'],
    ['tonight', 'Ironing tonight', '01-12 20:00'],
    ['an hour beside a day part', 'We leave at 5 tomorrow morning', '01-13 05:00'],
    ['midnight to the end of the day', 'Entries due Friday at midnight', '01-16 00:00'],
    ['a time range to its start', 'Pilates Friday 5-6pm', '01-15 17:00'],
    ['a range of bare hours to its start', 'Roofer between 2 and 4 on Friday', '01-15 14:00'],
    ['the end of a day to 17:00', 'Send the deck by end of tomorrow', '01-13 17:00'],
    ['an offset in words', 'Leave in twenty five minutes', '01-12 14:25'],
    ['a range over days to its start', 'Retreat Friday 3pm to Sunday 5pm', '01-15 15:00'],
    ['a rescheduled time to the new one', 'Review moved from 4pm to 5pm', '01-12 17:00'],
    ['an offset in minutes', 'Turn the roast in 25 mins', '01-12 14:25'],
    ['an offset in days', 'Chase the invoice in 3 days', '01-15 09:00'],
    ['an offset in working days', 'Reply within 5 working days', '01-19 09:00'],
    ['weeks after a day', 'Scan a week on Friday at 2pm', '01-22 14:00'],
    ['abbreviations', 'vet 2moro @ 4', '01-13 16:00'],
    ['abbreviations with full stops', 'Dr. Ito Thurs. 9:15 a.m.', '01-14 09:15'],
    ['a 24-hour time with a leading zero', 'Coach Sunday 05:40', '01-17 05:40'],
    ['a time without a separator', 'Briefing Friday 1430', '01-15 14:30'],
    ['a dotted time after a date', 'Ferry 20 Jan 17.35', '01-20 17:35'],
    ['a time in words', 'Let’s speak tomorrow at quarter to five', '01-13 16:45'],
    ['a date in words', 'Meet on the third of March at nine thirty am', '03-03 09:30'],
    ['a day of the month', 'Cancel the trial on the 5th', '02-05 09:00'],
    ['the last weekday of a month', 'AGM last Friday of February at 6pm', '02-26 18:00'],
    ['a fixed holiday', 'Post the cards by Christmas Eve', '12-24 09:00'],
    ['Easter', 'Egg hunt Easter Sunday 11am', '03-28 11:00'],
    ['another time zone', 'Launch Thursday 9am PT', '01-14 12:00'],
    ['a day apart from its time', 'Friday lunch with Kim at 1', '01-15 13:00'],
    ['a time in the following sentence', 'Recital on Friday. It starts at 7pm.', '01-15 19:00'],
    ['times under a day heading', 'Friday:\n9am standup\n2pm dentist', '01-15 09:00, 01-15 14:00'],
    ['separate clauses separately', 'Essay due Friday, call Sam at 7', '01-15 09:00, 01-12 19:00'],
    ['a daily repeat', 'Stretch every day at 8am', '01-13 08:00 daily'],
    ['a weekly repeat', 'Choir every Monday at 6pm', '01-18 18:00 weekly'],
    ['a monthly repeat', 'Pay rent on the 31st of every month', '01-31 09:00 monthly'],
    [
      'a repeat on two weekdays',
      'Judo every Wed and Fri 5pm',
      '01-13 17:00 weekly, 01-15 17:00 weekly',
    ],
    ['an unsupported repeat to its first time', 'Cleaner every other Friday 9am', '01-15 09:00'],
    ['a booking in the past tense', 'Bought seats for Saturday 8pm', '01-16 20:00'],
  ])('%s', (_kind, text, expectedTimes) => {
    expect(detectTimes(text)).toBe(expectedTimes);
  });

  test.each([
    ['en-US', '04-05 10:00'],
    ['en-GB', '05-04 10:00'],
    ['de-DE', '05-04 10:00'],
    ['ja-JP', '04-05 10:00'],
  ])('a numeric date in the order of %s', (languageTag, expectedTime) => {
    expect(detectTimes('Survey 04/05 at 10am', { languageTag })).toBe(expectedTime);
  });

  test('a date that passed months ago to next year', () => {
    expect(detectTimes('Audit 3 March 10am', { now: new Date(2027, 9, 1).getTime() })).toBe(
      '2028-03-03 10:00',
    );
  });
});

test.each([
  ['a past day', 'Interview yesterday at 4pm'],
  ['an earlier time today', 'Physio today at 11am'],
  ['a date that passed recently', 'Minutes 8 Jan 10:00'],
  ['the past tense', 'We spoke on Friday at 4pm'],
  ['times under a past day', 'Yesterday\n9am standup'],
  ['a day without a task', 'Tomorrow is a long way off'],
  ['a day as a topic', 'Tidy the notes from Monday'],
  ['a remark', 'Lovely dinner tonight'],
  ['a duration', 'Steep for 10 minutes'],
  ['an achievable duration', 'Learn to juggle in 3 days'],
  ['a fraction', 'Add 3/4 cup of stock'],
  ['a score', 'Rated 7/10 by the panel'],
  ['a race time', 'Half marathon 1:52'],
  ['a price', 'Buy two at 4.50 each'],
  ['a version', 'Install node@20 and update to v3.12'],
  ['a verse', 'Read Luke 10:25'],
  ['a quantity', 'Stop at 3 shops'],
  ['an address', 'Meet at 10 Mill Lane'],
  ['an ordinal', 'Finish the 2nd draft'],
  ['a divisor', 'The total is divided by 2'],
  ['"sat" and "sun"', 'Buy a sat nav and sun cream'],
  ['"may"', 'Check whether step 3 may fail'],
  ['"now"', 'Call the bank now'],
  ['a title', 'Buy the Sunday Times'],
  ['a general truth', 'Melatonin peaks at 3am'],
  ['the duration of a process', 'Varnish dries in 4 hours'],
  ['the time of a record', 'Standup notes 12 Jan 9:30'],
  ['a chat timestamp', '[11:05] Kim: on my way'],
  ['a departure in a log', 'Left 18:30'],
  ['a time as an adjective', 'The 3pm slump is real'],
  ['a margin', 'We beat Leeds by 4'],
  ['a habit', 'I usually run at 7am'],
  ['opening hours', 'Opening hours: Mon-Fri 9am-5pm'],
  ['a cancellation', 'No rehearsal tomorrow at 7'],
  ['a day that it cannot resolve', 'Brunch on Mother’s Day at 11am'],
  ['a date that does not exist', 'Audit Feb 30 at 3pm'],
  ['a numeric date that does not exist', 'Audit 13/13/2027 at 3pm'],
  ['a link', 'See https://example.com/2027/03/04/10:30'],
])('ignores %s', (_kind, text) => {
  expect(detectTimes(text)).toBe('');
});

test('quotes each phrase as typed, with its own part of the sentence', () => {
  const phrases = detectPhrases('Busy week. Vet tmrw @ 9am and haircut Friday at two.');

  expect(phrases.map(({ sourceText }) => sourceText)).toEqual([
    'Vet tmrw @ 9am',
    'haircut Friday at two',
  ]);
});

test('any mix of time words gives future times and a quote from the text', () => {
  const words =
    'call at by on the 31st 0 12 3pm 25:61 9:30 2/29 Feb 30 tmrw fri every monthly in 99999 days hours half past noon midnight tonight EST to and , - . 😀 Easter'.split(
      ' ',
    );
  const texts = fc
    .array(fc.constantFrom(...words), { maxLength: 10 })
    .map((parts) => parts.join(' '));

  fc.assert(
    fc.property(texts, (text) => {
      for (const { sourceText, schedules } of detectPhrases(text)) {
        expect(sourceText).not.toBe('');
        expect(text).toContain(sourceText);
        for (const { fireAt } of schedules) {
          expect(fireAt).toBeGreaterThan(NOW);
          expect(fireAt).toBeLessThan(new Date(2048, 0).getTime());
        }
      }
    }),
    { numRuns: 500, seed: 1 },
  );
});
