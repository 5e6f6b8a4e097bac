import { formatClockHour, formatShortDateWithWeekday } from './dates';

test.each([
  [0, false, '12:00 AM'],
  [18, false, '6:00 PM'],
  [18, true, '18:00'],
])(
  'formats hour %i with uses24HourClock %s as %s',
  (hour, uses24HourClock, expected) => {
    expect(formatClockHour(hour, uses24HourClock, 'en')).toBe(expected);
  },
);

test.each([
  ['ar', '6:00 م'],
  ['fr', '6:00 PM'],
  ['de', '6:00 nachm.'],
  ['es', '6:00 p.m.'],
] as const)('formats a 12-hour time in %s as "%s"', (language, expected) => {
  expect(formatClockHour(18, false, language)).toBe(expected);
});

test.each([
  ['2027-01-01', 'en', 'Fri 1 Jan'],
  ['2027-01-01', 'ar', 'الجمعة 1 يناير'],
  ['2027-01-01', 'fr', 'ven. 1er janv.'],
  ['2027-01-02', 'fr', 'sam. 2 janv.'],
  ['2027-01-01', 'de', 'Fr., 1. Jan.'],
  ['2027-01-01', 'es', 'vie, 1 ene'],
] as const)(
  'formats %s with its weekday in %s as "%s"',
  (date, language, expected) => {
    expect(formatShortDateWithWeekday(date, '2027-03-10', language)).toBe(
      expected,
    );
  },
);
