import { deleteAllRecords, getLocalItemsById } from '../../db/backupQueries';
import { listCategories, upsertCategories } from '../../db/categoryRepository';
import { listPhotoPaths, upsertItems } from '../../db/itemRepository';
import { listAllPeople, upsertPeople } from '../../db/personRepository';
import { setPreferences } from '../../db/settingsRepository';
import type {
  BackupContent,
  RestoreSummary,
  StagedBackup,
} from '../../domain/backup/backup';
import {
  buildRestoredItem,
  isBackupItemNewer,
  mergeCategories,
  retainLatestRequest,
  type LocalItem,
} from '../../domain/backup/mergeRules';
import { isItemActive } from '../../domain/item';
import type { SqlExecutor } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { Task } from '../../types/task';
import { forEachBatch } from '../batches';
import { commitChange } from '../commitChange';
import { deletePhotoFiles } from '../files/photoFiles';
import { requestNotificationPermissionOnce } from '../reminders/notificationPermission';

interface RestoreInput {
  backup: StagedBackup;
  task: Task;
}

/** Adds the unknown people and categories of `content`, and writes all of its items. */
async function writeRecords(
  executor: SqlExecutor,
  { people, customCategories, items, photoPathsByItemId }: BackupContent,
  localItems: Map<string, LocalItem>,
  task: Task,
): Promise<void> {
  const localPeople = await listAllPeople(executor);
  const localPersonIds = new Set(localPeople.map(({ id }) => id));
  await upsertPeople(
    executor,
    people.filter(({ id }) => !localPersonIds.has(id)),
  );

  const { addedCategories, replacementIds } = mergeCategories(
    await listCategories(executor),
    customCategories,
  );
  await upsertCategories(executor, addedCategories);

  await forEachBatch(items, task, batch => {
    const restoredItems = batch.map(item => ({
      ...buildRestoredItem(
        item,
        photoPathsByItemId.get(item.id),
        localItems.get(item.id),
      ),
      categoryId: replacementIds.get(item.categoryId) ?? item.categoryId,
    }));
    return upsertItems(executor, restoredItems);
  });
}

/** Runs `applyContent` in one transaction, then deletes the photo files that no row references. */
async function commitRestore(
  dependencies: Dependencies,
  backup: StagedBackup,
  applyContent: (
    executor: SqlExecutor,
    content: BackupContent,
  ) => Promise<RestoreSummary>,
): Promise<RestoreSummary> {
  const content = backup.claimContent();
  if (content === null) {
    throw new Error(
      'backup content is null: it was already restored or discarded',
    );
  }
  const stagedPaths = [...content.photoPathsByItemId.values()];

  const result = await commitChange(dependencies, async executor => {
    const oldPaths = await listPhotoPaths(executor);
    const summary = await applyContent(executor, content);
    const referencedPaths = new Set(await listPhotoPaths(executor));
    const unusedPaths = [...oldPaths, ...stagedPaths].filter(
      path => !referencedPaths.has(path),
    );
    return { summary, unusedPaths };
  }).catch(async (error: unknown) => {
    await deletePhotoFiles(dependencies, stagedPaths);
    throw error;
  });

  await deletePhotoFiles(dependencies, result.unusedPaths);
  if (content.items.some(item => isItemActive(item) && item.dueDate !== null)) {
    await requestNotificationPermissionOnce(dependencies);
  }
  return result.summary;
}

/** Keeps every local record and the local preferences. The newer version of an item is stored. */
export function mergeBackup(
  dependencies: Dependencies,
  { backup, task }: RestoreInput,
): Promise<RestoreSummary> {
  return commitRestore(dependencies, backup, async (executor, content) => {
    const localItems = await getLocalItemsById(executor);
    const items = content.items
      .filter(item => isBackupItemNewer(item, localItems.get(item.id)))
      .map(item => retainLatestRequest(item, localItems.get(item.id)));
    await writeRecords(executor, { ...content, items }, localItems, task);

    const updatedCount = items.filter(({ id }) => localItems.has(id)).length;
    return {
      addedCount: items.length - updatedCount,
      updatedCount,
      skippedCount: content.items.length - items.length,
    };
  });
}

/** Replaces every record and the preferences. Pro and the purchase are unchanged. */
export function replaceWithBackup(
  dependencies: Dependencies,
  { backup, task }: RestoreInput,
): Promise<RestoreSummary> {
  return commitRestore(dependencies, backup, async (executor, content) => {
    const localItems = await getLocalItemsById(executor);
    await deleteAllRecords(executor);
    await writeRecords(executor, content, localItems, task);
    await setPreferences(executor, content.preferences);
    return {
      addedCount: content.items.length,
      updatedCount: 0,
      skippedCount: 0,
    };
  });
}
