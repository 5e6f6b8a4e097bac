import { listCategories } from '../src/db/categoryRepository';
import { forEachItemBatch } from '../src/db/itemRepository';
import { listAllPeople } from '../src/db/personRepository';
import type { LabeledItem } from '../src/domain/item';
import { PHOTO_DIRECTORY } from '../src/services/files/photoFiles';
import type { SqlExecutor } from '../src/types/database';
import type { Dependencies } from '../src/types/dependencies';

export async function listAllItems(executor: SqlExecutor) {
  const items: LabeledItem[] = [];
  await forEachItemBatch(executor, async batch => {
    items.push(...batch);
  });
  return items;
}

/**
 * Reads every record, with each photo's content in place of its path. Rejects when
 * a referenced photo is missing.
 */
export function readStoredData({ database, documentFiles }: Dependencies) {
  return database.runRead(async executor => {
    const items = await listAllItems(executor);
    return {
      people: await listAllPeople(executor),
      categories: await listCategories(executor),
      items: await Promise.all(
        items.map(async ({ photoPath, ...item }) => ({
          ...item,
          photoBase64:
            photoPath === null
              ? null
              : await documentFiles.readBase64(photoPath),
        })),
      ),
    };
  });
}

export function listPhotoFiles({
  documentFiles,
}: Dependencies): Promise<string[]> {
  return documentFiles.listFiles(PHOTO_DIRECTORY);
}
