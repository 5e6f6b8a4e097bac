import { screen } from '@testing-library/react-native';
import type { StoreConfiguration } from '../../../test/fakeBilling';
import { advanceTime, triggerEvent } from '../../../test/fakeTimers';
import { renderApp, renderAppWithItems } from '../../../test/renderApp';
import {
  buyPro,
  doublePressButton,
  openTab,
  pressButton,
} from '../../../test/screenActions';
import { getButton, getHeading } from '../../../test/screenQueries';
import { createTestDependencies } from '../../../test/testDependencies';

const UNLOCK_LABEL = 'Unlock Pro · $4.99';

async function openSettings(store: Partial<StoreConfiguration> = {}) {
  const { billing } = await renderAppWithItems([]);
  billing.configureStore(store);
  await openTab('Settings');
  return billing;
}

async function openPaywall(store?: Partial<StoreConfiguration>) {
  const billing = await openSettings(store);
  await pressButton('Buy Pro');
  return billing;
}

describe('price', () => {
  test('shows progress until the store answers', async () => {
    await openPaywall({ delayMs: 1000 });
    expect(getButton('Contacting the store…')).toBeBusy();

    await advanceTime(1000);

    expect(getButton(UNLOCK_LABEL)).toBeOnTheScreen();
  });

  test('reports a slow store', async () => {
    await openPaywall({ delayMs: 10_000 });

    await advanceTime(3000);

    expect(
      screen.getByText('The store is taking longer than usual.'),
    ).toBeOnTheScreen();
  });

  test('closes the paywall on Cancel while the store is slow', async () => {
    await openPaywall({ delayMs: 10_000 });
    await advanceTime(3000);

    await pressButton('Cancel');

    expect(getHeading('Settings')).toBeOnTheScreen();
  });

  test('loads on Retry after the store was unreachable', async () => {
    const billing = await openPaywall({ outcome: 'unreachable' });
    expect(screen.getByText(/^The store can’t be reached/)).toBeOnTheScreen();
    billing.configureStore({ outcome: 'purchased' });

    await pressButton('Retry');

    expect(getButton(UNLOCK_LABEL)).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  test('shows Pro in Settings after a success', async () => {
    await openPaywall();

    await buyPro();

    expect(screen.getByText('Unlocked. Thank you!')).toBeOnTheScreen();
  });

  test('starts once on a double tap', async () => {
    const buyProduct = jest.spyOn(await openPaywall(), 'buyProduct');

    await doublePressButton(UNLOCK_LABEL);

    expect(buyProduct).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['refused', /^The store didn’t accept the purchase/],
    ['cancelled', /^Purchase cancelled/],
    ['pending', /^Your purchase is waiting for approval/],
    ['unreachable', /^The store can’t be reached/],
  ] as const)('explains the outcome "%s"', async (outcome, expectedText) => {
    const billing = await openPaywall();
    billing.configureStore({ outcome });

    await pressButton(UNLOCK_LABEL);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('unlocks when a pending purchase is approved', async () => {
    const billing = await openPaywall({ outcome: 'pending' });
    await pressButton(UNLOCK_LABEL);

    await triggerEvent(billing.approvePendingPurchase);

    expect(getHeading('You have Pro')).toBeOnTheScreen();
  });

  test('unlocks on a success that arrives after Cancel and Close', async () => {
    const billing = await openPaywall();
    billing.configureStore({ delayMs: 2000 });
    await pressButton(UNLOCK_LABEL);
    await pressButton('Cancel');
    expect(screen.getByText(/^Stopped waiting/)).toBeOnTheScreen();
    await pressButton('Close');

    await advanceTime(2000);

    expect(screen.getByText('Unlocked. Thank you!')).toBeOnTheScreen();
  });
});

describe('Restore purchase', () => {
  test('unlocks from the paywall', async () => {
    await openPaywall({ ownsProduct: true });

    await pressButton('Restore purchase');

    expect(getHeading('You have Pro')).toBeOnTheScreen();
  });

  test('replaces an earlier store error when there is nothing to restore', async () => {
    const billing = await openPaywall({ outcome: 'unreachable' });
    billing.configureStore({ outcome: 'purchased' });

    await pressButton('Restore purchase');

    expect(
      screen.getByText(/^No earlier purchase was found/),
    ).toBeOnTheScreen();
  });

  test.each([
    [{ ownsProduct: true }, 'Unlocked. Thank you!'],
    [{ ownsProduct: false }, /^No earlier purchase was found/],
    [{ outcome: 'unreachable' }, /^The store can’t be reached/],
  ] as const)(
    'reports the result for %j in Settings',
    async (store, expectedText) => {
      await openSettings(store);

      await pressButton('Restore purchase');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});

test('keeps Pro on a launch without a connection to the store', async () => {
  const dependencies = await createTestDependencies({ isPro: true });
  dependencies.billing.configureStore({ outcome: 'unreachable' });
  await renderApp(dependencies);

  await openTab('Settings');

  expect(screen.getByText('Unlocked. Thank you!')).toBeOnTheScreen();
});
