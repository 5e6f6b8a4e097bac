import { extendDueDate } from './duePreset';

test.each([
  ['2027-01-25', 'oneWeek', '2027-02-01'],
  ['2027-01-25', 'twoWeeks', '2027-02-08'],
  ['2027-01-31', 'oneMonth', '2027-02-28'],
] as const)(
  'extends the future due date %s by %s to %s',
  (dueDate, preset, expected) => {
    expect(extendDueDate(dueDate, '2027-01-20', preset)).toBe(expected);
  },
);

test.each(['2027-01-02', null])(
  'extends the due date %s from today',
  dueDate => {
    expect(extendDueDate(dueDate, '2027-01-20', 'oneWeek')).toBe('2027-01-27');
  },
);
