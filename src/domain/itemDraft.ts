import { z } from 'zod';
import { calendarDateSchema } from './calendarDate';
import { MONEY_CATEGORY_ID } from './category';
import { DIRECTIONS, isDueDateValid, noteSchema, titleSchema } from './item';
import { currencySchema, parseAmountMinor } from './money';
import { parseQuantity } from './outstanding';
import { personReferenceSchema } from './person';

const photoDraftSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('picked'), uri: z.string() }),
  z.object({ type: z.literal('stored'), path: z.string() }),
]);

const draftFieldsSchema = z.object({
  id: z.string(),
  direction: z.enum(DIRECTIONS),
  title: titleSchema,
  person: personReferenceSchema,
  categoryId: z.string(),
  note: noteSchema,
  photo: photoDraftSchema.nullable(),
  loanDate: calendarDateSchema,
  dueDate: calendarDateSchema.nullable(),
  remind3: z.boolean(),
  remind7: z.boolean(),
  /** Read only in the Money category, with `currency` and `decimalSeparator`. */
  amountText: z.string().trim(),
  currency: currencySchema,
  decimalSeparator: z.enum(['.', ',']),
  /** Read only outside the Money category. */
  quantityText: z.string().trim(),
});

export type PhotoDraft = z.infer<typeof photoDraftSchema>;

/** The values of the item editor. */
export type ItemDraft = z.infer<typeof draftFieldsSchema>;

function hasAmount(draft: ItemDraft): boolean {
  return draft.categoryId === MONEY_CATEGORY_ID && draft.amountText !== '';
}

function hasQuantity(draft: ItemDraft): boolean {
  return draft.categoryId !== MONEY_CATEGORY_ID && draft.quantityText !== '';
}

export function getDraftAmountMinor(draft: ItemDraft): number | null {
  return hasAmount(draft)
    ? parseAmountMinor(draft.amountText, draft.currency, draft.decimalSeparator)
    : null;
}

export function getDraftQuantity(draft: ItemDraft): number | null {
  return hasQuantity(draft) ? parseQuantity(draft.quantityText) : null;
}

/** The editor and `saveItem` both validate with this schema. */
export const itemDraftSchema = draftFieldsSchema
  .refine(isDueDateValid, { path: ['dueDate'], error: 'dueBeforeLoan' })
  .refine(draft => !hasAmount(draft) || getDraftAmountMinor(draft) !== null, {
    path: ['amountText'],
    error: 'amountInvalid',
  })
  .refine(draft => !hasQuantity(draft) || getDraftQuantity(draft) !== null, {
    path: ['quantityText'],
    error: 'quantityInvalid',
  });
