import { buildItem } from '../../test/itemRecords';
import { setTimeZone } from '../../test/timeZone';
import { toCalendarDate } from '../domain/calendarDate';
import { createFormatter } from './formatter';
import { describeItemRow } from './itemRowText';

test.each([
  [{ loanDate: '2027-03-09' }, 'Drill, Lent to Sam, 1 day'],
  [{ dueDate: '2027-03-09' }, 'Drill, Lent to Sam, 9 days, due 9 Mar, overdue'],
  [
    { direction: 'borrowed', returnedAt: '2027-03-05T08:00:00.000Z' },
    'Drill, Borrowed from Sam, 4 days, back 5 Mar',
  ],
] as const)('describes %j as "%s"', (values, expected) => {
  expect(
    describeItemRow(createFormatter('en', '2027-03-10'), buildItem(values)),
  ).toBe(expected);
});

test('an item due today is not overdue at 17:00 in Los Angeles', () => {
  setTimeZone('America/Los_Angeles');
  const today = toCalendarDate(new Date('2027-06-15T17:00-07:00'));
  const item = buildItem({ loanDate: '2027-06-10', dueDate: '2027-06-15' });

  expect(describeItemRow(createFormatter('en', today), item)).toBe(
    'Drill, Lent to Sam, 5 days, due 15 Jun',
  );
});
