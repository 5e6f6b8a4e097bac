import {
  addCalendarDays,
  toNoonInstant,
  type CalendarDate,
} from '../../src/domain/calendarDate';
import type { Category } from '../../src/domain/category';
import type { Item } from '../../src/domain/item';
import type { Person } from '../../src/domain/person';

/** Distinguishes sample records from those that the user entered. */
export const SAMPLE_ID_PREFIX = '5eed5eed-';

const RECORD_TYPES = ['person', 'item', 'category', 'partialReturn'] as const;
const PERSON_CREATED_AT = '2024-01-01T12:00:00.000Z';

export interface DataSet {
  people: Person[];
  items: Item[];
  categories?: Category[];
}

/** An item whose dates are day offsets from today; a past date is negative. */
export interface ItemTemplate extends Partial<Item> {
  title: string;
  personId: string;
  categoryId: string;
  loanOffset: number;
  dueOffset?: number;
  returnOffset?: number;
}

/** Returns a valid version 4 UUID that depends only on the arguments. */
export function buildSampleId(
  recordType: (typeof RECORD_TYPES)[number],
  index: number,
): string {
  const node = index.toString(16).padStart(12, '0');
  return `${SAMPLE_ID_PREFIX}000${RECORD_TYPES.indexOf(recordType)}-4000-8000-${node}`;
}

export function buildSamplePerson(
  index: number,
  name: string,
  phone: string | null,
): Person {
  return {
    id: buildSampleId('person', index),
    name,
    phone,
    contactId: null,
    createdAt: PERSON_CREATED_AT,
  };
}

export function buildSampleItems(
  templates: ItemTemplate[],
  today: CalendarDate,
): Item[] {
  return templates.map(
    ({ loanOffset, dueOffset, returnOffset, ...fields }, index) => {
      const loanDate = addCalendarDays(today, loanOffset);
      const createdAt = toNoonInstant(loanDate);
      const returnedAt =
        returnOffset === undefined
          ? null
          : toNoonInstant(addCalendarDays(today, returnOffset));
      return {
        id: buildSampleId('item', index),
        direction: 'lent',
        note: null,
        photoPath: null,
        loanDate,
        dueDate:
          dueOffset === undefined ? null : addCalendarDays(today, dueOffset),
        remind3: false,
        remind7: false,
        returnedAt,
        amountMinor: null,
        currency: null,
        quantity: null,
        partialReturns: [],
        lastAskedAt: null,
        createdAt,
        updatedAt: returnedAt ?? createdAt,
        ...fields,
      };
    },
  );
}
