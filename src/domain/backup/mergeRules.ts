import {
  getNextSortOrder,
  MONEY_CATEGORY_ID,
  type Category,
} from '../category';
import type { Item } from '../item';
import { normalizeSearchText } from '../text';
import type { BackupItem } from './backup';

/** The values of a stored item that a restore compares or retains. */
export type LocalItem = Pick<
  Item,
  'id' | 'photoPath' | 'lastAskedAt' | 'updatedAt'
>;

interface CategoryMerge {
  addedCategories: Category[];
  /** Maps the id of a backup category to that of the category with the same name. */
  replacementIds: Map<string, string>;
}

/** Matches by id, then by normalized name. Added categories follow the local ones. */
export function mergeCategories(
  localCategories: Category[],
  backupCategories: Category[],
): CategoryMerge {
  const localIds = new Set(localCategories.map(({ id }) => id));
  const idsByName = new Map(
    localCategories
      // An item with a quantity cannot move to the Money category.
      .filter(({ id }) => id !== MONEY_CATEGORY_ID)
      .map(({ id, name }) => [normalizeSearchText(name), id]),
  );
  const unknownCategories = backupCategories
    .filter(({ id }) => !localIds.has(id))
    .sort((first, second) => first.sortOrder - second.sortOrder);

  const merge: CategoryMerge = {
    addedCategories: [],
    replacementIds: new Map(),
  };
  let nextSortOrder = getNextSortOrder(localCategories);
  for (const category of unknownCategories) {
    const normalizedName = normalizeSearchText(category.name);
    const matchingId = idsByName.get(normalizedName);
    if (matchingId === undefined) {
      const sortOrder = Math.max(category.sortOrder, nextSortOrder);
      merge.addedCategories.push({ ...category, sortOrder });
      idsByName.set(normalizedName, category.id);
      nextSortOrder = sortOrder + 1;
    } else {
      merge.replacementIds.set(category.id, matchingId);
    }
  }
  return merge;
}

/** A tie keeps the local item, so merging a file twice changes nothing. */
export function isBackupItemNewer(
  backupItem: BackupItem,
  localItem: LocalItem | undefined,
): boolean {
  return localItem === undefined || backupItem.updatedAt > localItem.updatedAt;
}

export function buildRestoredItem(
  { hasPhoto, ...item }: BackupItem,
  stagedPhotoPath: string | undefined,
  localItem: LocalItem | undefined,
): Item {
  // A photo that the backup merely lacks was not removed by the user.
  const retainedPhotoPath = hasPhoto ? localItem?.photoPath : null;
  return { ...item, photoPath: stagedPhotoPath ?? retainedPhotoPath ?? null };
}

/** A request does not advance `updatedAt`, so the older item can hold the later request. */
export function retainLatestRequest(
  backupItem: BackupItem,
  localItem: LocalItem | undefined,
): BackupItem {
  const lastAskedAt = localItem?.lastAskedAt ?? '';
  return lastAskedAt > (backupItem.lastAskedAt ?? '')
    ? { ...backupItem, lastAskedAt }
    : backupItem;
}
