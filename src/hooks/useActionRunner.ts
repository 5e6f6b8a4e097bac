import { useCallback } from 'react';
import { toFailure } from '../domain/errors';
import { useErrorToast } from './useErrorToast';
import { useProGate } from './useProGate';

type Action = () => Promise<unknown>;

/**
 * Returns a function that runs a user action and never rejects. An action that needs
 * Pro opens the paywall and runs again after a purchase; other errors become a toast.
 */
export function useActionRunner(): (action: Action) => Promise<void> {
  const showError = useErrorToast();
  const requestPro = useProGate();

  return useCallback(
    async function runAction(action: Action): Promise<void> {
      try {
        await action();
      } catch (error) {
        const { feature } = toFailure(error).details;
        if (feature === undefined) {
          showError(error);
        } else if (await requestPro(feature)) {
          await runAction(action);
        }
      }
    },
    [requestPro, showError],
  );
}
