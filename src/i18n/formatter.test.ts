import { buildItem } from '../../test/itemRecords';
import { createFormatter } from './formatter';

const TODAY = '2027-03-10';

function buildEntries(value: number) {
  return [{ id: 'entry', date: '2027-03-05', value }];
}

test.each([
  ['2027-06-15', 'en', '15 Jun'],
  ['2026-12-31', 'en', '31 Dec 2026'],
  ['2027-06-15', 'de', '15. Juni'],
] as const)('formats %s in %s as "%s"', (date, language, expected) => {
  expect(createFormatter(language, TODAY).formatDate(date)).toBe(expected);
});

test.each([
  [460, 'GBP', 'en', '£4.60'],
  [500, 'JPY', 'en', '¥500'],
  [1234, 'KWD', 'en', 'KWD\u00a01.234'],
  [123_456, 'EUR', 'de', '1.234,56\u00a0€'],
] as const)(
  'formats %i %s in %s as "%s"',
  (amountMinor, currency, language, expected) => {
    expect(
      createFormatter(language, TODAY).formatMoney({ amountMinor, currency }),
    ).toBe(expected);
  },
);

test.each([
  ['Drill', {}],
  ['Chairs (×6)', { title: 'Chairs', quantity: 6 }],
  [
    'Chairs (2 of 6)',
    { title: 'Chairs', quantity: 6, partialReturns: buildEntries(4) },
  ],
  [
    'Taxi (£40.00)',
    {
      title: 'Taxi',
      amountMinor: 6000,
      currency: 'GBP',
      partialReturns: buildEntries(2000),
    },
  ],
])('shows the outstanding figure of an active item: %s', (expected, values) => {
  expect(
    createFormatter('en', TODAY).formatTitleWithFigure(buildItem(values)),
  ).toBe(expected);
});

test('shows the original figure of a returned item', () => {
  const item = buildItem({
    quantity: 6,
    partialReturns: buildEntries(6),
    returnedAt: '2027-03-05T12:00:00.000Z',
  });

  expect(createFormatter('en', TODAY).formatFigure(item)).toBe('×6');
});
