import { act } from '@testing-library/react-native';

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
