import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet, TextInput } from 'react-native';
import { addItem, type DraftValues } from './builders';
import { openTab, pressButton, renderApp, waitUntilSettled } from './renderApp';
import {
  createTestDependencies,
  type TestDependencies,
  type TestOptions,
} from './testDependencies';

type Element = ReturnType<typeof screen.getByRole>;

const ITEM_ROW_LABEL = /, (Lent to|Borrowed from) /;

/** Installs the app, stores the items and launches it on the Lent tab. */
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

/** The list recycles its cells, so their order in the tree is not the visible one. */
function getCellOffset(element: Element | null): number {
  if (element === null) {
    return 0;
  }
  return (
    StyleSheet.flatten(element.props.style)?.top ??
    getCellOffset(element.parent)
  );
}

/** Returns the sentence of each item row on the screen, from the top. */
export function listRowLabels(): string[] {
  return screen
    .queryAllByLabelText(ITEM_ROW_LABEL)
    .sort((first, second) => getCellOffset(first) - getCellOffset(second))
    .map(row => row.props.accessibilityLabel);
}

export function listRowTitles(): string[] {
  return listRowLabels().map(label =>
    label.slice(0, label.search(ITEM_ROW_LABEL)),
  );
}

export function getHeading(name: string | RegExp): Element {
  return screen.getByRole('heading', { name });
}

export function getButton(name: string | RegExp): Element {
  return screen.getByRole('button', { name });
}

/** Returns the label of the input on which the app last called `focus`. */
export function getFocusedInputLabel(): string | undefined {
  const { contexts } = jest.mocked(TextInput.prototype.focus).mock;
  return (contexts.at(-1) as TextInput | undefined)?.props['aria-label'];
}

export function openItem(title: string): Promise<void> {
  return pressButton(new RegExp(`^${title}.*${ITEM_ROW_LABEL.source}`));
}

export async function openPerson(name: string): Promise<void> {
  await openTab('People');
  await pressButton(name);
}

/** Presses twice before the asynchronous work of the first press can start. */
export async function doublePressButton(name: string): Promise<void> {
  const button = getButton(name);
  fireEvent.press(button);
  fireEvent.press(button);
  await waitUntilSettled();
}
