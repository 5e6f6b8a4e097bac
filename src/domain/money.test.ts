import fc from 'fast-check';
import { CURRENCIES } from './currencies';
import { formatPlainAmount, MAX_AMOUNT_MINOR, parseAmountMinor } from './money';

test.each([
  ['4.60', 'GBP', '.', 460],
  [' .5 ', 'GBP', '.', 50],
  ['12,50', 'EUR', ',', 1250],
  ['12.50', 'EUR', ',', 1250],
  ['12,50', 'EUR', '.', 1250],
  ['1,234', 'USD', '.', 123_400],
  ['1,234', 'KWD', ',', 1234],
  ['1.234,56', 'EUR', ',', 123_456],
  ['1\u202f234,56', 'EUR', ',', 123_456],
  ['1’234.50', 'CHF', '.', 123_450],
  ['1,23,456', 'INR', '.', 12_345_600],
  ['١٬٢٣٤٫٥', 'EGP', '.', 123_450],
  ['500', 'JPY', '.', 500],
  ['500.00', 'JPY', '.', 500],
] as const)(
  'parses "%s" %s with separator "%s" as %i',
  (text, currency, decimalSeparator, expected) => {
    expect(parseAmountMinor(text, currency, decimalSeparator)).toBe(expected);
  },
);

test.each([
  [',', 'EUR'],
  ['', 'EUR'],
  ['0.00', 'EUR'],
  ['-5', 'EUR'],
  ['1e3', 'EUR'],
  ['1.2.3', 'EUR'],
  ['12 50', 'EUR'],
  ['4.605', 'EUR'],
  ['10000000000', 'EUR'],
  ['500.5', 'JPY'],
  ['1.500', 'EUR'],
  ['10.000', 'JPY'],
])('rejects "%s" %s', (text, currency) => {
  expect(parseAmountMinor(text, currency, '.')).toBeNull();
});

test('parses every formatted amount back to its minor units', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
      fc.constantFrom(...CURRENCIES),
      fc.constantFrom('.', ','),
      (amountMinor, currency, decimalSeparator) => {
        const text = formatPlainAmount(
          { amountMinor, currency },
          decimalSeparator,
        );

        expect(parseAmountMinor(text, currency, decimalSeparator)).toBe(
          amountMinor,
        );
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
