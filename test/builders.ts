import { randomUUID } from 'node:crypto';
import { createEmptyDraft } from '../src/domain/draftFactories';
import type { Item } from '../src/domain/item';
import type { ItemDraft, PhotoDraft } from '../src/domain/itemDraft';
import { saveItem } from '../src/services/items/saveItem';
import type { TestDependencies } from './testDependencies';

export type DraftValues = Partial<ItemDraft> & { personName?: string };

/** By default, a drill lent to Sam on 1 March 2027 with no due date. */
export function buildItemDraft({
  personName = 'Sam',
  ...values
}: DraftValues = {}): ItemDraft {
  return {
    ...createEmptyDraft(
      {
        newId: randomUUID(),
        today: '2027-03-01',
        currency: 'GBP',
        decimalSeparator: '.',
      },
      'lent',
    ),
    title: 'Drill',
    person: { name: personName, personId: null, contact: null },
    ...values,
  };
}

export function addItem(
  dependencies: TestDependencies,
  values?: DraftValues,
): Promise<Item> {
  return saveItem(dependencies, buildItemDraft(values));
}

/** Adds items titled "Item 1" to "Item <count>", unless `getValues` gives a title. */
export async function addItems(
  dependencies: TestDependencies,
  count: number,
  getValues: (index: number) => DraftValues = () => ({}),
): Promise<Item[]> {
  const items = [];
  for (let index = 0; index < count; index += 1) {
    items.push(
      await addItem(dependencies, {
        title: `Item ${index + 1}`,
        ...getValues(index),
      }),
    );
  }
  return items;
}

/** Wraps `payload` in the start and end markers of a JPEG file. */
export function buildJpegBytes(
  payload: string | Uint8Array = 'pixels',
): Buffer {
  return Buffer.concat([
    Buffer.from('ffd8ffe0', 'hex'),
    Buffer.from(payload),
    Buffer.from('ffd9', 'hex'),
  ]);
}

export function buildPickedPhoto(
  dependencies: TestDependencies,
  content = buildJpegBytes(),
): PhotoDraft {
  return { type: 'picked', uri: dependencies.addTemporaryFile(content) };
}
