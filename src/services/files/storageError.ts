import { AppError } from '../../domain/errors';
import type { Dependencies } from '../../types/dependencies';

const LOW_STORAGE_BYTE_COUNT = 32 * 1024 * 1024;

/**
 * Returns a 'diskFull' error in place of `error` when storage is nearly used up.
 * The native modules have no error code for that cause. Call this before any
 * clean-up, which frees storage.
 */
export async function classifyWriteError(
  { documentFiles }: Dependencies,
  error: unknown,
): Promise<unknown> {
  if (error instanceof AppError) {
    return error;
  }
  const availableByteCount = await documentFiles.getAvailableByteCount();
  return availableByteCount < LOW_STORAGE_BYTE_COUNT
    ? new AppError(
        'diskFull',
        `write failed with ${availableByteCount} bytes available: ${String(error)}`,
      )
    : error;
}
