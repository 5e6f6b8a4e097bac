import { buildItemDraft, type DraftValues } from '../../test/builders';
import { itemDraftSchema } from './itemDraft';

function listFieldErrors(values: DraftValues) {
  const { error } = itemDraftSchema.safeParse(buildItemDraft(values));
  return (error?.issues ?? []).map(
    ({ path, message }) => `${path.join('.')}: ${message}`,
  );
}

test.each<[string, DraftValues, string]>([
  ['a blank title', { title: ' \0 ' }, 'title: titleRequired'],
  ['a title of 81 characters', { title: 'x'.repeat(81) }, 'title: tooLong'],
  ['a blank name', { personName: ' ' }, 'person.name: nameRequired'],
  [
    'a name of 61 characters',
    { personName: 'x'.repeat(61) },
    'person.name: tooLong',
  ],
  ['a note of 501 characters', { note: 'x'.repeat(501) }, 'note: tooLong'],
  [
    'a due date before the loan date',
    { dueDate: '2027-02-28' },
    'dueDate: dueBeforeLoan',
  ],
  [
    'the amount ","',
    { categoryId: 'money', amountText: ',' },
    'amountText: amountInvalid',
  ],
  ['the quantity 0', { quantityText: '0' }, 'quantityText: quantityInvalid'],
  [
    'the quantity 1.5',
    { quantityText: '1.5' },
    'quantityText: quantityInvalid',
  ],
  [
    'the quantity 100000',
    { quantityText: '100000' },
    'quantityText: quantityInvalid',
  ],
])('reports %s on its field', (_description, values, expected) => {
  expect(listFieldErrors(values)).toEqual([expected]);
});

test('accepts every field at its limit', () => {
  expect(
    listFieldErrors({
      title: 'x'.repeat(80),
      personName: 'x'.repeat(60),
      note: 'x'.repeat(500),
      loanDate: '2027-03-01',
      dueDate: '2027-03-01',
      quantityText: '99999',
    }),
  ).toEqual([]);
});

test('reports a cross-field error together with a field error', () => {
  expect(listFieldErrors({ title: '', dueDate: '2027-02-28' })).toEqual([
    'title: titleRequired',
    'dueDate: dueBeforeLoan',
  ]);
});
