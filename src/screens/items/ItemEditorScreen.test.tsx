import { screen } from '@testing-library/react-native';
import { buildJpegBytes } from '../../../test/builders';
import {
  enterText,
  pressButton,
  renderApp,
  selectOption,
} from '../../../test/renderApp';
import { createTestDependencies } from '../../../test/testDependencies';

test('lists a new loan with its day count and due date', async () => {
  const dependencies = await createTestDependencies({
    now: '2027-03-10T08:00',
  });
  dependencies.photoPicker.result = {
    status: 'picked',
    uri: dependencies.addTemporaryFile(buildJpegBytes()),
  };
  await renderApp(dependencies);

  await pressButton('Add item');
  await enterText('What is it?', 'Drill');
  await pressButton('Add photo');
  await pressButton('Take a photo');
  await enterText('Who has it?', 'Sam');
  await selectOption('Tools');
  await pressButton('Lent on');
  await selectOption('Monday 1 March 2027');
  await selectOption('Pick a due date');
  await selectOption('Saturday 13 March 2027');
  await pressButton('Save');

  expect(
    screen.getByRole('button', {
      name: 'Drill, Lent to Sam, 9 days, due 13 Mar',
    }),
  ).toBeOnTheScreen();
});
