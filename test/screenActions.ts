import { fireEvent, screen } from '@testing-library/react-native';
import { waitUntilSettled } from './fakeTimers';
import {
  getButton,
  ITEM_ROW_LABEL,
  type AccessibleName,
} from './screenQueries';

async function pressControl(role: string, name: AccessibleName): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitUntilSettled();
}

export function pressButton(name: AccessibleName): Promise<void> {
  return pressControl('button', name);
}

/** Presses twice before the asynchronous work of the first press can start. */
export async function doublePressButton(name: string): Promise<void> {
  const button = getButton(name);
  fireEvent.press(button);
  fireEvent.press(button);
  await waitUntilSettled();
}

export function selectOption(name: AccessibleName): Promise<void> {
  return pressControl('radio', name);
}

export function toggleSwitch(name: AccessibleName): Promise<void> {
  return pressControl('switch', name);
}

/** The tests run as iOS, where a tab has the 'button' role. */
export function openTab(name: AccessibleName): Promise<void> {
  return pressButton(name);
}

export async function enterText(
  label: AccessibleName,
  text: string,
): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilSettled();
}

export function openItem(title: string): Promise<void> {
  return pressButton(new RegExp(`^${title}.*${ITEM_ROW_LABEL.source}`));
}

export async function openPerson(name: string): Promise<void> {
  await openTab('People');
  await pressButton(name);
}

export function searchItems(text: string): Promise<void> {
  return enterText('Search things, people, notes', text);
}

/** Opens the editor and fills in its required fields. */
export async function fillNewItem(
  title: string,
  personName: string,
): Promise<void> {
  await pressButton('Add item');
  await enterText('What is it?', title);
  await enterText('Who has it?', personName);
}

/** Completes the purchase on the open paywall and closes it. */
export async function buyPro(): Promise<void> {
  await pressButton('Unlock Pro · $4.99');
  await pressButton('Continue');
}
