import { z } from 'zod';
import type { Instant } from './calendarDate';
import type { Direction } from './item';
import type { Money } from './money';
import { userTextSchema } from './text';

export const MAX_PERSON_NAME_LENGTH = 60;
export const MAX_PHONE_LENGTH = 60;

export const personNameSchema = userTextSchema
  .min(1, 'nameRequired')
  .max(MAX_PERSON_NAME_LENGTH, 'tooLong');
export const phoneSchema = userTextSchema.max(MAX_PHONE_LENGTH, 'tooLong');

export interface Person {
  id: string;
  name: string;
  /** E.164 when the number is valid, otherwise as typed. */
  phone: string | null;
  /** Valid on this device only. */
  contactId: string | null;
  createdAt: Instant;
}

/** A person with the counts of their active items. */
export interface PersonSummary extends Person {
  lentCount: number;
  borrowedCount: number;
  overdueCount: number;
}

export interface PersonItemCounts {
  lentCount: number;
  borrowedCount: number;
  returnedCount: number;
}

export interface PersonOverview extends Person, PersonItemCounts {
  /** Outstanding amounts, one for each currency. */
  totals: Record<Direction, Money[]>;
}

/** Identifies a person by `contact`, else by `personId`, else by `name`. */
export const personReferenceSchema = z.object({
  name: personNameSchema,
  personId: z.string().nullable(),
  contact: z
    .object({ contactId: z.string(), phone: z.string().nullable() })
    .nullable(),
});

export type PersonReference = z.infer<typeof personReferenceSchema>;

export function toPersonReference({ id, name }: Person): PersonReference {
  return { name, personId: id, contact: null };
}

/** The values of the person form. An unknown `id` adds a person. */
export const personDraftSchema = z.object({
  id: z.string(),
  name: personNameSchema,
  phone: phoneSchema,
});

export type PersonDraft = z.infer<typeof personDraftSchema>;
