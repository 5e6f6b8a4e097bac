import { AppError } from '../errors';
import type { BackupErrorCode } from './backupErrorCode';

const MEBIBYTE = 1024 * 1024;

interface BackupLimit {
  name: string;
  maximum: number;
  errorCode: BackupErrorCode;
}

export const FILE_SIZE_LIMIT: BackupLimit = {
  name: 'file size',
  maximum: 2048 * MEBIBYTE,
  errorCode: 'backupTooLarge',
};

/** Counts people, categories and items together. */
export const RECORD_COUNT_LIMIT: BackupLimit = {
  name: 'record count',
  maximum: 200_000,
  errorCode: 'backupTooManyRecords',
};

export const PHOTO_SIZE_LIMIT: BackupLimit = {
  name: 'photo size',
  maximum: 8 * MEBIBYTE,
  errorCode: 'backupValueTooLarge',
};

/** Bounds the JSON text of one record or photo. The largest photo fits in base64. */
export const ENTRY_LENGTH_LIMIT: BackupLimit = {
  name: 'entry length',
  maximum: 12 * MEBIBYTE,
  errorCode: 'backupValueTooLarge',
};

export const MAX_NESTING_DEPTH = 16;

export function assertWithinLimit(
  value: number,
  { name, maximum, errorCode }: BackupLimit,
): void {
  if (value > maximum) {
    throw new AppError(
      errorCode,
      `${name} is ${value}, expected <= ${maximum}`,
    );
  }
}
