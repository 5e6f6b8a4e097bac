import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressButton } from '../../../test/screenActions';
import { createTestDependencies } from '../../../test/testDependencies';

describe('a Pro feature whose settings read fails', () => {
  beforeEach(async () => {
    const dependencies = await createTestDependencies({ isPro: true });
    await renderApp(dependencies);
    await openTab('Settings');
    jest
      .spyOn(dependencies.database, 'runRead')
      .mockRejectedValueOnce(new Error('disk I/O error'));

    await pressButton(/^Create backup/);
  });

  test('shows an error', () => {
    expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
  });

  test('does not open the paywall', () => {
    expect(screen.queryByText('You have Pro')).toBeNull();
  });
});
