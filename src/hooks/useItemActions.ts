import type { CalendarDate } from '../domain/calendarDate';
import { isItemActive, type Item, type PartialReturn } from '../domain/item';
import {
  useChangeDueDateMutation,
  useCorrectReturnDateMutation,
  useRecordPartialReturnMutation,
  useRemovePartialReturnMutation,
} from '../store/api/itemsApi';
import { useActionRunner } from './useActionRunner';
import { useFormatter } from './useFormatter';
import { useReturnActions } from './useReturnActions';
import { useToast } from './useToast';

export interface ItemActions {
  moveDueDate(dueDate: CalendarDate): Promise<void>;
  moveReturnDate(date: CalendarDate): Promise<void>;
  addEntry(entry: PartialReturn, onSaved?: () => void): Promise<void>;
  removeEntry(entry: PartialReturn): Promise<void>;
}

/** The changes that Item Detail makes without the editor, each with its feedback. */
export function useItemActions(item: Item): ItemActions {
  const itemId = item.id;
  const { t, formatDateWithWeekday, formatFigure } = useFormatter();
  const showToast = useToast();
  const runAction = useActionRunner();
  const { announceReturn } = useReturnActions();
  const [changeDueDate] = useChangeDueDateMutation();
  const [correctReturnDate] = useCorrectReturnDateMutation();
  const [recordPartialReturn] = useRecordPartialReturnMutation();
  const [removePartialReturn] = useRemovePartialReturnMutation();

  function moveDueDate(dueDate: CalendarDate): Promise<void> {
    return runAction(async () => {
      await changeDueDate({ itemId, dueDate }).unwrap();
      showToast({
        text: t('items:toast.dueDateChanged', {
          date: formatDateWithWeekday(dueDate),
        }),
        onUndo: () =>
          runAction(() =>
            changeDueDate({ itemId, dueDate: item.dueDate }).unwrap(),
          ),
      });
    });
  }

  function moveReturnDate(date: CalendarDate): Promise<void> {
    return runAction(async () => {
      await correctReturnDate({ itemId, date }).unwrap();
      showToast({ text: t('common:saved', { name: item.title }) });
    });
  }

  function addEntry(entry: PartialReturn, onSaved?: () => void): Promise<void> {
    return runAction(async () => {
      const revisedItem = await recordPartialReturn({ itemId, entry }).unwrap();
      onSaved?.();
      if (isItemActive(revisedItem)) {
        showToast({
          text: t('items:toast.partRecorded', {
            figure: formatFigure(revisedItem),
          }),
          onUndo: () => removeEntry(entry),
        });
      } else {
        announceReturn([revisedItem]);
      }
    });
  }

  function removeEntry(entry: PartialReturn): Promise<void> {
    return runAction(async () => {
      await removePartialReturn({ itemId, entryId: entry.id }).unwrap();
      showToast({
        text: t('items:toast.partRemoved'),
        onUndo: () => addEntry(entry),
      });
    });
  }

  return { moveDueDate, moveReturnDate, addEntry, removeEntry };
}
