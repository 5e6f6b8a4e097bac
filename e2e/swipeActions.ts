import type { Locator } from '@playwright/test';

const STEP_COUNT = 10;

async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  // Waits until the element is at rest and nothing covers it.
  await locator.hover();
  return locator.evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Leaves the mouse button down. A positive `distance` moves to the right. */
export async function dragWithMouse(
  locator: Locator,
  distance: number,
): Promise<void> {
  const { mouse } = locator.page();
  const { x, y } = await getCenter(locator);
  await mouse.down();
  await mouse.move(x + distance, y, { steps: STEP_COUNT });
}

export async function swipeWithMouse(
  locator: Locator,
  distance: number,
): Promise<void> {
  await dragWithMouse(locator, distance);
  await locator.page().mouse.up();
}

/** Uses the DevTools protocol, because Playwright's touchscreen can only tap. */
export async function swipeWithTouch(
  locator: Locator,
  distance: number,
): Promise<void> {
  const page = locator.page();
  const { x, y } = await getCenter(locator);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x, y }],
  });
  for (let step = 1; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x + (distance * step) / STEP_COUNT, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
