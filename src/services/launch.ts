import { hasAnyPerson } from '../db/personRepository';
import type { Dependencies } from '../types/dependencies';
import { deleteUnusedFiles } from './files/unusedFiles';
import { rescheduleAllReminders } from './reminders/syncReminders';

export async function isFirstRun({
  database,
  flags,
}: Dependencies): Promise<boolean> {
  // A device restore can bring the database back without the flag.
  const hasData = await database.runRead(hasAnyPerson);
  return !hasData && !(await flags.hasFlag('welcomeCompleted'));
}

export function completeWelcome({ flags }: Dependencies): Promise<void> {
  return flags.setFlag('welcomeCompleted');
}

export async function runLaunchMaintenance(
  dependencies: Dependencies,
): Promise<void> {
  await Promise.all([
    deleteUnusedFiles(dependencies),
    rescheduleAllReminders(dependencies),
  ]);
}
