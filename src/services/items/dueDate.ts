import { getItem, upsertItems } from '../../db/itemRepository';
import type { CalendarDate } from '../../domain/calendarDate';
import { AppError } from '../../domain/errors';
import { isDueDateValid } from '../../domain/item';
import type { Dependencies } from '../../types/dependencies';
import { commitChange } from '../commitChange';
import { requestNotificationPermissionOnce } from '../reminders/notificationPermission';
import { reviseItem } from './reviseItem';

export async function changeDueDate(
  dependencies: Dependencies,
  { itemId, dueDate }: { itemId: string; dueDate: CalendarDate | null },
): Promise<void> {
  await commitChange(dependencies, async executor => {
    const item = await getItem(executor, itemId);
    const revisedItem = reviseItem(dependencies, item, { dueDate });
    if (!isDueDateValid(revisedItem)) {
      throw new AppError(
        'dueBeforeLoan',
        `dueDate is ${dueDate}, expected >= ${item.loanDate}`,
      );
    }
    await upsertItems(executor, [revisedItem]);
  });
  await requestNotificationPermissionOnce(dependencies);
}
