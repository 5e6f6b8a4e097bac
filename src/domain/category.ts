import { z } from 'zod';
import { userTextSchema } from './text';

/** Lucide icon names. Databases and backups store them, so none may be removed. */
export const CATEGORY_ICON_NAMES = [
  'book-open',
  'wrench',
  'dices',
  'cooking-pot',
  'bike',
  'laptop',
  'shirt',
  'music',
  'clapperboard',
  'sprout',
  'banknote',
  'package',
  'tent',
  'baby',
  'camera',
  'car',
  'armchair',
  'key-round',
  'gamepad-2',
  'guitar',
  'headphones',
  'smartphone',
  'plug',
  'hammer',
  'drill',
  'paint-roller',
  'palette',
  'scissors',
  'luggage',
  'backpack',
  'umbrella',
  'dumbbell',
  'volleyball',
  'mountain-snow',
  'sailboat',
  'paw-print',
  'party-popper',
  'gift',
  'gem',
  'glasses',
  'graduation-cap',
  'file-text',
  'stethoscope',
  'puzzle',
  'coffee',
  'utensils',
  'house',
  'briefcase',
] as const;
export type CategoryIconName = (typeof CATEGORY_ICON_NAMES)[number];

export const DEFAULT_CATEGORY_ICON: CategoryIconName = 'package';

export const BUILT_IN_CATEGORY_IDS = [
  'books',
  'tools',
  'games',
  'kitchen',
  'sport',
  'electronics',
  'clothing',
  'music',
  'films',
  'garden',
  'money',
  'other',
] as const;
type BuiltInCategoryId = (typeof BUILT_IN_CATEGORY_IDS)[number];

export const MONEY_CATEGORY_ID: BuiltInCategoryId = 'money';
export const DEFAULT_CATEGORY_ID: BuiltInCategoryId = 'other';

export const MAX_CATEGORY_NAME_LENGTH = 30;

export const categoryNameSchema = userTextSchema
  .min(1, 'nameRequired')
  .max(MAX_CATEGORY_NAME_LENGTH, 'tooLong');

export interface Category {
  id: string;
  /** English for a built-in category, which is displayed by translating its id. */
  name: string;
  icon: CategoryIconName;
  builtIn: boolean;
  sortOrder: number;
}

export function isBuiltInCategoryId(id: string): id is BuiltInCategoryId {
  return BUILT_IN_CATEGORY_IDS.some(builtInId => builtInId === id);
}

export function getNextSortOrder(categories: Category[]): number {
  return categories.reduce(
    (next, { sortOrder }) => Math.max(next, sortOrder + 1),
    0,
  );
}

/** The values of the category form. An unknown `id` adds a category. */
export const categoryDraftSchema = z.object({
  id: z.string().refine(id => !isBuiltInCategoryId(id)),
  name: categoryNameSchema,
  icon: z.enum(CATEGORY_ICON_NAMES),
});

export type CategoryDraft = z.infer<typeof categoryDraftSchema>;
