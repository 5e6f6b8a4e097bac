import { screen } from '@testing-library/react-native';
import { addItems } from '../../../test/builders';
import {
  renderApp,
  renderAppWithItems,
  renderAppWithPhotoItem,
} from '../../../test/renderApp';
import {
  doublePressButton,
  openItem,
  openPerson,
  pressButton,
} from '../../../test/screenActions';
import { getButton } from '../../../test/screenQueries';
import { createTestDependencies } from '../../../test/testDependencies';

const DRILL = {
  title: 'Drill',
  note: 'Gate code 4711',
  person: {
    name: 'Sam',
    personId: null,
    contact: { contactId: 'contact-1', phone: '+442079460018' },
  },
};
const PRIVATE_DIGITS = /4711|0018/;

describe('item card', () => {
  test('opens the paywall for a free user', async () => {
    await renderAppWithItems([DRILL]);
    await openItem('Drill');

    await pressButton('Share as image');

    expect(
      screen.getByText('Sharing as an image is part of Pro.'),
    ).toBeOnTheScreen();
  });

  test('shows the loan without the phone number or note', async () => {
    await renderAppWithItems([DRILL], { isPro: true });
    await openItem('Drill');

    await pressButton('Share as image');

    expect(screen.getByText('Lent to Sam')).toBeOnTheScreen();
    expect(screen.queryByText(PRIVATE_DIGITS)).toBeNull();
  });

  test('shares one PNG file, even on a double tap', async () => {
    const { shareSheet } = await renderAppWithItems([DRILL], { isPro: true });
    await openItem('Drill');
    await pressButton('Share as image');

    await doublePressButton('Share image');

    expect(shareSheet.sharedFiles).toMatchObject([{ mimeType: 'image/png' }]);
  });

  test('waits for the photo to load', async () => {
    await renderAppWithPhotoItem({ title: 'Drill' }, { isPro: true });
    await openItem('Drill');

    await pressButton('Share as image');

    expect(getButton('Share image')).toBeBusy();
  });
});

describe('person list', () => {
  test('shows the items without the phone number or notes', async () => {
    await renderAppWithItems([DRILL], { isPro: true });
    await openPerson('Sam');

    await pressButton('Share list as image');

    expect(screen.getByText('Drill')).toBeOnTheScreen();
    expect(screen.queryByText(PRIVATE_DIGITS)).toBeNull();
  });

  test('splits nine items into pages of eight and one', async () => {
    const dependencies = await createTestDependencies({ isPro: true });
    await addItems(dependencies, 9);
    await renderApp(dependencies);
    await openPerson('Sam');
    await pressButton('Share list as image');
    expect(screen.getAllByText(/^Item \d$/)).toHaveLength(8);

    await pressButton('Next page');

    expect(screen.getAllByText(/^Item \d$/)).toHaveLength(1);
    expect(getButton('Next page')).toBeDisabled();
  });
});

test('marks the list image as Pro for a free user', async () => {
  await renderAppWithItems([{ title: 'Drill', personName: 'Sam' }]);

  await openPerson('Sam');

  expect(getButton(/^Share list as image/)).toHaveTextContent(/Pro$/);
});
