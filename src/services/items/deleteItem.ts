import { deleteItemRow, getItem } from '../../db/itemRepository';
import type { Dependencies } from '../../types/dependencies';
import { commitChange } from '../commitChange';
import { deletePhotoFiles } from '../files/photoFiles';

export async function deleteItem(
  dependencies: Dependencies,
  itemId: string,
): Promise<void> {
  const { photoPath } = await commitChange(dependencies, async executor => {
    const item = await getItem(executor, itemId);
    await deleteItemRow(executor, itemId);
    return item;
  });
  await deletePhotoFiles(dependencies, [photoPath]);
}
