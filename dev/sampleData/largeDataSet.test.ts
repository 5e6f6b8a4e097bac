import { isDueDateValid, isItemActive } from '../../src/domain/item';
import { buildLargeDataSet } from './largeDataSet';

const options = {
  itemCount: 1000,
  personCount: 1000,
  today: '2027-03-01',
  seed: 1,
};
const { items, people } = buildLargeDataSet(options);

test('builds equal data sets from equal options', () => {
  expect(buildLargeDataSet(options)).toEqual({ items, people });
});

test('leaves about 70% of the items active', () => {
  expect(items.filter(isItemActive).length / items.length).toBeCloseTo(0.7, 1);
});

test('gives 1,000 people distinct names', () => {
  expect(new Set(people.map(person => person.name)).size).toBe(1000);
});

test('sets no due date before its loan date', () => {
  expect(items.filter(item => !isDueDateValid(item))).toEqual([]);
});
