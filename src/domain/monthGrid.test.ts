import { buildMonthGrid } from './monthGrid';

test.each([
  [0, '2027-08-01', '2027-09-11'],
  [1, '2027-07-26', '2027-09-05'],
  [6, '2027-07-31', '2027-09-10'],
] as const)(
  'with first weekday %i, the grid of August 2027 spans %s to %s',
  (firstWeekday, firstDate, lastDate) => {
    const dates = buildMonthGrid('2027-08-01', firstWeekday).flat();

    expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
  },
);
