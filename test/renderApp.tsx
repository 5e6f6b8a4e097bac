import { render } from '@testing-library/react-native';
import { App } from '../App';
import { addItem, buildPickedPhoto, type DraftValues } from './builders';
import { waitUntilSettled } from './fakeTimers';
import {
  createTestDependencies,
  type TestDependencies,
  type TestOptions,
} from './testDependencies';

export async function launchApp(dependencies: TestDependencies): Promise<void> {
  render(<App dependencies={dependencies} />);
  await waitUntilSettled();
}

/** Launches the app past the welcome screen, on the Lent tab. */
export async function renderApp(dependencies: TestDependencies): Promise<void> {
  await dependencies.flags.setFlag('welcomeCompleted');
  await launchApp(dependencies);
}

/** Stores `items` in a new database and launches the app on the Lent tab. */
export async function renderAppWithItems(
  items: DraftValues[],
  options?: TestOptions,
): Promise<TestDependencies> {
  const dependencies = await createTestDependencies(options);
  for (const values of items) {
    await addItem(dependencies, values);
  }
  await renderApp(dependencies);
  return dependencies;
}

/** Like `renderAppWithItems`, for one item that has a photo. */
export async function renderAppWithPhotoItem(
  values: DraftValues,
  options?: TestOptions,
): Promise<TestDependencies> {
  const dependencies = await createTestDependencies(options);
  await addItem(dependencies, {
    ...values,
    photo: buildPickedPhoto(dependencies),
  });
  await renderApp(dependencies);
  return dependencies;
}
