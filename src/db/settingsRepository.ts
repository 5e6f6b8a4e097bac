import type { Instant } from '../domain/calendarDate';
import type { Preferences, Settings } from '../domain/settings';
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

export function setPreferences(
  executor: SqlExecutor,
  { reminderHour, templateTone, messageLanguage, appearance }: Preferences,
): Promise<void> {
  return executor.runStatement(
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
