import {
  checkCsvText,
  GERMAN_LOCALE,
  previewCsvText,
} from '../../../test/csvFiles';
import {
  createTestDependencies,
  type TestOptions,
} from '../../../test/testDependencies';
import { setTimeZone } from '../../../test/timeZone';

async function parseText(text: string, options?: TestOptions) {
  const { file } = await previewCsvText(
    await createTestDependencies(options),
    text,
  );
  return file;
}

/** Parses one row that has `cells` under their headers, besides a title and a person. */
async function parseCells(
  cells: Record<string, string>,
  options?: TestOptions,
) {
  const record = { item: 'Saw', who: 'Sam', ...cells };
  const text = `${Object.keys(record).join(';')}\n${Object.values(record).join(';')}`;
  const { validRows, invalidRows } = await parseText(text, options);
  return validRows[0] ?? invalidRows[0];
}

describe('dates', () => {
  test.each([
    '2027-03-04',
    '2027/3/4',
    '2027-03-04 00:00:00',
    '4 Mar 2027',
    '04-Mar-27',
    'Thursday, March 4th, 2027',
    '4. März 2027',
    '4 mars 2027',
    '4 de marzo de 2027',
    '٤ مارس ٢٠٢٧',
  ])('reads %s as 4 March 2027', async date => {
    expect(await parseCells({ date })).toMatchObject({
      loanDate: '2027-03-04',
    });
  });

  test.each([
    ['4.3.2027', '25.3.2027'],
    ['3/4/27', '3/25/27'],
  ])('takes the order of %s from %s', async (loanDate, dueDate) => {
    expect(await parseCells({ loanDate, dueDate })).toMatchObject({
      loanDate: '2027-03-04',
      dueDate: '2027-03-25',
    });
  });

  test.each([
    ['every date fits both orders', 'Map,Al,5.3.2027'],
    ['other dates disagree', 'Map,Al,13.1.2027\nPen,Al,1.13.2027'],
  ])('asks for the order when %s', async (_, otherRows) => {
    const text = `item,who,due\nSaw,Sam,4.3.2027\n${otherRows}`;

    expect(await checkCsvText(await createTestDependencies(), text)).toEqual({
      ambiguousDate: {
        lineNumber: 2,
        text: '4.3.2027',
        dayFirst: '2027-03-04',
        monthFirst: '2027-04-03',
      },
    });
  });

  test('asks for the order when only a partial return depends on it', async () => {
    const text = 'item,who,qty,repayments\nChairs,Sam,6,2/3/2027: 4';

    expect(
      await checkCsvText(await createTestDependencies(), text),
    ).toMatchObject({ ambiguousDate: { lineNumber: 2, text: '2/3/2027' } });
  });

  test.each([
    ['n/a', '2027-03-10'],
    ['2027-02-01', '2027-02-01'],
  ])(
    'with due date %s, fills in the loan date %s and reports it',
    async (due, loanDate) => {
      expect(await parseCells({ due })).toMatchObject({
        loanDate,
        assumptions: expect.arrayContaining(['loanDate']),
      });
    },
  );

  test.each([
    ['No', null],
    ['2027-03-04 09:30:00+0100', '2027-03-04T08:30:00.000Z'],
    ['FALSE', null],
    ['Yes', '2027-03-10T08:00:00.000Z'],
    ['4 Mar 2027', '2027-03-04T12:00:00.000Z'],
    ['2027-03-04T09:30:00+01:00', '2027-03-04T08:30:00.000Z'],
  ])('reads the returned cell %s as %s', async (returned, returnedAt) => {
    expect(await parseCells({ returned })).toMatchObject({ returnedAt });
  });

  test('accepts a same-day return that was recorded in another time zone', async () => {
    setTimeZone('America/Los_Angeles');
    const cells = {
      loanDate: '2027-03-01',
      returnedAt: '2027-02-28T20:00:00.000Z',
    };

    expect(await parseCells(cells)).toMatchObject(cells);
  });
});

describe('amounts', () => {
  test.each([
    ['4.60', 460, 'GBP'],
    ['12,50 €', 1250, 'EUR'],
    ['£1,250', 125_000, 'GBP'],
    ['500 jpy', 500, 'JPY'],
  ])('reads %s as %d %s', async (amount, amountMinor, currency) => {
    expect(await parseCells({ amount })).toMatchObject({
      amountMinor,
      currency,
    });
  });

  test('reads 1.250 as a grouped number on a German device', async () => {
    expect(
      await parseCells({ amount: '1.250' }, { locale: GERMAN_LOCALE }),
    ).toMatchObject({ amountMinor: 125_000, currency: 'EUR' });
  });

  test('prefers the decimal separator of the file to that of the device', async () => {
    const { validRows } = await parseText(
      'item;who;amount\nRent;Sam;1.000\nTea;Sam;2,50',
    );

    expect(validRows.map(row => row.amountMinor)).toEqual([100_000, 250]);
  });

  test('reads $ as the dollar of the device', async () => {
    expect(
      await parseCells({ amount: '$5' }, { locale: { currencyCode: 'CAD' } }),
    ).toMatchObject({ currency: 'CAD' });
  });
});

test.each([
  ['6.00', 6],
  ['1,200', 1200],
])('reads the quantity %s as %d', async (qty, quantity) => {
  expect(await parseCells({ qty })).toMatchObject({ quantity });
});

test.each([
  ['missingTitle', { item: '' }],
  ['missingPerson', { who: '' }],
  ['tooLong', { item: 'a'.repeat(81) }],
  ['extraCells', { note: 'one; two' }],
  ['invalidDirection', { direction: 'sold' }],
  ['invalidDate', { due: '2027-02-30' }],
  ['invalidDate', { due: '4 Mar' }],
  ['invalidDate', { due: '27-03-04' }],
  ['invalidDate', { due: '0027-03-04' }],
  ['invalidReturn', { returned: 'maybe' }],
  ['invalidReturn', { returned: '0001-01-01T00:00:00Z' }],
  ['futureDate', { date: '2027-03-11' }],
  ['futureDate', { returned: '2027-03-11' }],
  ['futureDate', { quantity: '6', partialReturns: '2027-03-11: 2' }],
  ['beforeLoanDate', { date: '2027-03-04', due: '2027-03-03' }],
  ['beforeLoanDate', { date: '2027-03-04', returned: '2027-03-03' }],
  [
    'beforeLoanDate',
    { date: '2027-03-04', quantity: '6', partialReturns: '2027-03-03: 2' },
  ],
  ['invalidAmount', { amount: '-20' }],
  ['invalidAmount', { amount: '4.605' }],
  ['invalidCurrency', { amount: '$5' }],
  ['invalidCurrency', { amount: '€5', currency: 'USD' }],
  ['invalidQuantity', { quantity: '1.5' }],
  ['amountWithQuantity', { amount: '5', quantity: '2' }],
  ['invalidPartialReturns', { quantity: '6', partialReturns: '4' }],
  ['excessPartialReturns', { quantity: '6', partialReturns: '2027-03-04: 7' }],
])('rejects with %s: %j', async (reason, cells) => {
  expect(await parseCells(cells)).toMatchObject({ lineNumber: 2, reason });
});

describe('headers with a qualifier', () => {
  test.each([
    ['Amount (EUR)', '60', 'EUR'],
    ['Amount（EUR）', '60', 'EUR'],
    ['Amount €', '60', 'EUR'],
    ['Amount (EUR)', '60 CHF', 'CHF'],
    ['Amount (net)', '60', 'GBP'],
  ])('reads "%s" with the value "%s" in %s', async (header, text, currency) => {
    expect(await parseCells({ [header]: text })).toMatchObject({
      amountMinor: 6000,
      currency,
    });
  });

  test.each(['Due date (optional)', 'Date (due)'])(
    'reads "%s" as the due date',
    async header => {
      expect(await parseCells({ [header]: '2027-03-20' })).toMatchObject({
        dueDate: '2027-03-20',
      });
    },
  );
});

test('reads the phone "n/a" as no phone', async () => {
  expect(await parseCells({ phone: 'n/a' })).toMatchObject({ phone: null });
});

test('rejects the return "1" beside a larger quantity', async () => {
  expect(await parseCells({ qty: '6', returned: '1' })).toMatchObject({
    reason: 'invalidReturn',
  });
});

test('reads "Paid back" as the return column', async () => {
  expect(await parseCells({ 'Paid back': 'yes' })).toMatchObject({
    returnedAt: '2027-03-10T08:00:00.000Z',
  });
});
