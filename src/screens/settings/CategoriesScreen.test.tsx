import { screen } from '@testing-library/react-native';
import { addItems } from '../../../test/builders';
import { renderApp, renderAppWithItems } from '../../../test/renderApp';
import {
  buyPro,
  enterText,
  openTab,
  pressButton,
  selectOption,
} from '../../../test/screenActions';
import { getButton, getHeading } from '../../../test/screenQueries';
import { createTestDependencies } from '../../../test/testDependencies';
import { saveCategory } from '../../services/categories';

async function openCategories() {
  await openTab('Settings');
  await pressButton('Categories');
}

async function addCategory(name: string) {
  await pressButton('Add category');
  await enterText('Name', name);
  await pressButton(/^Icon/);
  await selectOption('Tent');
  await pressButton('Save');
}

async function openCampingCategory(itemCount: number) {
  const dependencies = await createTestDependencies({ isPro: true });
  await saveCategory(dependencies, {
    id: 'camping',
    name: 'Camping',
    icon: 'tent',
  });
  await addItems(dependencies, itemCount, () => ({ categoryId: 'camping' }));
  await renderApp(dependencies);
  await openCategories();
  await pressButton('Camping');
}

test('opens for a free user only after the purchase', async () => {
  await renderAppWithItems([]);
  await openCategories();
  expect(
    screen.getByText('Your own categories are part of Pro.'),
  ).toBeOnTheScreen();

  await buyPro();

  expect(getHeading('Categories')).toBeOnTheScreen();
});

test('offers an added category in the editor', async () => {
  await renderAppWithItems([], { isPro: true });
  await openCategories();

  await addCategory('Camping');
  await pressButton('Back');
  await pressButton('Add item');

  expect(screen.getByRole('radio', { name: 'Camping' })).toBeOnTheScreen();
});

test('refuses a duplicate name under its field', async () => {
  await renderAppWithItems([], { isPro: true });
  await openCategories();

  await addCategory('books');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'You already have a category with this name.',
  );
});

test('renames a category', async () => {
  await openCampingCategory(0);

  await enterText('Name', 'Outdoors');
  await pressButton('Save');

  expect(getButton('Outdoors')).toBeOnTheScreen();
});

test('blocks deleting a category in use, with the item count', async () => {
  await openCampingCategory(2);

  await pressButton('Delete');

  expect(screen.getByText(/^2 items use this category/)).toBeOnTheScreen();
});

test('restores a deleted category on Undo', async () => {
  await openCampingCategory(0);
  await pressButton('Delete');
  expect(screen.queryByText('Camping')).toBeNull();

  await pressButton('Undo');

  expect(getButton('Camping')).toBeOnTheScreen();
});
