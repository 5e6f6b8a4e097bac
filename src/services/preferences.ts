import { getSettings, setPreferences } from '../db/settingsRepository';
import { preferencesSchema, type Preferences } from '../domain/settings';
import type { Dependencies } from '../types/dependencies';
import { commitChange } from './commitChange';

export function updatePreferences(
  dependencies: Dependencies,
  changes: Partial<Preferences>,
): Promise<void> {
  return commitChange(dependencies, async executor => {
    const settings = await getSettings(executor);
    await setPreferences(
      executor,
      preferencesSchema.parse({ ...settings, ...changes }),
    );
  });
}
