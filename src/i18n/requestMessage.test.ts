import fc from 'fast-check';
import { buildItem } from '../../test/itemRecords';
import type { Language } from '../domain/language';
import { createFormatter } from './formatter';
import { buildRequestMessage } from './requestMessage';

const formatter = createFormatter('en', '2027-03-10');

test.each([
  [
    'friendly',
    null,
    'Hi Sam, hope all is well! Could I have my Drill back? I lent it on 1 Mar. Thanks!',
  ],
  [
    'friendly',
    '2027-03-08',
    'Hi Sam, hope all is well! Could I have my Drill back? I lent it on 1 Mar, due 8 Mar. Thanks!',
  ],
  [
    'neutral',
    null,
    'Hello Sam, please return my Drill, lent on 1 Mar. Thank you.',
  ],
] as const)(
  'builds the %s message for one item with dueDate %s',
  (tone, dueDate, expected) => {
    expect(
      buildRequestMessage(formatter, tone, 'Sam', [buildItem({ dueDate })]),
    ).toBe(expected);
  },
);

test('builds one greeting and a bullet for each of several items', () => {
  const items = [
    buildItem({ dueDate: '2027-03-08' }),
    buildItem({ title: 'Chairs', quantity: 6, loanDate: '2026-12-24' }),
  ];

  expect(
    buildRequestMessage(formatter, 'friendly', 'Sam', items).split('\n'),
  ).toEqual([
    'Hi Sam, hope all is well! Could I have these back?',
    '• Drill (lent 1 Mar, due 8 Mar)',
    '• Chairs (×6) (lent 24 Dec 2026)',
    'Thanks!',
  ]);
});

test.each([
  ['£40.00', { amountMinor: 6000, currency: 'GBP' }, 2000],
  ['(2 of 6)', { quantity: 6 }, 4],
])('asks for the outstanding figure %s', (expected, values, value) => {
  const item = buildItem({
    ...values,
    partialReturns: [{ id: 'entry', date: '2027-03-05', value }],
  });

  expect(buildRequestMessage(formatter, 'friendly', 'Sam', [item])).toContain(
    expected,
  );
});

describe.each(['friendly', 'neutral'] as const)('a %s message', tone => {
  const dates = { loanDate: '2027-01-04', dueDate: '2027-12-15' };
  const singleItem = buildItem(dates);
  const itemsByTemplate = {
    single: [singleItem],
    quantity: [buildItem({ ...dates, quantity: 6 })],
    amount: [buildItem({ ...dates, amountMinor: 6000, currency: 'EUR' })],
    combined: [singleItem, singleItem],
  };

  function buildMessages(language: Language) {
    return Object.values(itemsByTemplate).map(items =>
      buildRequestMessage(
        createFormatter(language, '2027-03-10'),
        tone,
        'Sam',
        items,
      ),
    );
  }

  test.each([
    ['en', /4 Jan\b.+15 Dec\b/],
    ['ar', /4 يناير.+15 ديسمبر/],
    ['fr', /4 janv\..+15 déc\./],
    ['de', /4\. Jan\..+15\. Dez\./],
    ['es', /4 ene\b.+15 dic\b/],
  ] as const)('in %s has its dates in that language', (language, expected) => {
    for (const message of buildMessages(language)) {
      expect(message).toMatch(expected);
    }
  });

  test.each(['fr', 'de'] as const)(
    'in %s has one full stop after an abbreviated month',
    language => {
      expect(buildMessages(language).join('\n')).not.toContain('..');
    },
  );
});

test('starts an Arabic bullet with a right-to-left mark and isolates its Latin title', () => {
  const arabicFormatter = createFormatter('ar', '2027-03-10');
  const items = [
    buildItem({ title: '2 chairs' }),
    buildItem({ title: 'Tent' }),
  ];

  expect(
    buildRequestMessage(arabicFormatter, 'neutral', 'Sam', items),
  ).toContain('\n\u200f• \u20682 chairs\u2069 (');
});

test('never interprets a name or title as template or replacement syntax', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(
      '{{name}}',
      '{{title}}',
      '{{- dates}}',
      '{{bullets}}',
      '$t(common:save)',
      '$&',
      "$'",
      '$',
      '{',
      '}',
      '<b>',
    ),
    minLength: 1,
  });

  fc.assert(
    fc.property(textArbitrary, textArbitrary, (name, title) => {
      const items = [buildItem({ title }), buildItem({ title, quantity: 2 })];

      expect(
        buildRequestMessage(formatter, 'neutral', name, items).split('\n'),
      ).toEqual([
        `Hello ${name}, please return the following:`,
        `• ${title} (lent 1 Mar)`,
        `• ${title} (×2) (lent 1 Mar)`,
        'Thank you.',
      ]);
    }),
    { seed: 1, numRuns: 200 },
  );
});
