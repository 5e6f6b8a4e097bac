export const PRO_PRODUCT_ID = 'app.backsoon.pro';

/** The number of active items, in both directions together, that the free tier allows. */
export const FREE_ACTIVE_ITEM_LIMIT = 5;

export type ProFeature =
  | 'unlimitedItems'
  | 'customCategories'
  | 'imageExport'
  | 'csvExport'
  | 'backup';

/** A restore can leave `activeCount` above the limit; only an addition is refused. */
export function exceedsFreeLimit(
  activeCount: number,
  addedCount: number,
): boolean {
  return addedCount > 0 && activeCount + addedCount > FREE_ACTIVE_ITEM_LIMIT;
}
