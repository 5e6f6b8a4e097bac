import type { Dependencies } from '../../types/dependencies';
import { markItemsReturned } from '../items/returns';

/** Handles the "Returned" action while no screen is mounted. */
export async function returnItemFromNotification(
  dependencies: Dependencies,
  itemId: string,
): Promise<void> {
  await markItemsReturned(dependencies, [itemId]);
}
