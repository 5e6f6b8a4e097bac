import { parseAmountMinor } from '../money';
import {
  isOutstandingValueValid,
  parsePartialReturnValue,
  quantitySchema,
} from '../outstanding';
import { resolveCurrency, splitAmountCell } from './amountCells';
import { splitPartialReturns } from './csvFormat';
import type { ParsedRow } from './importModel';
import { readValue, RowError, type RowReader } from './rowReader';

/** A spreadsheet formats a count, such as "6.00" or "1,200", like an amount without minor units. */
const ZERO_DECIMAL_CURRENCY = 'JPY';

type RowAmount = Pick<ParsedRow, 'amountMinor' | 'currency'>;
type RowFigures = RowAmount & Pick<ParsedRow, 'quantity' | 'partialReturns'>;

function readAmount(reader: RowReader): RowAmount {
  const text = readValue(reader, 'amount');
  if (text === '') {
    return { amountMinor: null, currency: null };
  }
  const { deviceCurrency, decimalSeparator, headerCurrencyLabel } =
    reader.context;
  const { numberText, currencyLabel } = splitAmountCell(text);
  const currencyText = readValue(reader, 'currency');
  const hasOwnCurrency = currencyLabel !== '' || currencyText !== '';
  const labels = (
    hasOwnCurrency ? [currencyLabel, currencyText] : [headerCurrencyLabel]
  ).filter(label => label !== '');
  const currency = resolveCurrency(labels, deviceCurrency);
  if (currency === null) {
    throw new RowError(
      'invalidCurrency',
      currencyText === '' ? 'amount' : 'currency',
    );
  }
  const amountMinor = parseAmountMinor(numberText, currency, decimalSeparator);
  if (amountMinor === null) {
    throw new RowError('invalidAmount', 'amount');
  }
  if (labels.length === 0) {
    reader.assumptions.push('currency');
  }
  return { amountMinor, currency };
}

function readQuantity(reader: RowReader): number | null {
  const text = readValue(reader, 'quantity');
  if (text === '') {
    return null;
  }
  const { data: quantity } = quantitySchema.safeParse(
    parseAmountMinor(
      text,
      ZERO_DECIMAL_CURRENCY,
      reader.context.decimalSeparator,
    ),
  );
  if (quantity === undefined) {
    throw new RowError('invalidQuantity', 'quantity');
  }
  return quantity;
}

function readPartialReturns(
  reader: RowReader,
  currency: string | null,
): ParsedRow['partialReturns'] {
  const text = readValue(reader, 'partialReturns');
  const { parseDate, decimalSeparator } = reader.context;
  return splitPartialReturns(text).map(({ dateText, valueText }) => {
    const date = parseDate(dateText);
    const value = parsePartialReturnValue(
      valueText,
      currency,
      decimalSeparator,
    );
    if (date === null || value === null) {
      throw new RowError('invalidPartialReturns', 'partialReturns');
    }
    return { date, value };
  });
}

export function readFigures(
  reader: RowReader,
  returnedAt: ParsedRow['returnedAt'],
): RowFigures {
  const { amountMinor, currency } = readAmount(reader);
  const quantity = readQuantity(reader);
  if (amountMinor !== null && quantity !== null) {
    throw new RowError('amountWithQuantity');
  }
  // Beside a larger quantity, "1" can mean "yes" or one piece.
  if (
    quantity !== null &&
    quantity > 1 &&
    readValue(reader, 'returnedAt') === '1'
  ) {
    throw new RowError('invalidReturn', 'returnedAt');
  }
  const partialReturns = readPartialReturns(reader, currency);
  const figures = { amountMinor, currency, quantity, partialReturns };
  if (!isOutstandingValueValid({ ...figures, returnedAt })) {
    throw new RowError('excessPartialReturns');
  }
  return figures;
}
