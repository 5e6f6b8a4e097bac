import { z } from 'zod';
import { calendarDateSchema, type CalendarDate } from './calendarDate';
import type { Item, PartialReturn } from './item';
import type { DecimalSeparator } from './money';
import { getOutstandingValue, parsePartialReturnValue } from './outstanding';

/** The values of the "Part returned" form. */
export interface PartialReturnDraft {
  id: string;
  date: CalendarDate;
  value: string;
}

export function createPartialReturnSchema(
  item: Item,
  decimalSeparator: DecimalSeparator,
): z.ZodType<PartialReturn, PartialReturnDraft> {
  const { currency } = item;
  return z.object({
    id: z.string(),
    date: calendarDateSchema,
    value: z
      .string()
      .transform(text =>
        parsePartialReturnValue(text, currency, decimalSeparator),
      )
      .pipe(
        z
          .number(currency === null ? 'quantityInvalid' : 'amountInvalid')
          .max(getOutstandingValue(item) ?? 0, 'exceedsOutstanding'),
      ),
  });
}
