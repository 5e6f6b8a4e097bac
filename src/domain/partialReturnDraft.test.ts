import { buildItem } from '../../test/itemRecords';
import { createPartialReturnSchema } from './partialReturnDraft';

const SCHEMAS = {
  '60 EUR': createPartialReturnSchema(
    buildItem({ amountMinor: 6000, currency: 'EUR' }),
    ',',
  ),
  '6 pieces': createPartialReturnSchema(buildItem({ quantity: 6 }), ','),
};
const ENTRY = { id: 'entry', date: '2027-03-05' };

test.each([
  ['12,50', '60 EUR', 1250],
  ['6', '6 pieces', 6],
] as const)('parses "%s" of %s as %i', (value, figure, expected) => {
  expect(SCHEMAS[figure].parse({ ...ENTRY, value }).value).toBe(expected);
});

test.each([
  ['60,01', '60 EUR', 'exceedsOutstanding'],
  [',', '60 EUR', 'amountInvalid'],
  ['1,5', '6 pieces', 'quantityInvalid'],
] as const)('rejects "%s" of %s with %s', (value, figure, message) => {
  expect(
    SCHEMAS[figure].safeParse({ ...ENTRY, value }).error?.issues,
  ).toMatchObject([{ path: ['value'], message }]);
});
