import { z } from 'zod';
import { AppError } from '../errors';
import { MAX_TITLE_LENGTH } from '../item';
import { sanitizeText } from '../text';
import type { BackupErrorCode } from './backupErrorCode';

interface RecordCollection<Model> {
  /** In file order. */
  recordsById: Map<string, Model>;
  /** Throws when `value` is invalid or repeats an id. */
  addRecord(value: unknown): void;
}

/** Returns the 1-based `position`, followed by the record's name when it has one. */
function describeRecord(
  value: unknown,
  nameField: string,
  position: number,
): string {
  const record = z.object({ [nameField]: z.string() }).safeParse(value).data;
  const name = sanitizeText(
    record?.[nameField]?.slice(0, MAX_TITLE_LENGTH) ?? '',
  );
  return name === '' ? String(position) : `${position} (${name})`;
}

export function createRecordCollection<Model extends { id: string }>(
  schema: z.ZodType<Model>,
  nameField: keyof Model & string,
  invalidRecordCode: BackupErrorCode,
): RecordCollection<Model> {
  const recordsById = new Map<string, Model>();

  function addRecord(value: unknown): void {
    const { data: record, error } = schema.safeParse(value);
    if (error !== undefined) {
      const description = describeRecord(
        value,
        nameField,
        recordsById.size + 1,
      );
      throw new AppError(
        invalidRecordCode,
        `record ${description} is invalid: ${z.prettifyError(error)}`,
        { record: description, field: error.issues[0]?.path.join('.') || 'id' },
      );
    }
    if (recordsById.has(record.id)) {
      throw new AppError(
        'backupDuplicateId',
        `id ${record.id} occurs more than once`,
        {
          name: String(record[nameField]),
        },
      );
    }
    recordsById.set(record.id, record);
  }

  return { recordsById, addRecord };
}
