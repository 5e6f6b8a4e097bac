import { formatClockHour } from './dates';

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
