import { useCallback } from 'react';
import { toFailure } from '../domain/errors';
import { translateError } from '../i18n/failures';
import { useFormatter } from './useFormatter';
import { useProGate } from './useProGate';
import { useToast } from './useToast';

type Action = () => Promise<unknown>;

/**
 * Returns a function that runs a user action and never rejects. An action that needs
 * Pro opens the paywall and runs again after a purchase; other errors become a toast.
 */
export function useActionRunner(): (action: Action) => Promise<void> {
  const { t } = useFormatter();
  const showToast = useToast();
  const requestPro = useProGate();

  return useCallback(
    async function runAction(action: Action): Promise<void> {
      try {
        await action();
      } catch (error) {
        const { feature } = toFailure(error).details;
        if (feature === undefined) {
          showToast({ text: translateError(t, error), isError: true });
        } else if (await requestPro(feature)) {
          await runAction(action);
        }
      }
    },
    [requestPro, showToast, t],
  );
}
