import { setPreferences } from '../db/settingsRepository';
import type { Preferences } from '../domain/settings';
import type { Dependencies } from '../types/dependencies';
import { commitChange } from './commitChange';

export function updatePreferences(
  dependencies: Dependencies,
  changes: Partial<Preferences>,
): Promise<void> {
  return commitChange(dependencies, executor =>
    setPreferences(executor, changes),
  );
}
