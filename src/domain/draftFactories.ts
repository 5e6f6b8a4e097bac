import {
  addCalendarDays,
  countCalendarDays,
  type CalendarDate,
} from './calendarDate';
import { DEFAULT_CATEGORY_ID } from './category';
import type { Direction, Item, LabeledItem } from './item';
import type { ItemDraft, PhotoDraft } from './itemDraft';
import { formatPlainAmount, type DecimalSeparator } from './money';

/** The values that a draft takes from the phone and the moment at which it opens. */
export interface DraftDefaults {
  newId: string;
  today: CalendarDate;
  currency: string;
  decimalSeparator: DecimalSeparator;
}

export function toPhotoDraft({ photoPath }: Item): PhotoDraft | null {
  return photoPath === null ? null : { type: 'stored', path: photoPath };
}

export function createEmptyDraft(
  { newId, today, currency, decimalSeparator }: DraftDefaults,
  direction: Direction,
): ItemDraft {
  return {
    id: newId,
    direction,
    title: '',
    person: { name: '', personId: null, contact: null },
    categoryId: DEFAULT_CATEGORY_ID,
    note: '',
    photo: null,
    loanDate: today,
    dueDate: null,
    remind3: false,
    remind7: false,
    amountText: '',
    currency,
    decimalSeparator,
    quantityText: '',
  };
}

export function createEditDraft(
  defaults: DraftDefaults,
  item: LabeledItem,
): ItemDraft {
  const { decimalSeparator } = defaults;
  const { amountMinor } = item;
  const currency = item.currency ?? defaults.currency;
  return {
    id: item.id,
    direction: item.direction,
    title: item.title,
    person: { name: item.personName, personId: item.personId, contact: null },
    categoryId: item.categoryId,
    note: item.note ?? '',
    photo: toPhotoDraft(item),
    loanDate: item.loanDate,
    dueDate: item.dueDate,
    remind3: item.remind3,
    remind7: item.remind7,
    amountText:
      amountMinor === null
        ? ''
        : formatPlainAmount({ amountMinor, currency }, decimalSeparator),
    currency,
    decimalSeparator,
    quantityText: item.quantity === null ? '' : String(item.quantity),
  };
}

/** A new loan of `item` that starts today and lasts as long as the earlier one was to. */
export function createRepeatDraft(
  defaults: DraftDefaults,
  item: LabeledItem,
): ItemDraft {
  const { newId, today } = defaults;
  return {
    ...createEditDraft(defaults, item),
    id: newId,
    loanDate: today,
    dueDate:
      item.dueDate === null
        ? null
        : addCalendarDays(
            today,
            countCalendarDays(item.loanDate, item.dueDate),
          ),
  };
}

/** An empty draft with the person and dates of `savedDraft`. */
export function createFollowingDraft(
  defaults: DraftDefaults,
  savedDraft: ItemDraft,
): ItemDraft {
  const { direction, person, loanDate, dueDate, remind3, remind7 } = savedDraft;
  return {
    ...createEmptyDraft(defaults, direction),
    person,
    loanDate,
    dueDate,
    remind3,
    remind7,
  };
}
