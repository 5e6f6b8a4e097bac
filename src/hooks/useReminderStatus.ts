import {
  useEnableRemindersMutation,
  useGetReminderStatusQuery,
} from '../store/api/remindersApi';
import { useActionRunner } from './useActionRunner';

export function useReminderStatus(): {
  areRemindersOff: boolean;
  turnRemindersOn: () => Promise<void>;
} {
  const runAction = useActionRunner();
  const { data: status } = useGetReminderStatusQuery();
  const [enableReminders] = useEnableRemindersMutation();
  return {
    areRemindersOff: status === 'off',
    turnRemindersOn: () => runAction(() => enableReminders().unwrap()),
  };
}
