import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases as syncStorePurchases,
  type Purchase,
} from 'expo-iap';
import { PRO_PRODUCT_ID } from '../domain/pro';
import type {
  Billing,
  BuyResult,
  StoreProduct,
  StorePurchase,
} from '../types/billing';
import type { Unsubscribe } from '../types/device';

function isPaidProPurchase(purchase: Purchase): boolean {
  return (
    purchase.productId === PRO_PRODUCT_ID &&
    purchase.purchaseState === 'purchased'
  );
}

function toStorePurchase(purchase: Purchase): StorePurchase {
  // purchase.transactionId is optional on Android; purchase.id is always set.
  return { productId: purchase.productId, transactionId: purchase.id };
}

/** Returns at once while connected, and reconnects after a lost connection. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) {
    throw new Error('initConnection() is false: purchases are restricted');
  }
}

async function queryPaidPurchases(): Promise<Purchase[]> {
  await connectToStore();
  return (await getAvailablePurchases()).filter(isPaidProPurchase);
}

async function getOwnedPurchases(): Promise<StorePurchase[]> {
  return (await queryPaidPurchases()).map(toStorePurchase);
}

async function restorePurchases(): Promise<StorePurchase[]> {
  await connectToStore();
  await syncStorePurchases();
  return getOwnedPurchases();
}

async function getProduct(): Promise<StoreProduct> {
  await connectToStore();
  const products = await fetchProducts({
    skus: [PRO_PRODUCT_ID],
    type: 'in-app',
  });
  // Android reports an unknown product as a placeholder with an empty price.
  const displayPrice = products?.[0]?.displayPrice;
  if (!displayPrice) {
    throw new Error(`The store has no price for productId ${PRO_PRODUCT_ID}`);
  }
  return { productId: PRO_PRODUCT_ID, displayPrice };
}

/**
 * The outcome is read from the events because, on Android, requestPurchase()
 * also resolves after a cancelled or failed payment.
 */
async function runPurchaseFlow(): Promise<Purchase> {
  await connectToStore();
  const subscriptions: { remove(): void }[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      subscriptions.push(
        // Buying an owned product on iOS repeats its earlier transaction.
        purchaseUpdatedListener(resolve, { dedupeTransactionIOS: false }),
        purchaseErrorListener(reject),
      );
      requestPurchase({
        type: 'in-app',
        request: {
          apple: { sku: PRO_PRODUCT_ID },
          google: { skus: [PRO_PRODUCT_ID] },
        },
      }).catch(reject);
    });
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}

async function recoverOwnedPurchase(): Promise<BuyResult> {
  try {
    const [purchase] = await getOwnedPurchases();
    return purchase
      ? { status: 'purchased', purchase }
      : { status: 'failed', reason: 'refused' };
  } catch {
    return { status: 'failed', reason: 'unreachable' };
  }
}

function getErrorCode(error: unknown): unknown {
  // An error event is a plain object; a rejection is an Error.
  return typeof error === 'object' && error !== null && 'code' in error
    ? error.code
    : undefined;
}

async function resolvePurchaseError(error: unknown): Promise<BuyResult> {
  switch (getErrorCode(error)) {
    case ErrorCode.UserCancelled:
      return { status: 'cancelled' };
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return { status: 'pending' };
    case ErrorCode.AlreadyOwned:
      return recoverOwnedPurchase();
    case ErrorCode.ConnectionClosed:
    case ErrorCode.InitConnection:
    case ErrorCode.NetworkError:
    case ErrorCode.NotPrepared:
    case ErrorCode.QueryProduct:
    case ErrorCode.ServiceDisconnected:
    case ErrorCode.ServiceError:
    case ErrorCode.ServiceTimeout:
      return { status: 'failed', reason: 'unreachable' };
    default:
      return { status: 'failed', reason: 'refused' };
  }
}

async function buyProduct(): Promise<BuyResult> {
  try {
    const purchase = await runPurchaseFlow();
    return isPaidProPurchase(purchase)
      ? { status: 'purchased', purchase: toStorePurchase(purchase) }
      : { status: 'pending' };
  } catch (error) {
    return resolvePurchaseError(error);
  }
}

function isAcknowledged(purchase: Purchase): boolean {
  return (
    'isAcknowledgedAndroid' in purchase &&
    purchase.isAcknowledgedAndroid === true
  );
}

async function finishPurchase({ transactionId }: StorePurchase): Promise<void> {
  const purchases = await queryPaidPurchases();
  const purchase = purchases.find(({ id }) => id === transactionId);
  if (purchase && !isAcknowledged(purchase)) {
    await finishTransaction({ purchase, isConsumable: false });
  }
}

function subscribeToPurchases(
  listener: (purchase: StorePurchase) => void,
): Unsubscribe {
  const subscription = purchaseUpdatedListener(purchase => {
    if (isPaidProPurchase(purchase)) {
      listener(toStorePurchase(purchase));
    }
  });
  return () => subscription.remove();
}

export const billing: Billing = {
  getProduct,
  buyProduct,
  restorePurchases,
  getOwnedPurchases,
  finishPurchase,
  subscribeToPurchases,
};
