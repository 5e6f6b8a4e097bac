import type { ReturnRequest } from '../domain/request';
import { useOpenRequestMutation } from '../store/api/sharingApi';
import { useDependencies } from './useDependencies';
import { useExclusiveActionRunner } from './useExclusiveActionRunner';
import { useFormatter } from './useFormatter';
import { useToast } from './useToast';

interface RequestActions {
  openInMessenger(request: ReturnRequest): Promise<void>;
  copyText(text: string): Promise<void>;
}

export function useRequestActions(onDone: () => void): RequestActions {
  const { t } = useFormatter();
  const { clipboard } = useDependencies();
  const showToast = useToast();
  const runAction = useExclusiveActionRunner();
  const [openRequest] = useOpenRequestMutation();

  return {
    openInMessenger: request =>
      runAction(async () => {
        const result = await openRequest(request).unwrap();
        if (result === 'copied') {
          showToast({ text: t('messages:messengerMissing'), isError: true });
        }
        if (result !== 'cancelled') {
          onDone();
        }
      }),
    copyText: text =>
      runAction(async () => {
        await clipboard.copyText(text);
        showToast({ text: t('messages:copied') });
        onDone();
      }),
  };
}
