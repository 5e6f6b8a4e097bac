import type { Dependencies } from '../../types/dependencies';
import { syncReminders } from './syncReminders';

/** Resolves to false, without a prompt, when permission was requested before. */
async function showFirstPrompt(dependencies: Dependencies): Promise<boolean> {
  const { flags, notifier } = dependencies;
  if (await flags.hasFlag('notificationPermissionRequested')) {
    return false;
  }
  await notifier.requestPermission();
  await syncReminders(dependencies);
  await flags.setFlag('notificationPermissionRequested');
  return true;
}

/** Follows the commit of a due date, and never rejects because that change is already saved. */
export async function requestNotificationPermissionOnce(
  dependencies: Dependencies,
): Promise<void> {
  await Promise.allSettled([showFirstPrompt(dependencies)]);
}

/** The iOS settings have no notification switch until the app has shown the prompt. */
export async function enableReminders(
  dependencies: Dependencies,
): Promise<void> {
  const wasPromptShown = await showFirstPrompt(dependencies);
  if (!wasPromptShown) {
    await dependencies.linkOpener.openAppSettings();
  }
}
