import { setTimeZone } from '../../test/timeZone';
import {
  addCalendarDays,
  calendarDateSchema,
  countCalendarDays,
  instantSchema,
  toCalendarDate,
} from './calendarDate';

test.each([
  ['America/Los_Angeles', '2027-06-16T00:00:00.000Z'],
  ['Pacific/Tongatapu', '2027-06-14T11:00:00.000Z'],
])('in %s, %s falls on 15 June', (timeZone, instant) => {
  setTimeZone(timeZone);

  expect(toCalendarDate(instant)).toBe('2027-06-15');
});

describe.each([
  ['Europe/Berlin', '2027-03-20', '2027-03-29', 9],
  ['America/New_York', '2027-11-05', '2027-11-08', 3],
  // 5 September 2027 starts at 01:00 in Santiago.
  ['America/Santiago', '2027-09-05', '2027-09-06', 1],
])('across a DST change in %s', (timeZone, startDate, endDate, dayCount) => {
  beforeEach(() => setTimeZone(timeZone));

  test('counts calendar days', () => {
    expect(countCalendarDays(startDate, endDate)).toBe(dayCount);
  });

  test('adds calendar days', () => {
    expect(addCalendarDays(startDate, dayCount)).toBe(endDate);
  });
});

test.each(['2027-02-29', '2027-13-01', '2027-3-4', '2027-03-04T00:00Z'])(
  'rejects the date %s',
  text => {
    expect(calendarDateSchema.safeParse(text).success).toBe(false);
  },
);

test('converts an instant with an offset to UTC', () => {
  expect(instantSchema.parse('2027-03-04T00:30:00+02:00')).toBe(
    '2027-03-03T22:30:00.000Z',
  );
});
