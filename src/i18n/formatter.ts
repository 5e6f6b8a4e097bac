import type { TFunction } from 'i18next';
import type { CalendarDate } from '../domain/calendarDate';
import { isBuiltInCategoryId } from '../domain/category';
import { isItemActive, type Item } from '../domain/item';
import type { Language } from '../domain/language';
import type { Money } from '../domain/money';
import { getOriginalValue, getOutstandingValue } from '../domain/outstanding';
import { formatShortDate, formatShortDateWithWeekday } from './dates';
import { formatCurrency } from './numbers';
import { getTranslator } from '.';

/** Display text in one language, relative to one day. */
export interface Formatter {
  language: Language;
  today: CalendarDate;
  t: TFunction;
  formatDate(date: CalendarDate): string;
  formatDateWithWeekday(date: CalendarDate): string;
  /** Returns "Today" for `today`. */
  formatRelativeDate(date: CalendarDate): string;
  formatMoney(money: Money): string;
  /** Formats `value` in the unit of `item`: its currency, or pieces. */
  formatValue(item: Item, value: number): string;
  /** Returns the outstanding figure of an active item and the original one of a returned item. */
  formatFigure(item: Item): string | null;
  /** Returns the title, followed by the figure when the item has one. */
  formatTitleWithFigure(item: Item): string;
  formatCategoryName(categoryId: string, storedName: string): string;
}

export function createFormatter(
  language: Language,
  today: CalendarDate,
): Formatter {
  const t = getTranslator(language);

  function formatDate(date: CalendarDate): string {
    return formatShortDate(date, today, language);
  }

  function formatValue({ currency }: Item, value: number): string {
    return currency === null
      ? String(value)
      : formatCurrency({ amountMinor: value, currency }, language);
  }

  function formatFigure(item: Item): string | null {
    const value = isItemActive(item)
      ? getOutstandingValue(item)
      : getOriginalValue(item);
    if (value === null) {
      return null;
    }
    if (item.quantity === null) {
      return formatValue(item, value);
    }
    return value === item.quantity
      ? t('items:figure.quantity', { value })
      : t('items:figure.partOfQuantity', { value, quantity: item.quantity });
  }

  function formatTitleWithFigure(item: Item): string {
    const figure = formatFigure(item);
    return figure === null
      ? item.title
      : t('items:figure.withTitle', { title: item.title, figure });
  }

  return {
    language,
    today,
    t,
    formatDate,
    formatDateWithWeekday: date =>
      formatShortDateWithWeekday(date, today, language),
    formatRelativeDate: date =>
      date === today ? t('common:today') : formatDate(date),
    formatMoney: money => formatCurrency(money, language),
    formatValue,
    formatFigure,
    formatTitleWithFigure,
    formatCategoryName: (categoryId, storedName) =>
      isBuiltInCategoryId(categoryId)
        ? t(`categories:builtIn.${categoryId}`)
        : storedName,
  };
}
