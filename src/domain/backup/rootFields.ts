import { z } from 'zod';
import { instantSchema } from '../calendarDate';
import { AppError } from '../errors';
import { preferencesSchema, type Preferences } from '../settings';
import { BACKUP_VERSION } from './backup';

/** The arrays and objects are empty, because their members are read one at a time. */
const rootSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: instantSchema,
  people: z.tuple([]),
  categories: z.tuple([]),
  items: z.tuple([]),
  photos: z.object({}),
});
const partialPreferencesSchema = preferencesSchema.partial();

export const REQUIRED_FIELD_NAMES = Object.keys(rootSchema.shape);

function parseFields<Fields>(
  schema: z.ZodType<Fields>,
  fields: object,
): Fields {
  const { data, error } = schema.safeParse(fields);
  if (error !== undefined) {
    throw new AppError('backupInvalidField', z.prettifyError(error), {
      field: error.issues[0]?.path.join('.'),
    });
  }
  return data;
}

export function assertVersionSupported({
  version,
  exportedAt,
}: Record<string, unknown>): void {
  // Other JSON files have a `version` too, but rarely an `exportedAt` with it.
  if (
    exportedAt !== undefined &&
    typeof version === 'number' &&
    version > BACKUP_VERSION
  ) {
    throw new AppError(
      'backupTooNew',
      `version is ${version}, expected <= ${BACKUP_VERSION}`,
    );
  }
}

export function parseRootFields(
  fields: Record<string, unknown>,
): z.infer<typeof rootSchema> {
  const missingName = REQUIRED_FIELD_NAMES.find(name => !(name in fields));
  if (missingName !== undefined) {
    throw new AppError(
      'notABackup',
      `the root object has no field ${missingName}`,
    );
  }
  return parseFields(rootSchema, fields);
}

/** Returns an empty object when `key` is not a preference. */
export function parsePreference(
  key: string,
  value: unknown,
): Partial<Preferences> {
  return parseFields(partialPreferencesSchema, { [key]: value });
}
