import { toCalendarDate } from '../domain/calendarDate';
import {
  countDaysOut,
  isItemOverdue,
  type Item,
  type LabeledItem,
} from '../domain/item';
import type { Formatter } from './formatter';

export function formatDaysOut({ t, today }: Formatter, item: Item): string {
  return t('items:days', { count: countDaysOut(item, today) });
}

/** Returns the return date of a returned item, else the due date, else null. */
export function formatEndDate(
  { t, formatDate }: Formatter,
  item: Item,
): string | null {
  if (item.returnedAt !== null) {
    return t('items:back', {
      date: formatDate(toCalendarDate(item.returnedAt)),
    });
  }
  return item.dueDate === null
    ? null
    : t('items:due', { date: formatDate(item.dueDate) });
}

/** Returns the sentence that a screen reader speaks for a row. */
export function describeItemRow(
  formatter: Formatter,
  item: LabeledItem,
): string {
  const { t, today, formatTitleWithFigure } = formatter;
  const parts = [
    formatTitleWithFigure(item),
    t(`items:withPerson.${item.direction}`, { name: item.personName }),
    formatDaysOut(formatter, item),
    formatEndDate(formatter, item),
    isItemOverdue(item, today) && t('items:overdue'),
  ];
  return parts.filter(Boolean).join(t('common:listSeparator'));
}
