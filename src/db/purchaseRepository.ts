import type { Instant } from '../domain/calendarDate';
import type { StorePurchase } from '../types/billing';
import type { SqlExecutor } from '../types/database';

export function upsertPurchase(
  executor: SqlExecutor,
  { productId, transactionId }: StorePurchase,
  verifiedAt: Instant,
): Promise<void> {
  return executor.runStatement(
    `INSERT INTO purchases (productId, transactionId, verifiedAt) VALUES (?, ?, ?)
     ON CONFLICT (productId) DO UPDATE
     SET transactionId = excluded.transactionId, verifiedAt = excluded.verifiedAt`,
    [productId, transactionId, verifiedAt],
  );
}
