import { buildItem } from '../../test/itemRecords';
import { setTimeZone } from '../../test/timeZone';
import { countDaysOut, isItemOverdue } from './item';

test.each([
  [{ dueDate: '2027-03-09' }, true],
  [{ dueDate: '2027-03-10' }, false],
  [{ dueDate: null }, false],
  [{ dueDate: '2027-03-09', returnedAt: '2027-03-10T08:00:00.000Z' }, false],
])('on 10 March, isItemOverdue of %j is %s', (values, expected) => {
  expect(isItemOverdue(buildItem(values), '2027-03-10')).toBe(expected);
});

test('counts the days of a returned item up to its local return date', () => {
  setTimeZone('America/Los_Angeles');
  const item = buildItem({
    loanDate: '2027-03-01',
    returnedAt: '2027-03-05T02:00:00.000Z',
  });

  expect(countDaysOut(item, '2027-03-10')).toBe(3);
});

test('counts 0 days when today precedes the loan date', () => {
  expect(
    countDaysOut(buildItem({ loanDate: '2027-03-11' }), '2027-03-10'),
  ).toBe(0);
});
