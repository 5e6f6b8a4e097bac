import type { Settings } from '../domain/settings';
import { useGetSettingsQuery } from '../store/api/settingsApi';

/** For components inside the navigator, which mounts after the settings have loaded. */
export function useSettings(): Settings {
  const { settings } = useGetSettingsQuery(undefined, {
    selectFromResult: ({ data }) => ({ settings: data }),
  });
  if (settings === undefined) {
    throw new Error(
      'settings is undefined, expected getSettings to have resolved',
    );
  }
  return settings;
}
