import { z } from 'zod';
import { convertToAsciiDigits } from './text';

export type DecimalSeparator = '.' | ',';

export interface Money {
  /** An integer count of the currency's minor unit, such as cents. */
  amountMinor: number;
  /** ISO 4217. */
  currency: string;
}

export const MAX_AMOUNT_MINOR = 999_999_999_999;

export const amountMinorSchema = z.int().min(1).max(MAX_AMOUNT_MINOR);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

// These exponents are ISO 4217's. Intl's vary with the OS version, which would
// change the meaning of a stored amount on another phone.
const ZERO_DECIMAL_CURRENCIES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);
const THREE_DECIMAL_CURRENCIES = new Set(
  'BHD IQD JOD KWD LYD OMR TND'.split(' '),
);

/** Group 1 is the integer part with any grouping characters; group 2 is the fraction. */
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{2,3})*[,\s'’]\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d*))?$/,
};
const DIGIT_GROUP_LENGTH = 3;
export const ARABIC_DECIMAL_SEPARATOR = '٫';
export const ARABIC_GROUP_SEPARATOR = '٬';

export function getDecimalCount(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.has(currency)) {
    return 0;
  }
  return THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
}

/**
 * Converts typed text to minor units, or to null when it is not a positive amount
 * of `currency`. `decimalSeparator` decides text such as "1,234" that is a number
 * in both notations.
 */
export function parseAmountMinor(
  text: string,
  currency: string,
  decimalSeparator: DecimalSeparator,
): number | null {
  const asciiText = convertToAsciiDigits(text.trim())
    .replace(ARABIC_DECIMAL_SEPARATOR, decimalSeparator)
    .replaceAll(ARABIC_GROUP_SEPARATOR, ' ');
  const otherSeparator = decimalSeparator === '.' ? ',' : '.';
  const match =
    NUMBER_PATTERNS[decimalSeparator].exec(asciiText) ??
    NUMBER_PATTERNS[otherSeparator].exec(asciiText);
  if (match === null) {
    return null;
  }

  const [, integerPart = '', fractionPart = ''] = match;
  const decimalCount = getDecimalCount(currency);
  const excessDigits = fractionPart.slice(decimalCount);
  // "1.500" EUR can mean 1.50 or 1500, so it is refused like "1.234".
  const isAmbiguous =
    excessDigits !== '' && fractionPart.length === DIGIT_GROUP_LENGTH;
  if (isAmbiguous || Number(excessDigits) !== 0) {
    return null;
  }
  const amountMinor = Number(
    integerPart.replace(/\D/g, '') +
      fractionPart.slice(0, decimalCount).padEnd(decimalCount, '0'),
  );
  return amountMinorSchema.safeParse(amountMinor).data ?? null;
}

/** Returns ungrouped text, such as "1234.50", that `parseAmountMinor` reads back. */
export function formatPlainAmount(
  { amountMinor, currency }: Money,
  decimalSeparator: DecimalSeparator,
): string {
  const decimalCount = getDecimalCount(currency);
  return (amountMinor / 10 ** decimalCount)
    .toFixed(decimalCount)
    .replace('.', decimalSeparator);
}
