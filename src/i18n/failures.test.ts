import { AppError } from '../domain/errors';
import { translateError } from './failures';
import { getTranslator } from '.';

const t = getTranslator('en');

test('translates the code and details of an AppError', () => {
  const error = new AppError('categoryInUse', 'internal text', { count: 2 });

  expect(translateError(t, error)).toMatch(/^2 items use this category/);
});

test('hides the code and message of a native error', () => {
  const error = Object.assign(new Error('disk I/O error'), {
    code: 'ERR_INTERNAL_SQLITE_ERROR',
  });

  expect(translateError(t, error)).toBe(
    'Something went wrong. Your data is safe. Please try again.',
  );
});
