import { getItem, upsertItems } from '../../db/itemRepository';
import type { CalendarDate } from '../../domain/calendarDate';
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
    await upsertItems(executor, [reviseItem(dependencies, item, { dueDate })]);
  });
  await requestNotificationPermissionOnce(dependencies);
}
