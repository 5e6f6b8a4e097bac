import { findItem, upsertItems } from '../../db/itemRepository';
import { toCalendarDate } from '../../domain/calendarDate';
import { AppError } from '../../domain/errors';
import type { Item } from '../../domain/item';
import {
  getDraftAmountMinor,
  getDraftQuantity,
  itemDraftSchema,
  type ItemDraft,
} from '../../domain/itemDraft';
import {
  findClosingEntry,
  getOutstandingValue,
  isOutstandingValueValid,
} from '../../domain/outstanding';
import type { SqlExecutor } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import { commitChange } from '../commitChange';
import { getToday } from '../environment';
import { deletePhotoFiles, writePhotoFile } from '../files/photoFiles';
import { resolvePerson } from '../people/resolvePerson';
import { assertActiveItemLimit } from '../pro/gates';
import { requestNotificationPermissionOnce } from '../reminders/notificationPermission';
import { reviseItem } from './reviseItem';

type EditableFields = Omit<
  Item,
  'returnedAt' | 'partialReturns' | 'lastAskedAt' | 'createdAt' | 'updatedAt'
>;

function buildEditableFields(
  draft: ItemDraft,
  personId: string,
  photoPath: string | null,
): EditableFields {
  const amountMinor = getDraftAmountMinor(draft);
  return {
    id: draft.id,
    direction: draft.direction,
    title: draft.title,
    personId,
    categoryId: draft.categoryId,
    note: draft.note === '' ? null : draft.note,
    photoPath,
    loanDate: draft.loanDate,
    dueDate: draft.dueDate,
    remind3: draft.remind3,
    remind7: draft.remind7,
    amountMinor,
    currency: amountMinor === null ? null : draft.currency,
    quantity: getDraftQuantity(draft),
  };
}

function assertLoanDateAllowed(
  dependencies: Dependencies,
  { loanDate, returnedAt, partialReturns }: Item,
): void {
  const today = getToday(dependencies);
  if (loanDate > today) {
    throw new AppError(
      'loanDateInFuture',
      `loanDate is ${loanDate}, expected <= ${today}`,
    );
  }
  const earlierReturnDate = [
    ...partialReturns.map(entry => entry.date),
    ...(returnedAt === null ? [] : [toCalendarDate(returnedAt)]),
  ].find(date => date < loanDate);
  if (earlierReturnDate !== undefined) {
    throw new AppError(
      'loanDateAfterReturn',
      `loanDate is ${loanDate}, expected <= return date ${earlierReturnDate}`,
    );
  }
}

function assertPartialReturnsFit(storedItem: Item, editedItem: Item): void {
  if (storedItem.partialReturns.length === 0) {
    return;
  }
  const { currency, returnedAt } = editedItem;
  if (currency !== storedItem.currency) {
    throw new AppError(
      'conflictsWithPartialReturns',
      `currency is ${currency}, expected ${storedItem.currency}`,
    );
  }
  if (!isOutstandingValueValid(editedItem)) {
    throw new AppError(
      'conflictsWithPartialReturns',
      `outstanding value ${getOutstandingValue(editedItem)} is invalid with returnedAt ${returnedAt}`,
    );
  }
}

async function buildNewItem(
  dependencies: Dependencies,
  executor: SqlExecutor,
  fields: EditableFields,
): Promise<Item> {
  const now = dependencies.clock.getNow().toISOString();
  const item = {
    ...fields,
    returnedAt: null,
    partialReturns: [],
    lastAskedAt: null,
    createdAt: now,
    updatedAt: now,
  };
  assertLoanDateAllowed(dependencies, item);
  await assertActiveItemLimit(executor, 1);
  return item;
}

async function buildEditedItem(
  dependencies: Dependencies,
  executor: SqlExecutor,
  storedItem: Item,
  fields: EditableFields,
): Promise<Item> {
  const item = reviseItem(dependencies, storedItem, fields);
  // An unchanged date stays valid after travel to a time zone where it is tomorrow.
  if (item.loanDate !== storedItem.loanDate) {
    assertLoanDateAllowed(dependencies, item);
  }
  assertPartialReturnsFit(storedItem, item);
  // Raising a figure that partial returns had paid off leaves a remainder outstanding.
  if (findClosingEntry(storedItem) && !findClosingEntry(item)) {
    await assertActiveItemLimit(executor, 1);
    return { ...item, returnedAt: null };
  }
  return item;
}

/**
 * Resolves to the path of the new file, or to null when `photo` is absent or already
 * the item's own. Another item's photo is copied, so that no two items share a file.
 */
async function writeNewPhoto(
  dependencies: Dependencies,
  { id, photo }: ItemDraft,
): Promise<string | null> {
  if (photo === null) {
    return null;
  }
  const storedItem = await dependencies.database.runRead(executor =>
    findItem(executor, id),
  );
  const isOwnPhoto =
    photo.type === 'stored' && photo.path === storedItem?.photoPath;
  return isOwnPhoto ? null : writePhotoFile(dependencies, photo);
}

async function writeItemRow(
  dependencies: Dependencies,
  executor: SqlExecutor,
  draft: ItemDraft,
  newPhotoPath: string | null,
): Promise<{ savedItem: Item; replacedPhotoPath: string | null }> {
  const storedItem = await findItem(executor, draft.id);
  // Read inside the transaction, because a concurrent save can replace the photo.
  const storedPhotoPath = storedItem?.photoPath ?? null;
  const photoPath =
    draft.photo === null ? null : (newPhotoPath ?? storedPhotoPath);
  const person = await resolvePerson(dependencies, executor, draft.person);
  const fields = buildEditableFields(draft, person.id, photoPath);
  const savedItem =
    storedItem === null
      ? await buildNewItem(dependencies, executor, fields)
      : await buildEditedItem(dependencies, executor, storedItem, fields);
  await upsertItems(executor, [savedItem]);
  return {
    savedItem,
    replacedPhotoPath: photoPath === storedPhotoPath ? null : storedPhotoPath,
  };
}

/** Adds the item, or edits it when `input.id` exists. A failure leaves no row or file behind. */
export async function saveItem(
  dependencies: Dependencies,
  input: ItemDraft,
): Promise<Item> {
  const draft = itemDraftSchema.parse(input);
  const newPhotoPath = await writeNewPhoto(dependencies, draft);

  const { savedItem, replacedPhotoPath } = await commitChange(
    dependencies,
    executor => writeItemRow(dependencies, executor, draft, newPhotoPath),
  ).catch(async (error: unknown) => {
    await deletePhotoFiles(dependencies, [newPhotoPath]);
    throw error;
  });

  await deletePhotoFiles(dependencies, [replacedPhotoPath]);
  if (savedItem.dueDate !== null) {
    await requestNotificationPermissionOnce(dependencies);
  }
  return savedItem;
}
