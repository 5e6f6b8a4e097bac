import { buildItemDraft } from '../../test/builders';
import { buildItem } from '../../test/itemRecords';
import {
  createEditDraft,
  createEmptyDraft,
  createFollowingDraft,
  createRepeatDraft,
  type DraftDefaults,
} from './draftFactories';

const DEFAULTS: DraftDefaults = {
  newId: 'new',
  today: '2027-03-10',
  currency: 'EUR',
  decimalSeparator: ',',
};

test('an empty draft starts today, in the category Other and the device currency', () => {
  expect(createEmptyDraft(DEFAULTS, 'borrowed')).toMatchObject({
    direction: 'borrowed',
    loanDate: '2027-03-10',
    categoryId: 'other',
    currency: 'EUR',
  });
});

test('an edit draft has the stored currency and the device decimal separator', () => {
  const item = buildItem({ amountMinor: 1250, currency: 'USD' });

  expect(createEditDraft(DEFAULTS, item)).toMatchObject({
    amountText: '12,50',
    currency: 'USD',
  });
});

test('a repeat draft is a new loan from today with the same duration', () => {
  const item = buildItem({
    loanDate: '2027-01-01',
    dueDate: '2027-01-15',
    photoPath: 'photos/drill.jpg',
  });

  expect(createRepeatDraft(DEFAULTS, item)).toMatchObject({
    id: 'new',
    title: 'Drill',
    person: { personId: 'Sam' },
    photo: { type: 'stored', path: 'photos/drill.jpg' },
    loanDate: '2027-03-10',
    dueDate: '2027-03-24',
  });
});

test('a following draft keeps only the person, direction and dates', () => {
  const keptValues = {
    direction: 'borrowed',
    loanDate: '2027-03-02',
    dueDate: '2027-03-20',
    remind3: true,
  } as const;
  const savedDraft = buildItemDraft({
    ...keptValues,
    note: 'With case',
    quantityText: '2',
  });

  expect(createFollowingDraft(DEFAULTS, savedDraft)).toMatchObject({
    ...keptValues,
    id: 'new',
    person: { name: 'Sam' },
    title: '',
    note: '',
    quantityText: '',
  });
});
