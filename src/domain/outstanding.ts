import { z } from 'zod';
import { getLatestDate, type CalendarDate } from './calendarDate';
import { isItemActive, type Item, type PartialReturn } from './item';
import { parseAmountMinor, type DecimalSeparator } from './money';
import { convertToAsciiDigits } from './text';

interface MeasuredItem extends Pick<Item, 'amountMinor' | 'quantity'> {
  partialReturns: Pick<PartialReturn, 'value'>[];
}

export const MAX_QUANTITY = 99_999;

export const quantitySchema = z.int().min(1).max(MAX_QUANTITY);

/** Returns null when `text` is not an integer from 1 to `MAX_QUANTITY`. */
export function parseQuantity(text: string): number | null {
  const digits = convertToAsciiDigits(text.trim());
  if (!/^\d+$/.test(digits)) {
    return null;
  }
  return quantitySchema.safeParse(Number(digits)).data ?? null;
}

/** Returns minor units of `currency`, or a piece count without one; null when `text` is invalid. */
export function parsePartialReturnValue(
  text: string,
  currency: string | null,
  decimalSeparator: DecimalSeparator,
): number | null {
  return currency === null
    ? parseQuantity(text)
    : parseAmountMinor(text, currency, decimalSeparator);
}

/** Returns the amount in minor units or the quantity; null when the item has neither. */
export function getOriginalValue(
  item: Pick<Item, 'amountMinor' | 'quantity'>,
): number | null {
  return item.amountMinor ?? item.quantity;
}

export function sumPartialReturns(
  partialReturns: MeasuredItem['partialReturns'],
): number {
  return partialReturns.reduce((sum, entry) => sum + entry.value, 0);
}

/** Returns the original value less the partial returns, whether or not the item is active. */
export function getOutstandingValue(item: MeasuredItem): number | null {
  const originalValue = getOriginalValue(item);
  return originalValue === null
    ? null
    : originalValue - sumPartialReturns(item.partialReturns);
}

/** Partial returns need an amount or quantity, and only those of a returned item can sum to it. */
export function isOutstandingValueValid(
  item: MeasuredItem & Pick<Item, 'returnedAt'>,
): boolean {
  const outstandingValue = getOutstandingValue(item);
  if (outstandingValue === null) {
    return item.partialReturns.length === 0;
  }
  return isItemActive(item) ? outstandingValue > 0 : outstandingValue >= 0;
}

/** Returns the partial return that left nothing outstanding. */
export function findClosingEntry(item: Item): PartialReturn | undefined {
  return getOutstandingValue(item) === 0
    ? item.partialReturns.at(-1)
    : undefined;
}

/** The whole item cannot be back before the loan, or before a part of it was. */
export function getEarliestReturnDate(item: Item): CalendarDate {
  const closingEntry = findClosingEntry(item);
  return item.partialReturns
    .filter(entry => entry !== closingEntry)
    .map(entry => entry.date)
    .reduce(getLatestDate, item.loanDate);
}
