import type { BackupErrorCode } from './backup/backupErrorCode';
import type { CsvErrorCode } from './csv/csvErrorCode';
import type { ProFeature } from './pro';

/** `translateError` has a sentence for each code. */
export type ErrorCode =
  | 'unexpected'
  | 'cancelled'
  | 'diskFull'
  | 'databaseTooNew'
  | 'databaseUnavailable'
  | 'proRequired'
  | 'itemNotFound'
  | 'personNotFound'
  | 'personHasActiveItems'
  | 'loanDateInFuture'
  | 'loanDateAfterReturn'
  | 'dueBeforeLoan'
  | 'returnDateOutOfRange'
  | 'exceedsOutstanding'
  | 'conflictsWithPartialReturns'
  | 'photoNotSaved'
  | 'categoryInUse'
  | 'duplicateCategoryName'
  | 'storeUnreachable'
  | BackupErrorCode
  | CsvErrorCode;

/** The values of the placeholders in the translated message. */
interface ErrorDetails {
  [placeholder: string]: string | number | undefined;
  /** The feature that a 'proRequired' error refuses. */
  feature?: ProFeature;
}

/** The plain form of an error, which the store can hold. */
export interface Failure {
  code: ErrorCode;
  message: string;
  details: ErrorDetails;
}

/** `message` is for programmers. The user reads the translation of `code`. */
export class AppError extends Error implements Failure {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

function isFailure(error: unknown): error is Failure {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    'details' in error
  );
}

export function toFailure(error: unknown): Failure {
  return isFailure(error)
    ? { code: error.code, message: error.message, details: error.details }
    : { code: 'unexpected', message: String(error), details: {} };
}
