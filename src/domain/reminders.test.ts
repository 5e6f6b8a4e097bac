import { setTimeZone } from '../../test/timeZone';
import { addCalendarDays } from './calendarDate';
import {
  listUpcomingReminderDates,
  planReminders,
  type ReminderGroup,
} from './reminders';

const START_TIME = new Date('2027-03-10T09:00Z');

function planGroups(groups: Partial<ReminderGroup>[], reminderHour = 9) {
  return planReminders(
    groups.map(values => ({
      direction: 'lent',
      dueDate: '2027-03-11',
      remind3: false,
      remind7: false,
      itemIds: ['drill'],
      ...values,
    })),
    reminderHour,
    START_TIME,
  );
}

test.each([
  [{ dueDate: null, remind3: true }, []],
  [{}, ['drill:0']],
  [{ remind3: true }, ['drill:0', 'drill:3']],
  [{ remind7: true }, ['drill:0', 'drill:7']],
  [{ dueDate: '2027-03-07', remind3: true, remind7: true }, ['drill:7']],
])('for the options %j plans %j', (values, expectedIds) => {
  expect(planGroups([values]).map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  ['Europe/Berlin', '2027-03-26', 9, '2027-03-29T07:00Z'],
  ['America/New_York', '2027-11-05', 9, '2027-11-08T14:00Z'],
  // 02:00 does not exist on 28 March, so the reminder moves to 03:00.
  ['Europe/Berlin', '2027-03-25', 2, '2027-03-28T01:00Z'],
])(
  'in %s, the +3 follow-up of %s at hour %i is at %s',
  (timeZone, dueDate, reminderHour, expectedTime) => {
    setTimeZone(timeZone);

    const [, followUp] = planGroups([{ dueDate, remind3: true }], reminderHour);

    expect(followUp?.time).toEqual(new Date(expectedTime));
  },
);

test('keeps three reminders on one day separate', () => {
  expect(
    planGroups([{ itemIds: ['a', 'b', 'c'] }]).map(({ id }) => id),
  ).toEqual(['a:0', 'b:0', 'c:0']);
});

test('summarizes four reminders on one day, across directions and follow-ups', () => {
  const reminders = planGroups([
    { itemIds: ['a', 'b', 'c'] },
    {
      itemIds: ['d'],
      direction: 'borrowed',
      dueDate: '2027-03-08',
      remind3: true,
    },
  ]);

  expect(reminders).toMatchObject([
    { id: 'summary:2027-03-11', lentCount: 3, borrowedCount: 1 },
  ]);
});

test.each([
  [49, 'item', '2027-04-28T09:00Z'],
  [50, 'refill', '2027-04-29T09:00Z'],
  [80, 'refill', '2027-04-29T09:00Z'],
])(
  'the plan of %i daily reminders ends with type %s at %s',
  (length, type, time) => {
    const groups = Array.from({ length }, (_, index) => ({
      dueDate: addCalendarDays('2027-03-11', index),
    }));

    expect(planGroups(groups).at(-1)).toMatchObject({
      type,
      time: new Date(time),
    });
  },
);

test('omits today from the upcoming dates once the reminder hour is reached', () => {
  const options = { dueDate: '2027-03-10', remind3: true, remind7: true };

  expect(listUpcomingReminderDates(options, 9, START_TIME)).toEqual([
    '2027-03-13',
    '2027-03-17',
  ]);
});
