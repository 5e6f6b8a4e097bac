import { z } from 'zod';
import { calendarDateSchema, instantSchema } from '../calendarDate';
import {
  CATEGORY_ICON_NAMES,
  categoryNameSchema,
  DEFAULT_CATEGORY_ICON,
  isBuiltInCategoryId,
  MONEY_CATEGORY_ID,
  type Category,
} from '../category';
import { DIRECTIONS, isDueDateValid, noteSchema, titleSchema } from '../item';
import { amountMinorSchema, currencySchema } from '../money';
import { isOutstandingValueValid, quantitySchema } from '../outstanding';
import { personNameSchema, phoneSchema, type Person } from '../person';
import { sanitizeText } from '../text';
import type { BackupItem } from './backup';

const MAX_ID_LENGTH = 128;

// SQLite would store an unsanitized id altered, and two such ids could collide.
const idSchema = z
  .string()
  .min(1)
  .max(MAX_ID_LENGTH)
  .refine(id => id === sanitizeText(id));

export const personRecordSchema: z.ZodType<Person> = z
  .object({
    id: idSchema,
    name: personNameSchema,
    phone: phoneSchema.nullable(),
    createdAt: instantSchema,
  })
  .transform(person => ({
    ...person,
    phone: person.phone || null,
    contactId: null,
  }));

export const categoryRecordSchema: z.ZodType<Category> = z
  .object({
    id: idSchema,
    name: categoryNameSchema,
    // A later release can add icons without a new backup version.
    icon: z.enum(CATEGORY_ICON_NAMES).catch(DEFAULT_CATEGORY_ICON),
    sortOrder: z.int(),
  })
  .transform(category => ({
    ...category,
    builtIn: isBuiltInCategoryId(category.id),
  }));

function isAmountValid({ amountMinor, categoryId }: BackupItem): boolean {
  return amountMinor === null || categoryId === MONEY_CATEGORY_ID;
}

function isCurrencyValid({ amountMinor, currency }: BackupItem): boolean {
  return (amountMinor === null) === (currency === null);
}

function isQuantityValid({ quantity, categoryId }: BackupItem): boolean {
  return quantity === null || categoryId !== MONEY_CATEGORY_ID;
}

function hasUniqueEntryIds({ partialReturns }: BackupItem): boolean {
  const entryIds = new Set(partialReturns.map(entry => entry.id));
  return entryIds.size === partialReturns.length;
}

const partialReturnSchema = z.object({
  id: idSchema,
  date: calendarDateSchema,
  value: z.int().min(1),
});

export const itemRecordSchema: z.ZodType<BackupItem> = z
  .object({
    id: idSchema,
    direction: z.enum(DIRECTIONS),
    title: titleSchema,
    personId: idSchema,
    categoryId: idSchema,
    note: noteSchema.nullable(),
    hasPhoto: z.boolean().optional(),
    photoPath: z.unknown().optional(),
    loanDate: calendarDateSchema,
    dueDate: calendarDateSchema.nullable(),
    remind3: z.boolean(),
    remind7: z.boolean(),
    returnedAt: instantSchema.nullable(),
    amountMinor: amountMinorSchema.nullable().default(null),
    currency: currencySchema.nullable().default(null),
    quantity: quantitySchema.nullable().default(null),
    partialReturns: z.array(partialReturnSchema).default([]),
    lastAskedAt: instantSchema.nullable().default(null),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .transform(({ hasPhoto, photoPath, ...item }) => ({
    ...item,
    note: item.note || null,
    // A path belongs to another device. It shows only that a photo existed.
    hasPhoto: hasPhoto ?? Boolean(photoPath),
  }))
  .refine(isDueDateValid, { path: ['dueDate'] })
  .refine(isAmountValid, { path: ['amountMinor'] })
  .refine(isCurrencyValid, { path: ['currency'] })
  .refine(isQuantityValid, { path: ['quantity'] })
  .refine(isOutstandingValueValid, { path: ['partialReturns'] })
  .refine(hasUniqueEntryIds, { path: ['partialReturns'] });
