import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import type { TestDependencies } from './testDependencies';

type Name = string | RegExp;

/** Each round lets one query resolve and render, which can start the next. */
const SETTLE_ROUND_COUNT = 5;
const SETTLE_ROUND_MS = 50;

beforeEach(() => {
  jest.useFakeTimers();
});

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function waitUntilSettled(): Promise<void> {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await advanceTime(SETTLE_ROUND_MS);
  }
}

/** Starts an event from outside the screens, such as a notification tap, and waits for its effects. */
export async function triggerEvent(startEvent: () => unknown): Promise<void> {
  await act(async () => {
    startEvent();
  });
  await waitUntilSettled();
}

export async function launchApp(dependencies: TestDependencies): Promise<void> {
  render(<App dependencies={dependencies} />);
  await waitUntilSettled();
}

/** Launches the app past the welcome screen, on the Lent tab. */
export async function renderApp(dependencies: TestDependencies): Promise<void> {
  await dependencies.flags.setFlag('welcomeCompleted');
  await launchApp(dependencies);
}

async function pressControl(role: string, name: Name): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitUntilSettled();
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

export function selectOption(name: Name): Promise<void> {
  return pressControl('radio', name);
}

export function toggleSwitch(name: Name): Promise<void> {
  return pressControl('switch', name);
}

export function openTab(name: Name): Promise<void> {
  return pressControl('button', name);
}

export async function enterText(label: Name, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilSettled();
}
