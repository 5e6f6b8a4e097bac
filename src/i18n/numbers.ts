import type { Language } from '../domain/language';
import {
  ARABIC_DECIMAL_SEPARATOR,
  ARABIC_GROUP_SEPARATOR,
  getDecimalCount,
  type Money,
} from '../domain/money';
import { convertToAsciiDigits } from '../domain/text';

// Constructing an Intl.NumberFormat costs far more than using one.
const currencyFormats = new Map<string, Intl.NumberFormat>();

export function formatCurrency(
  { amountMinor, currency }: Money,
  language: Language,
): string {
  const decimalCount = getDecimalCount(currency);
  const cacheKey = `${language}:${currency}`;
  const currencyFormat =
    currencyFormats.get(cacheKey) ??
    // "nu-latn" selects the digits 0 to 9, which dates and counts also use.
    new Intl.NumberFormat(`${language}-u-nu-latn`, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
  currencyFormats.set(cacheKey, currencyFormat);
  // Hermes on iOS ignores "nu-latn".
  return convertToAsciiDigits(
    currencyFormat.format(amountMinor / 10 ** decimalCount),
  )
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .replaceAll(ARABIC_GROUP_SEPARATOR, ',');
}
