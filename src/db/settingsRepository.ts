import type { Instant } from '../domain/calendarDate';
import {
  preferencesSchema,
  type Preferences,
  type Settings,
} from '../domain/settings';
import type { SqlExecutor } from '../types/database';
import { querySingleRow } from './statements';

type SettingsRow = Omit<Settings, 'isPro'> & { isPro: number };

export async function getSettings(executor: SqlExecutor): Promise<Settings> {
  const row = await querySingleRow<SettingsRow>(
    executor,
    'SELECT reminderHour, templateTone, messageLanguage, appearance, isPro, lastBackupAt FROM settings',
  );
  return { ...row, isPro: row.isPro === 1 };
}

/** A preference that `changes` omits keeps its stored value. */
export async function setPreferences(
  executor: SqlExecutor,
  changes: Partial<Preferences>,
): Promise<void> {
  const { reminderHour, templateTone, messageLanguage, appearance } =
    preferencesSchema.parse({ ...(await getSettings(executor)), ...changes });
  await executor.runStatement(
    'UPDATE settings SET reminderHour = ?, templateTone = ?, messageLanguage = ?, appearance = ?',
    [reminderHour, templateTone, messageLanguage, appearance],
  );
}

export function setProStatus(
  executor: SqlExecutor,
  isPro: boolean,
): Promise<void> {
  return executor.runStatement('UPDATE settings SET isPro = ?', [
    Number(isPro),
  ]);
}

export function setLastBackupAt(
  executor: SqlExecutor,
  lastBackupAt: Instant,
): Promise<void> {
  return executor.runStatement('UPDATE settings SET lastBackupAt = ?', [
    lastBackupAt,
  ]);
}
