import { isBuiltInCategoryId } from '../category';
import { AppError } from '../errors';
import type { Preferences } from '../settings';
import type { BackupRecords } from './backup';
import {
  assertWithinLimit,
  PHOTO_SIZE_LIMIT,
  RECORD_COUNT_LIMIT,
} from './backupLimits';
import { getDecodedByteCount, isJpegBase64 } from './base64Photo';
import type { JsonEntry } from './jsonEntryReader';
import { createRecordCollection } from './recordCollection';
import {
  categoryRecordSchema,
  itemRecordSchema,
  personRecordSchema,
} from './recordSchemas';
import {
  assertVersionSupported,
  parsePreference,
  parseRootFields,
  REQUIRED_FIELD_NAMES,
} from './rootFields';

interface Photo {
  itemId: string;
  base64: string;
}

interface BackupValidator {
  /** Returns the photo in `entry`, which the validator does not retain, or else null. */
  addEntry(entry: JsonEntry): Photo | null;
  /** Runs the checks that need the whole file. */
  getRecords(): BackupRecords;
}

/** Validates the entries of a backup file. Its fields can be in any order. */
export function createBackupValidator(): BackupValidator {
  const rootFields: Record<string, unknown> = {};
  const preferences: Partial<Preferences> = {};
  const people = createRecordCollection(
    personRecordSchema,
    'name',
    'backupInvalidPerson',
  );
  const categories = createRecordCollection(
    categoryRecordSchema,
    'name',
    'backupInvalidCategory',
  );
  const items = createRecordCollection(
    itemRecordSchema,
    'title',
    'backupInvalidItem',
  );
  const collections = new Map(Object.entries({ people, categories, items }));
  const photoValidityByItemId = new Map<string, boolean>();
  let recordCount = 0;
  /** Deferred, because a later field can show that the file is newer or not a backup. */
  let firstMemberError: unknown;

  function addField(fieldName: string, value: unknown): void {
    if (REQUIRED_FIELD_NAMES.includes(fieldName)) {
      rootFields[fieldName] = value;
      assertVersionSupported(rootFields);
    }
  }

  function addMember(fieldName: string, key: string, value: unknown): void {
    const collection = collections.get(fieldName);
    if (collection !== undefined) {
      recordCount += 1;
      assertWithinLimit(recordCount, RECORD_COUNT_LIMIT);
    }
    if (firstMemberError !== undefined) {
      return;
    }
    try {
      collection?.addRecord(value);
      if (fieldName === 'preferences') {
        Object.assign(preferences, parsePreference(key, value));
      }
    } catch (error) {
      firstMemberError = error;
    }
  }

  function addPhoto(itemId: string, value: unknown): Photo | null {
    if (photoValidityByItemId.has(itemId)) {
      throw new AppError(
        'backupMalformed',
        `photos has key ${itemId} more than once`,
      );
    }
    const base64 = typeof value === 'string' ? value : '';
    assertWithinLimit(getDecodedByteCount(base64), PHOTO_SIZE_LIMIT);
    const isValid = isJpegBase64(base64);
    photoValidityByItemId.set(itemId, isValid);
    assertWithinLimit(photoValidityByItemId.size, RECORD_COUNT_LIMIT);
    return isValid && firstMemberError === undefined
      ? { itemId, base64 }
      : null;
  }

  function assertReferencesResolve(): void {
    for (const {
      id,
      title,
      personId,
      categoryId,
    } of items.recordsById.values()) {
      const hasCategory =
        isBuiltInCategoryId(categoryId) ||
        categories.recordsById.has(categoryId);
      if (!hasCategory || !people.recordsById.has(personId)) {
        throw new AppError(
          'backupBrokenReference',
          `personId ${personId} or categoryId ${categoryId} of item ${id} matches no record`,
          { title },
        );
      }
    }
  }

  function assertPhotosValid(): void {
    for (const [itemId, isValid] of photoValidityByItemId) {
      const title = items.recordsById.get(itemId)?.title;
      if (title === undefined) {
        throw new AppError(
          'backupOrphanPhoto',
          `photos key ${itemId} matches no item`,
        );
      }
      if (!isValid) {
        throw new AppError(
          'backupDamagedPhoto',
          `photos.${itemId} is not a base64 JPEG`,
          { title },
        );
      }
    }
  }

  return {
    addEntry(entry: JsonEntry): Photo | null {
      if (entry.type === 'field') {
        addField(entry.fieldName, entry.value);
        return null;
      }
      if (entry.fieldName === 'photos') {
        return addPhoto(entry.key, entry.value);
      }
      addMember(entry.fieldName, entry.key, entry.value);
      return null;
    },

    getRecords(): BackupRecords {
      const { exportedAt } = parseRootFields(rootFields);
      if (firstMemberError !== undefined) {
        throw firstMemberError;
      }
      assertReferencesResolve();
      assertPhotosValid();
      return {
        exportedAt,
        preferences,
        people: [...people.recordsById.values()],
        customCategories: [...categories.recordsById.values()].filter(
          category => !category.builtIn,
        ),
        items: [...items.recordsById.values()],
      };
    },
  };
}
