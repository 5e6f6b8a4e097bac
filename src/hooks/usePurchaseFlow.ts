import { useEffect, useState } from 'react';
import {
  useBuyProMutation,
  useGetProProductQuery,
  useRestoreProMutation,
} from '../store/api/proApi';
import type { BuyResult } from '../types/billing';

const SLOW_STORE_TIMEOUT_MS = 3000;

type PurchaseNotice =
  | 'slow'
  | 'stopped'
  | 'unreachable'
  | 'refused'
  | 'cancelled'
  | 'pending'
  | 'nothingToRestore';

interface PurchaseFlow {
  /** Undefined until the store has answered. */
  displayPrice: string | undefined;
  isWaiting: boolean;
  /** Whether a purchase or restore is running. The price request is neither. */
  isTransacting: boolean;
  notice: PurchaseNotice | null;
  error: unknown;
  retryPrice(): void;
  startPurchase(): void;
  startRestore(): void;
  /** The store request continues, and a later success still unlocks Pro. */
  stopWaiting(): void;
}

function getBuyNotice(result: BuyResult | undefined): PurchaseNotice | null {
  if (result === undefined || result.status === 'purchased') {
    return null;
  }
  return result.status === 'failed' ? result.reason : result.status;
}

function useIsSlow(isWaiting: boolean): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const timer = setTimeout(() => setHasTimedOut(true), SLOW_STORE_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [isWaiting]);
  return isWaiting && hasTimedOut;
}

export function usePurchaseFlow(): PurchaseFlow {
  const product = useGetProProductQuery();
  const [buyPro, purchase] = useBuyProMutation();
  const [restorePro, restore] = useRestoreProMutation();
  const [wasStopped, setWasStopped] = useState(false);
  const isTransacting = purchase.isLoading || restore.isLoading;
  const isWaiting = isTransacting || product.isFetching;
  const isSlow = useIsSlow(isWaiting);

  function getNotice(): PurchaseNotice | null {
    if (isSlow) {
      return 'slow';
    }
    if (wasStopped) {
      return 'stopped';
    }
    return restore.data === false
      ? 'nothingToRestore'
      : getBuyNotice(purchase.data);
  }

  function clearResults(): void {
    purchase.reset();
    restore.reset();
    setWasStopped(false);
  }

  const notice = getNotice();

  return {
    displayPrice: product.data?.displayPrice,
    isWaiting,
    isTransacting,
    notice,
    // A notice is newer than a failed price request, whose error stays cached.
    error:
      isWaiting || notice !== null
        ? undefined
        : (purchase.error ?? restore.error ?? product.error),
    retryPrice() {
      clearResults();
      product.refetch();
    },
    startPurchase() {
      clearResults();
      buyPro();
    },
    startRestore() {
      clearResults();
      restorePro();
    },
    stopWaiting() {
      clearResults();
      setWasStopped(true);
    },
  };
}
