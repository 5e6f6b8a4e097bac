import { CURRENCIES } from '../currencies';
import { currencySchema, type DecimalSeparator } from '../money';
import { convertToAsciiDigits } from '../text';

const CURRENCIES_BY_SYMBOL = new Map<string, string[]>([
  ['€', ['EUR']],
  ['£', ['GBP']],
  ['₹', ['INR']],
  ['¥', ['JPY', 'CNY']],
  ['$', 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU'.split(' ')],
]);
const CURRENCY_LABEL = /^(?:[A-Z]{3}|\p{Sc})|(?:[A-Z]{3}|\p{Sc})$/u;
/** Digit grouping never leaves one or two digits at the end. */
const DECIMAL_FRACTION = /([.,])\d{1,2}$/;

/** Splits text such as "£20" or "20 EUR". `currencyLabel` is empty when the text has none. */
export function splitAmountCell(text: string): {
  numberText: string;
  currencyLabel: string;
} {
  const upperText = convertToAsciiDigits(text).toUpperCase();
  const [label = ''] = CURRENCY_LABEL.exec(upperText) ?? [];
  const currencyLabel =
    CURRENCIES_BY_SYMBOL.has(label) || CURRENCIES.includes(label) ? label : '';
  return {
    numberText: upperText.replace(currencyLabel, '').trim(),
    currencyLabel,
  };
}

/**
 * Returns the one currency that all `labels` (codes or symbols) denote, or null.
 * `deviceCurrency` applies when there is no label, and decides a shared symbol.
 */
export function resolveCurrency(
  labels: string[],
  deviceCurrency: string,
): string | null {
  if (labels.length === 0) {
    return deviceCurrency;
  }
  const currencies = labels
    .map(label => CURRENCIES_BY_SYMBOL.get(label) ?? [label.toUpperCase()])
    .reduce((common, codes) => common.filter(code => codes.includes(code)));
  if (currencies.length === 1) {
    return currencySchema.safeParse(currencies[0]).data ?? null;
  }
  return currencies.includes(deviceCurrency) ? deviceCurrency : null;
}

/** Returns null for an amount such as "20" or "1,234", which does not show its separator. */
export function detectDecimalSeparator(text: string): DecimalSeparator | null {
  const separator = DECIMAL_FRACTION.exec(
    splitAmountCell(text).numberText,
  )?.[1];
  return separator === '.' || separator === ',' ? separator : null;
}
