import { createEditDraft } from '../src/domain/draftFactories';
import type { ItemDraft } from '../src/domain/itemDraft';
import { saveItem } from '../src/services/items/saveItem';
import { readItem } from '../src/services/reads';
import type { TestDependencies } from './testDependencies';

export async function readEditDraft(
  dependencies: TestDependencies,
  itemId: string,
) {
  return createEditDraft(
    {
      newId: 'unused',
      today: '2027-03-10',
      currency: 'GBP',
      decimalSeparator: '.',
    },
    await readItem(dependencies, itemId),
  );
}

export async function editItem(
  dependencies: TestDependencies,
  itemId: string,
  changes: Partial<ItemDraft> = {},
) {
  await saveItem(dependencies, {
    ...(await readEditDraft(dependencies, itemId)),
    ...changes,
  });
  return readItem(dependencies, itemId);
}
