import {
  createTestDependencies,
  type TestDependencies,
} from '../../../test/testDependencies';
import { readSettings } from '../reads';
import {
  buyPro,
  getProProduct,
  grantPurchases,
  refreshPurchases,
  restorePro,
} from './purchases';

const LOCKED_STATE = { isPro: false, purchases: [], acknowledgedIds: [] };
const UNLOCKED_STATE = {
  isPro: true,
  purchases: [
    {
      productId: 'app.backsoon.pro',
      transactionId: 'transaction-1',
      verifiedAt: '2027-03-10T08:00:00.000Z',
    },
  ],
  acknowledgedIds: ['transaction-1'],
};

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies({ now: '2027-03-10T08:00Z' });
});

async function readProState() {
  return {
    isPro: (await readSettings(dependencies)).isPro,
    purchases: await dependencies.database.runRead(executor =>
      executor.queryRows('SELECT * FROM purchases'),
    ),
    acknowledgedIds: dependencies.billing.getFinishedTransactionIds(),
  };
}

test('a purchase is stored, unlocks Pro and is acknowledged', async () => {
  await buyPro(dependencies);

  expect(await readProState()).toEqual(UNLOCKED_STATE);
});

test.each([
  ['pending', 'pending'],
  ['cancelled', 'cancelled'],
  ['refused', 'failed'],
  ['unreachable', 'failed'],
] as const)(
  'the store outcome %s has status %s and unlocks nothing',
  async (outcome, status) => {
    dependencies.billing.configureStore({ outcome });

    expect(await buyPro(dependencies)).toMatchObject({ status });
    expect(await readProState()).toEqual(LOCKED_STATE);
  },
);

test('a purchase of another product unlocks nothing', async () => {
  await grantPurchases(dependencies, [
    { productId: 'other', transactionId: 'transaction-2' },
  ]);

  expect(await readProState()).toEqual(LOCKED_STATE);
});

test('a purchase that was not committed stays unacknowledged until a refresh grants it', async () => {
  dependencies.writeFaults.failWriteAt(1);
  await expect(buyPro(dependencies)).rejects.toThrow('injected failure');
  expect(await readProState()).toEqual(LOCKED_STATE);

  await refreshPurchases(dependencies);

  expect(await readProState()).toEqual(UNLOCKED_STATE);
});

test('a failed acknowledgement keeps Pro and is repeated by a refresh', async () => {
  jest
    .spyOn(dependencies.billing, 'finishPurchase')
    .mockRejectedValueOnce(new Error('service disconnected'));
  await buyPro(dependencies);
  expect(await readProState()).toEqual({
    ...UNLOCKED_STATE,
    acknowledgedIds: [],
  });

  await refreshPurchases(dependencies);

  expect(await readProState()).toEqual(UNLOCKED_STATE);
});

test.each([
  [true, UNLOCKED_STATE],
  [false, LOCKED_STATE],
])(
  'restoring follows the store account when ownsProduct is %s',
  async (ownsProduct, expectedState) => {
    dependencies.billing.configureStore({ ownsProduct });

    expect(await restorePro(dependencies)).toBe(ownsProduct);
    expect(await readProState()).toEqual(expectedState);
  },
);

test.each([{ ownsProduct: false }, { outcome: 'unreachable' }] as const)(
  'a refresh with the store at %j does not revoke Pro',
  async configuration => {
    await buyPro(dependencies);
    dependencies.billing.configureStore(configuration);

    await Promise.allSettled([refreshPurchases(dependencies)]);

    expect(await readProState()).toEqual(UNLOCKED_STATE);
  },
);

test.each([getProProduct, restorePro, refreshPurchases])(
  '%p reports an unreachable store',
  async callStore => {
    dependencies.billing.configureStore({ outcome: 'unreachable' });

    await expect(callStore(dependencies)).rejects.toMatchObject({
      code: 'storeUnreachable',
    });
  },
);
