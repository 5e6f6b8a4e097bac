import type { TFunction } from 'i18next';
import { toFailure } from '../domain/errors';

export function translateError(t: TFunction, error: unknown): string {
  const { code, details } = toFailure(error);
  return t([`errors:${code}`, `backup:errors.${code}`, `csv:errors.${code}`], {
    ...details,
    defaultValue: t('errors:unexpected'),
  });
}

/** `fieldError.message` is the translation key that a domain schema reported. */
export function translateFieldError(
  t: TFunction,
  fieldError: { message?: string } | undefined,
): string | undefined {
  return (
    fieldError &&
    t(`errors:${fieldError.message}`, { defaultValue: t('errors:unexpected') })
  );
}
