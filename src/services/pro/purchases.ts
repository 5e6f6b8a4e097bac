import { upsertPurchase } from '../../db/purchaseRepository';
import { setProStatus } from '../../db/settingsRepository';
import { AppError } from '../../domain/errors';
import { PRO_PRODUCT_ID } from '../../domain/pro';
import type {
  BuyResult,
  StoreProduct,
  StorePurchase,
} from '../../types/billing';
import type { Dependencies } from '../../types/dependencies';

function throwStoreUnreachable(error: unknown): never {
  throw new AppError(
    'storeUnreachable',
    `store request failed: ${String(error)}`,
  );
}

/**
 * Unlocks Pro when `purchases` includes it, and resolves to whether it does. Pro is
 * never revoked, because an empty list can also mean a different store account.
 */
export async function grantPurchases(
  { billing, clock, database }: Dependencies,
  purchases: StorePurchase[],
): Promise<boolean> {
  const purchase = purchases.find(
    ({ productId }) => productId === PRO_PRODUCT_ID,
  );
  if (purchase === undefined) {
    return false;
  }
  await database.runTransaction(async executor => {
    await upsertPurchase(executor, purchase, clock.getNow().toISOString());
    await setProStatus(executor, true);
  });
  // `refreshPurchases` repeats an acknowledgement that fails here.
  await Promise.allSettled([billing.finishPurchase(purchase)]);
  return true;
}

export function getProProduct({
  billing,
}: Dependencies): Promise<StoreProduct> {
  return billing.getProduct().catch(throwStoreUnreachable);
}

export async function buyPro(dependencies: Dependencies): Promise<BuyResult> {
  const result = await dependencies.billing
    .buyProduct()
    .catch(throwStoreUnreachable);
  if (result.status === 'purchased') {
    await grantPurchases(dependencies, [result.purchase]);
  }
  return result;
}

/** Resolves to false when the store account does not own Pro. */
export async function restorePro(dependencies: Dependencies): Promise<boolean> {
  const purchases = await dependencies.billing
    .restorePurchases()
    .catch(throwStoreUnreachable);
  return grantPurchases(dependencies, purchases);
}

/** Google refunds a purchase that is not acknowledged within three days. */
export async function refreshPurchases(
  dependencies: Dependencies,
): Promise<boolean> {
  const purchases = await dependencies.billing
    .getOwnedPurchases()
    .catch(throwStoreUnreachable);
  return grantPurchases(dependencies, purchases);
}
