import type { Item, LabeledItem } from '../item';
import { formatPlainAmount } from '../money';

/** Every export starts with these columns. A field's name is its header. */
export const BASE_FIELDS = [
  'direction',
  'title',
  'person',
  'phone',
  'category',
  'loanDate',
  'dueDate',
  'returnedAt',
  'note',
] as const;

/** An export has each of these columns only when some item uses it. */
export const EXTRA_FIELDS = [
  'amount',
  'currency',
  'quantity',
  'partialReturns',
] as const;

export const CSV_FIELDS = [...BASE_FIELDS, ...EXTRA_FIELDS];
export type CsvField = (typeof CSV_FIELDS)[number];

const ENTRY_SEPARATOR = '|';
const ENTRY_VALUE_SEPARATOR = ':';

/**
 * Matches a cell that is exported with an apostrophe in front. It includes text
 * that already looks escaped, so that `unescapeFormula` is an exact inverse.
 */
export const FORMULA_PATTERN = /^'*[=+\-@]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell)
    ? cell.slice(1)
    : cell;
}

/** Splits a `partialReturns` cell such as "2027-03-04: 2 | 2027-03-09: 1". */
export function splitPartialReturns(
  cell: string,
): { dateText: string; valueText: string }[] {
  if (cell === '') {
    return [];
  }
  return cell.split(ENTRY_SEPARATOR).map(entry => {
    const [dateText = '', ...valueParts] = entry.split(ENTRY_VALUE_SEPARATOR);
    return {
      dateText: dateText.trim(),
      valueText: valueParts.join(ENTRY_VALUE_SEPARATOR),
    };
  });
}

function formatValue({ currency }: Item, value: number): string {
  return currency === null
    ? String(value)
    : formatPlainAmount({ amountMinor: value, currency }, '.');
}

/** No value depends on the device's language, region or time zone. */
export function toCsvRecord(
  item: LabeledItem,
): Record<CsvField, string | number | null> {
  return {
    direction: item.direction,
    title: item.title,
    person: item.personName,
    phone: item.personPhone,
    category: item.categoryName,
    loanDate: item.loanDate,
    dueDate: item.dueDate,
    returnedAt: item.returnedAt,
    note: item.note,
    amount:
      item.amountMinor === null ? null : formatValue(item, item.amountMinor),
    currency: item.currency,
    quantity: item.quantity,
    partialReturns: item.partialReturns
      .map(
        ({ date, value }) =>
          `${date}${ENTRY_VALUE_SEPARATOR} ${formatValue(item, value)}`,
      )
      .join(` ${ENTRY_SEPARATOR} `),
  };
}
