import { useEffect } from 'react';
import { useRunLaunchMaintenanceMutation } from '../store/api/launchApi';
import {
  useGrantPurchasesMutation,
  useRefreshPurchasesMutation,
} from '../store/api/proApi';
import { useSyncRemindersMutation } from '../store/api/remindersApi';
import { useDependencies } from './useDependencies';

/** Keeps files, reminders and the purchase current. A failed step is retried on its next trigger. */
export function useBackgroundSync(): void {
  const { billing, device } = useDependencies();
  const [runLaunchMaintenance] = useRunLaunchMaintenanceMutation();
  const [syncReminders] = useSyncRemindersMutation();
  const [refreshPurchases] = useRefreshPurchasesMutation();
  const [grantPurchases] = useGrantPurchasesMutation();

  useEffect(
    () => billing.subscribeToPurchases(purchase => grantPurchases([purchase])),
    [billing, grantPurchases],
  );

  useEffect(() => {
    runLaunchMaintenance();
    refreshPurchases();
    return device.subscribeToForeground(() => {
      syncReminders();
      refreshPurchases();
    });
  }, [device, refreshPurchases, runLaunchMaintenance, syncReminders]);
}
