import type { Unsubscribe } from './device';

export interface StoreProduct {
  productId: string;
  /** The price as the store formats it. */
  displayPrice: string;
}

/** A paid purchase. A purchase that awaits approval is never reported as one. */
export interface StorePurchase {
  productId: string;
  transactionId: string;
}

export type BuyResult =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: 'unreachable' | 'refused' };

export interface Billing {
  /** Rejects when the store is unreachable or does not offer the product. */
  getProduct(): Promise<StoreProduct>;
  buyProduct(): Promise<BuyResult>;
  /** May show a store sign-in, so only a button calls it. Rejects when unreachable. */
  restorePurchases(): Promise<StorePurchase[]>;
  /** Shows no prompt. Rejects when the store is unreachable. */
  getOwnedPurchases(): Promise<StorePurchase[]>;
  /**
   * Acknowledges `purchase` after its entitlement is committed. It is idempotent
   * and can resolve although the store did not record it, so it is called for
   * every owned purchase at launch and on foreground.
   */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports every completed purchase, including one approved after `buyProduct`. */
  subscribeToPurchases(
    listener: (purchase: StorePurchase) => void,
  ): Unsubscribe;
}
