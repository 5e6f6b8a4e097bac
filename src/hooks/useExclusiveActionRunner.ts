import { useRef } from 'react';
import { useActionRunner } from './useActionRunner';

/**
 * Like `useActionRunner`, but ignores an action while another is running, so that a
 * double tap opens one system picker, share sheet or messenger.
 */
export function useExclusiveActionRunner(): ReturnType<typeof useActionRunner> {
  const runAction = useActionRunner();
  const isRunningRef = useRef(false);

  return async action => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    await runAction(action);
    isRunningRef.current = false;
  };
}
