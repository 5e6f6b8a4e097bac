import fc from 'fast-check';
import {
  exportCsvText,
  GERMAN_LOCALE,
  importCsvText,
  listStoredItems,
} from '../../../test/csvFiles';
import { buildItem } from '../../../test/itemRecords';
import { createTestDependencies } from '../../../test/testDependencies';
import { upsertCategories } from '../../db/categoryRepository';
import { upsertItems } from '../../db/itemRepository';
import { upsertPeople } from '../../db/personRepository';
import type { Item, LabeledItem } from '../../domain/item';
import { MAX_AMOUNT_MINOR } from '../../domain/money';
import { MAX_QUANTITY } from '../../domain/outstanding';

const RUN_OPTIONS = { seed: 2027, numRuns: 40 };
const CREATED_AT = '2027-03-01T08:00:00.000Z';
const PEOPLE = [
  { id: 'german', name: 'Sam', phone: '+4915123456789' },
  { id: 'british', name: 'Sam', phone: '+447400123456' },
  { id: 'noPhone', name: 'Sam', phone: null },
  { id: 'localPhone', name: '@Zoë, "Z"', phone: '0151 23456789' },
];

const textArbitrary = fc
  .string({
    unit: fc.constantFrom(...'=+-@\'",;\t\n aÉ1ع🧂', 'SUM(A1)', 'n/a'),
    minLength: 1,
    maxLength: 8,
  })
  .map(text => text.trim())
  .filter(text => text !== '');
const partialReturnsArbitrary = fc.array(
  fc.record({
    id: fc.uuid(),
    date: fc.constantFrom('2027-03-02', '2027-03-04'),
    value: fc.integer({ min: 1, max: 2000 }),
  }),
  { maxLength: 2 },
);
const figuresArbitrary = fc.oneof(
  fc.record({ categoryId: fc.constantFrom('tools', 'money', 'custom') }),
  fc.record({
    categoryId: fc.constant('money'),
    amountMinor: fc.oneof(
      fc.constant(4250),
      fc.integer({ min: 4001, max: MAX_AMOUNT_MINOR }),
    ),
    currency: fc.constantFrom('GBP', 'JPY', 'KWD'),
    partialReturns: partialReturnsArbitrary,
  }),
  fc.record({
    categoryId: fc.constant('garden'),
    quantity: fc.integer({ min: 4001, max: MAX_QUANTITY }),
    partialReturns: partialReturnsArbitrary,
  }),
);
const loanArbitrary = fc.record({
  direction: fc.constantFrom('lent', 'borrowed'),
  title: textArbitrary,
  note: fc.option(textArbitrary),
  personId: fc.constantFrom(...PEOPLE.map(({ id }) => id)),
  loanDate: fc.constantFrom('2026-12-31', '2027-03-01'),
  dueDate: fc.constantFrom(null, '2027-03-01', '2028-02-29'),
  returnedAt: fc.constantFrom(null, '2027-03-05T23:59:59.999Z'),
});
const itemsArbitrary = fc
  .array(fc.tuple(loanArbitrary, figuresArbitrary), { minLength: 1 })
  .map(tuples =>
    tuples.map(([loan, figures], index) =>
      buildItem({ id: `item-${index}`, ...loan, ...figures }),
    ),
  );

async function createDeviceWithItems(items: Item[]) {
  const dependencies = await createTestDependencies({ isPro: true });
  await dependencies.database.runTransaction(async executor => {
    await upsertPeople(
      executor,
      PEOPLE.map(person => ({
        ...person,
        contactId: null,
        createdAt: CREATED_AT,
      })),
    );
    // "Jardin" is also the French name of a built-in category.
    await upsertCategories(executor, [
      {
        id: 'custom',
        name: 'Jardin',
        icon: 'tent',
        builtIn: false,
        sortOrder: 12,
      },
    ]);
    await upsertItems(executor, items);
  });
  return dependencies;
}

/** Replaces the values that each device generates for itself. */
function toExpectedItem(item: LabeledItem) {
  const anyText = expect.any(String);
  return {
    ...item,
    id: anyText,
    personId: anyText,
    categoryId: anyText,
    categoryIcon: anyText,
    createdAt: anyText,
    updatedAt: anyText,
    partialReturns: item.partialReturns.map(entry => ({
      ...entry,
      id: anyText,
    })),
  };
}

test('an export reads back to the same values on a German device', async () => {
  await fc.assert(
    fc.asyncProperty(itemsArbitrary, async items => {
      const source = await createDeviceWithItems(items);
      const target = await createTestDependencies({
        isPro: true,
        locale: GERMAN_LOCALE,
      });

      const importedItems = await importCsvText(
        target,
        await exportCsvText(source),
      );

      expect(importedItems).toEqual(
        (await listStoredItems(source)).map(toExpectedItem),
      );
    }),
    RUN_OPTIONS,
  );
});

test('an export adds nothing to the device that wrote it', async () => {
  await fc.assert(
    fc.asyncProperty(itemsArbitrary, async items => {
      const dependencies = await createDeviceWithItems(items);

      const storedItems = await importCsvText(
        dependencies,
        await exportCsvText(dependencies),
      );

      expect(storedItems).toHaveLength(items.length);
    }),
    RUN_OPTIONS,
  );
});
