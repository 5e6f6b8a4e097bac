import { useCallback } from 'react';
import { translateError } from '../i18n/failures';
import { useFormatter } from './useFormatter';
import { useToast } from './useToast';

/** Returns a function that shows the translation of `error` as a toast. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useFormatter();
  const showToast = useToast();

  return useCallback(
    error => showToast({ text: translateError(t, error), isError: true }),
    [showToast, t],
  );
}
