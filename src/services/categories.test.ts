import { addItem, addItems } from '../../test/builders';
import {
  createTestDependencies,
  type TestDependencies,
} from '../../test/testDependencies';
import { setProStatus } from '../db/settingsRepository';
import { CATEGORY_ICON_NAMES } from '../domain/category';
import { deleteCategory, saveCategory } from './categories';
import { markItemsReturned } from './items/returns';
import { readCategories, readItem } from './reads';

const CAMPING = { id: 'camping', name: 'Camping', icon: 'tent' } as const;

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies({ isPro: true });
  await saveCategory(dependencies, CAMPING);
});

async function listCustomCategories() {
  return (await readCategories(dependencies)).filter(({ builtIn }) => !builtIn);
}

test('offers at least 40 distinct icons', () => {
  expect(new Set(CATEGORY_ICON_NAMES).size).toBeGreaterThanOrEqual(40);
});

test('an edited category keeps its position', async () => {
  await saveCategory(dependencies, { id: 'baby', name: 'Baby', icon: 'baby' });

  await saveCategory(dependencies, {
    ...CAMPING,
    name: 'CAMPING',
    icon: 'backpack',
  });

  expect(await listCustomCategories()).toMatchObject([
    { name: 'CAMPING', icon: 'backpack' },
    { name: 'Baby' },
  ]);
});

test.each([' cámping ', 'TOOLS'])(
  'refuses the duplicate name "%s"',
  async name => {
    await expect(
      saveCategory(dependencies, { id: 'new', name, icon: 'car' }),
    ).rejects.toMatchObject({ code: 'duplicateCategoryName' });
  },
);

test('refuses to edit a built-in category', async () => {
  await expect(
    saveCategory(dependencies, { id: 'tools', name: 'Gear', icon: 'car' }),
  ).rejects.toMatchObject({ issues: [{ path: ['id'] }] });
});

test('keeps a built-in category on deletion', async () => {
  await deleteCategory(dependencies, 'tools');

  expect((await readCategories(dependencies)).map(({ id }) => id)).toContain(
    'tools',
  );
});

test('deletes an unused category', async () => {
  await deleteCategory(dependencies, 'camping');

  expect(await listCustomCategories()).toEqual([]);
});

test('refuses to delete a category in use, counting returned items too', async () => {
  await addItems(dependencies, 2, index => ({
    id: `item-${index}`,
    categoryId: 'camping',
  }));
  await markItemsReturned(dependencies, ['item-0']);

  await expect(deleteCategory(dependencies, 'camping')).rejects.toMatchObject({
    code: 'categoryInUse',
    details: { count: 2 },
  });
});

describe('on the free tier', () => {
  beforeEach(() =>
    dependencies.database.runTransaction(executor =>
      setProStatus(executor, false),
    ),
  );

  test('an item can use an existing custom category', async () => {
    const { id } = await addItem(dependencies, { categoryId: 'camping' });

    expect(await readItem(dependencies, id)).toMatchObject({
      categoryName: 'Camping',
      categoryIcon: 'tent',
    });
  });

  test.each([
    ['saving', () => saveCategory(dependencies, CAMPING)],
    ['deleting', () => deleteCategory(dependencies, 'camping')],
  ])('%s a category requires Pro', async (_description, runOperation) => {
    await expect(runOperation()).rejects.toMatchObject({
      code: 'proRequired',
      details: { feature: 'customCategories' },
    });
  });
});
