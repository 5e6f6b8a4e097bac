import {
  DATE_ORDERS,
  type AmbiguousDate,
  type DateOrder,
} from '../../domain/csv/importModel';
import { formatDatePattern } from '../../i18n/dates';
import type { Formatter } from '../../i18n/formatter';
import type { Option } from '../common/OptionSheet';

/** Each option is labelled with the day that `example` means in its order. */
export function listDateOrderOptions(
  { t, language }: Formatter,
  example: AmbiguousDate,
): Option<DateOrder>[] {
  // The long English pattern of date-fns puts the month first, unlike the rest of the app.
  const pattern = language === 'en' ? 'd MMMM yyyy' : 'PPP';
  return DATE_ORDERS.map(order => ({
    value: order,
    icon: 'calendar',
    label: formatDatePattern(example[order], pattern, language),
    description: t(`csv:dateOrder.${order}`),
  }));
}
