import { screen } from '@testing-library/react-native';
import { addItem } from '../../test/builders';
import { launchApp } from '../../test/renderApp';
import { pressButton } from '../../test/screenActions';
import { getHeading, listRowTitles } from '../../test/screenQueries';
import { createTestDependencies } from '../../test/testDependencies';
import { AppError } from '../domain/errors';

test('navigates from the welcome screen to the empty Lent list', async () => {
  await launchApp(await createTestDependencies());
  expect(screen.getByText('Stays on this phone')).toBeOnTheScreen();

  await pressButton('Get started');

  expect(getHeading('Nothing lent yet')).toBeOnTheScreen();
});

test('skips the welcome screen on the second launch', async () => {
  const dependencies = await createTestDependencies();
  await launchApp(dependencies);
  await pressButton('Get started');
  screen.unmount();

  await launchApp(dependencies);

  expect(getHeading('Nothing lent yet')).toBeOnTheScreen();
});

describe('when the database fails to open', () => {
  async function launchWithFailure() {
    const dependencies = await createTestDependencies();
    await addItem(dependencies);
    const runRead = jest
      .spyOn(dependencies.database, 'runRead')
      .mockRejectedValue(new AppError('databaseUnavailable', 'open failed'));
    await launchApp(dependencies);
    runRead.mockRestore();
    return dependencies;
  }

  test('replaces the launch screen with the error', async () => {
    const { systemUi } = await launchWithFailure();

    expect(systemUi.state.isLaunchScreenVisible).toBe(false);
    expect(
      screen.getByText(/^Backsoon couldn’t open your data/),
    ).toBeOnTheScreen();
  });

  test('shows the data after a successful Retry', async () => {
    await launchWithFailure();

    await pressButton('Retry');

    expect(listRowTitles()).toEqual(['Drill']);
  });
});
