import { countActiveItems } from '../../db/itemRepository';
import { getSettings } from '../../db/settingsRepository';
import { AppError } from '../../domain/errors';
import { exceedsFreeLimit, type ProFeature } from '../../domain/pro';
import type { SqlExecutor } from '../../types/database';

export async function assertPro(
  executor: SqlExecutor,
  feature: ProFeature,
): Promise<void> {
  const { isPro } = await getSettings(executor);
  if (!isPro) {
    throw new AppError(
      'proRequired',
      `isPro is false, expected true for feature ${feature}`,
      { feature },
    );
  }
}

/** Call in the transaction that makes `addedCount` more items active, before its writes. */
export async function assertActiveItemLimit(
  executor: SqlExecutor,
  addedCount: number,
): Promise<void> {
  if (exceedsFreeLimit(await countActiveItems(executor), addedCount)) {
    await assertPro(executor, 'unlimitedItems');
  }
}
