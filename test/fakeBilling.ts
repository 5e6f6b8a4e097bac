import { waitForDelay } from '../dev/standIns/waitForDelay';
import { PRO_PRODUCT_ID } from '../src/domain/pro';
import type { Billing, BuyResult, StorePurchase } from '../src/types/billing';

type StoreOutcome =
  'purchased' | 'pending' | 'cancelled' | 'refused' | 'unreachable';

export interface StoreConfiguration {
  /** The result of `buyProduct`. 'unreachable' also rejects every query. */
  outcome: StoreOutcome;
  /** The latency of each request that needs the store's server. */
  delayMs: number;
  /** Whether the store account has already paid for the product. */
  ownsProduct: boolean;
}

export interface FakeBilling extends Billing {
  /** Fields that `changes` omits keep their current values. */
  configureStore(changes: Partial<StoreConfiguration>): void;
  /** Completes the purchase and reports it to the subscribers. */
  approvePendingPurchase(): void;
  getFinishedTransactionIds(): string[];
}

const DISPLAY_PRICE = '$4.99';
const PURCHASE: StorePurchase = {
  productId: PRO_PRODUCT_ID,
  transactionId: 'transaction-1',
};

export function createFakeBilling(): FakeBilling {
  const store: StoreConfiguration = {
    outcome: 'purchased',
    delayMs: 0,
    ownsProduct: false,
  };
  const listeners = new Set<(purchase: StorePurchase) => void>();
  const finishedTransactionIds = new Set<string>();

  async function connectToStore(): Promise<void> {
    await waitForDelay(store.delayMs);
    if (store.outcome === 'unreachable') {
      throw new Error('The store is configured as unreachable.');
    }
  }

  async function getOwnedPurchases(): Promise<StorePurchase[]> {
    await connectToStore();
    return store.ownsProduct ? [PURCHASE] : [];
  }

  function completePurchase(): void {
    store.ownsProduct = true;
    listeners.forEach(listener => listener(PURCHASE));
  }

  async function buyProduct(): Promise<BuyResult> {
    await waitForDelay(store.delayMs);
    switch (store.outcome) {
      case 'purchased':
        completePurchase();
        return { status: 'purchased', purchase: PURCHASE };
      case 'pending':
      case 'cancelled':
        return { status: store.outcome };
      case 'refused':
      case 'unreachable':
        return { status: 'failed', reason: store.outcome };
    }
  }

  return {
    async getProduct() {
      await connectToStore();
      return { productId: PRO_PRODUCT_ID, displayPrice: DISPLAY_PRICE };
    },
    buyProduct,
    restorePurchases: getOwnedPurchases,
    getOwnedPurchases,
    async finishPurchase({ transactionId }) {
      finishedTransactionIds.add(transactionId);
    },
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    configureStore(changes) {
      Object.assign(store, changes);
    },
    approvePendingPurchase: completePurchase,
    getFinishedTransactionIds: () => [...finishedTransactionIds],
  };
}
