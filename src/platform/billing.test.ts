import * as store from 'expo-iap';
import { billing } from './billing';

jest.mock('expo-iap', () => {
  const { EventEmitter } = require('node:events');
  const events = new EventEmitter();
  const addListener = eventName => listener => {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  };
  return {
    ErrorCode: jest.requireActual('expo-iap').ErrorCode,
    events,
    fetchProducts: jest.fn(),
    finishTransaction: jest.fn(),
    getAvailablePurchases: jest.fn(),
    initConnection: jest.fn(),
    purchaseErrorListener: addListener('purchase-error'),
    purchaseUpdatedListener: addListener('purchase-updated'),
    requestPurchase: jest.fn(),
    restorePurchases: jest.fn(),
  };
});

const PAID_PURCHASE = {
  id: 'GPA.1',
  productId: 'app.backsoon.pro',
  purchaseState: 'purchased',
};
const PENDING_PURCHASE = { ...PAID_PURCHASE, purchaseState: 'pending' };
const STORE_PURCHASE = {
  productId: 'app.backsoon.pro',
  transactionId: 'GPA.1',
};

/** Android resolves the request and reports its outcome as a later event. */
function respondWithEvent(eventName, payload) {
  store.requestPurchase.mockImplementation(async () => {
    setImmediate(() => store.events.emit(eventName, payload));
    return [];
  });
}

function createStoreError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  jest.resetAllMocks();
  store.events.removeAllListeners();
  store.initConnection.mockResolvedValue(true);
  store.getAvailablePurchases.mockResolvedValue([]);
});

describe('getProduct', () => {
  test('returns the price as the store formats it', async () => {
    store.fetchProducts.mockResolvedValue([{ displayPrice: '4,99 €' }]);

    expect(await billing.getProduct()).toEqual({
      productId: 'app.backsoon.pro',
      displayPrice: '4,99 €',
    });
  });

  test.each([
    ['iOS', []],
    ['Android', [{ displayPrice: '' }]],
  ])('rejects an unknown product as %s reports it', async (_, products) => {
    store.fetchProducts.mockResolvedValue(products);

    await expect(billing.getProduct()).rejects.toThrow('no price');
  });

  test('connects again after a failed connection', async () => {
    store.initConnection.mockRejectedValueOnce(
      createStoreError('init-connection'),
    );
    store.fetchProducts.mockResolvedValue([{ displayPrice: '$4.99' }]);

    await expect(billing.getProduct()).rejects.toThrow('init-connection');
    await expect(billing.getProduct()).resolves.toMatchObject({
      displayPrice: '$4.99',
    });
  });
});

describe('buyProduct', () => {
  test('returns a paid purchase', async () => {
    respondWithEvent('purchase-updated', PAID_PURCHASE);

    expect(await billing.buyProduct()).toEqual({
      status: 'purchased',
      purchase: STORE_PURCHASE,
    });
  });

  test('leaves the acknowledgement to the caller', async () => {
    respondWithEvent('purchase-updated', PAID_PURCHASE);

    await billing.buyProduct();

    expect(store.finishTransaction).not.toHaveBeenCalled();
  });

  test('reports an unpaid Android purchase as pending', async () => {
    respondWithEvent('purchase-updated', PENDING_PURCHASE);

    expect(await billing.buyProduct()).toEqual({ status: 'pending' });
  });

  test.each([
    ['user-cancelled', { status: 'cancelled' }],
    ['service-error', { status: 'failed', reason: 'unreachable' }],
    ['billing-unavailable', { status: 'failed', reason: 'refused' }],
  ])('maps the Android error event %s', async (code, expected) => {
    respondWithEvent('purchase-error', { code });

    expect(await billing.buyProduct()).toEqual(expected);
  });

  test.each([
    ['user-cancelled', { status: 'cancelled' }],
    ['deferred-payment', { status: 'pending' }],
    ['network-error', { status: 'failed', reason: 'unreachable' }],
  ])('maps the iOS rejection %s', async (code, expected) => {
    store.requestPurchase.mockRejectedValue(createStoreError(code));

    expect(await billing.buyProduct()).toEqual(expected);
  });

  test('is refused when the device restricts purchases', async () => {
    store.initConnection.mockResolvedValue(false);

    expect(await billing.buyProduct()).toEqual({
      status: 'failed',
      reason: 'refused',
    });
  });

  test('restores a product that is already owned', async () => {
    respondWithEvent('purchase-error', { code: 'already-owned' });
    store.getAvailablePurchases.mockResolvedValue([PAID_PURCHASE]);

    expect(await billing.buyProduct()).toEqual({
      status: 'purchased',
      purchase: STORE_PURCHASE,
    });
  });

  test('is refused when the store does not list the owned product', async () => {
    respondWithEvent('purchase-error', { code: 'already-owned' });

    expect(await billing.buyProduct()).toEqual({
      status: 'failed',
      reason: 'refused',
    });
  });

  test('removes its listeners afterwards', async () => {
    respondWithEvent('purchase-error', { code: 'user-cancelled' });

    await billing.buyProduct();

    expect(store.events.eventNames()).toEqual([]);
  });
});

describe('owned purchases', () => {
  test('omits pending purchases and other products', async () => {
    store.getAvailablePurchases.mockResolvedValue([
      PENDING_PURCHASE,
      { ...PAID_PURCHASE, productId: 'other' },
    ]);

    expect(await billing.getOwnedPurchases()).toEqual([]);
  });

  test('getOwnedPurchases skips the sync that can show a sign-in', async () => {
    await billing.getOwnedPurchases();

    expect(store.restorePurchases).not.toHaveBeenCalled();
  });

  test('restorePurchases returns the purchases that its sync found', async () => {
    store.restorePurchases.mockImplementation(async () => {
      store.getAvailablePurchases.mockResolvedValue([PAID_PURCHASE]);
    });

    expect(await billing.restorePurchases()).toEqual([STORE_PURCHASE]);
  });
});

describe('finishPurchase', () => {
  test('acknowledges the purchase without consuming it', async () => {
    const purchase = { ...PAID_PURCHASE, isAcknowledgedAndroid: false };
    store.getAvailablePurchases.mockResolvedValue([purchase]);

    await billing.finishPurchase(STORE_PURCHASE);

    expect(store.finishTransaction).toHaveBeenCalledWith({
      purchase,
      isConsumable: false,
    });
  });

  test('skips a purchase that is already acknowledged', async () => {
    store.getAvailablePurchases.mockResolvedValue([
      { ...PAID_PURCHASE, isAcknowledgedAndroid: true },
    ]);

    await billing.finishPurchase(STORE_PURCHASE);

    expect(store.finishTransaction).not.toHaveBeenCalled();
  });
});

test('notifies a subscriber only when a pending purchase is paid', () => {
  const listener = jest.fn();
  billing.subscribeToPurchases(listener);

  store.events.emit('purchase-updated', PENDING_PURCHASE);
  store.events.emit('purchase-updated', PAID_PURCHASE);

  expect(listener.mock.calls).toEqual([[STORE_PURCHASE]]);
});
