import { buildItem } from '../../test/itemRecords';
import { buildPersonListRows } from './personSections';

const ITEMS = [buildItem({ id: 'tent', direction: 'borrowed' })];

test('gives a complete list all three headings', () => {
  expect(buildPersonListRows(ITEMS, false)).toMatchObject([
    { id: 'lent', isEmpty: true },
    { id: 'borrowed', isEmpty: false },
    { id: 'tent', type: 'active' },
    { id: 'returned', isEmpty: true },
  ]);
});

test('omits the sections that a later page can fill', () => {
  expect(buildPersonListRows(ITEMS, true).map(row => row.id)).toEqual([
    'lent',
    'borrowed',
    'tent',
  ]);
});
