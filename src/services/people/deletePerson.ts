import {
  countItemsOfPerson,
  deleteItemsOfPerson,
} from '../../db/itemRepository';
import { deletePersonRow } from '../../db/personRepository';
import { AppError } from '../../domain/errors';
import type { Dependencies } from '../../types/dependencies';
import { commitChange } from '../commitChange';
import { deletePhotoFiles } from '../files/photoFiles';

/** Deletes the person together with their returned items. */
export async function deletePerson(
  dependencies: Dependencies,
  personId: string,
): Promise<void> {
  const photoPaths = await commitChange(dependencies, async executor => {
    const { lentCount, borrowedCount } = await countItemsOfPerson(
      executor,
      personId,
    );
    const count = lentCount + borrowedCount;
    if (count > 0) {
      throw new AppError(
        'personHasActiveItems',
        `person ${personId} has ${count} active items, expected 0`,
        { count },
      );
    }
    const deletedPhotoPaths = await deleteItemsOfPerson(executor, personId);
    await deletePersonRow(executor, personId);
    return deletedPhotoPaths;
  });
  await deletePhotoFiles(dependencies, photoPaths);
}
