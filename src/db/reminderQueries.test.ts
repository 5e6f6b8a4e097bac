import fc from 'fast-check';
import { insertItems } from '../../test/itemRecords';
import { createTestDependencies } from '../../test/testDependencies';
import { addCalendarDays } from '../domain/calendarDate';
import { planReminders } from '../domain/reminders';
import { listReminderGroups } from './reminderQueries';

const START_DATE = '2027-03-10';
const START_TIME = new Date('2027-03-10T12:00Z');

/** In the order of the query, which decides between reminders of the same time. */
const OPTION_COMBINATIONS = (['borrowed', 'lent'] as const).flatMap(direction =>
  [false, true].flatMap(remind3 =>
    [false, true].map(remind7 => ({ direction, remind3, remind7 })),
  ),
);

/** The options of the items of each due date. The first is 10 days before `START_DATE`. */
const optionsByDayArbitrary = fc.array(
  fc.oneof(fc.subarray(OPTION_COMBINATIONS), fc.constant(OPTION_COMBINATIONS)),
  { minLength: 90, maxLength: 120 },
);

test('the bounded query yields the same plan as all items', async () => {
  await fc.assert(
    fc.asyncProperty(
      optionsByDayArbitrary,
      fc.integer({ min: 1, max: 5 }),
      fc.constantFrom(9, 18),
      async (optionsByDay, intervalDays, reminderHour) => {
        const items = optionsByDay.flatMap((options, dayIndex) =>
          options.map((values, index) => ({
            ...values,
            id: `item-${dayIndex}-${index}`,
            dueDate: addCalendarDays(START_DATE, dayIndex * intervalDays - 10),
          })),
        );
        const dependencies = await createTestDependencies();
        await insertItems(
          dependencies,
          items.map(item => ({ ...item, loanDate: '2027-01-01' })),
        );
        const allGroups = items.map(item => ({ ...item, itemIds: [item.id] }));

        const groups = await dependencies.database.runRead(executor =>
          listReminderGroups(executor, START_DATE),
        );

        expect(groups.length).toBeLessThanOrEqual(464);
        expect(planReminders(groups, reminderHour, START_TIME)).toEqual(
          planReminders(allGroups, reminderHour, START_TIME),
        );
      },
    ),
    {
      seed: 1,
      numRuns: 10,
      // The densest input, in which the query's limit covers the fewest dates.
      examples: [[Array(90).fill(OPTION_COMBINATIONS), 1, 9]],
    },
  );
});
