import { useCallback, type ReactElement } from 'react';
import { getSettings } from '../../src/db/settingsRepository';
import type { Database } from '../../src/types/database';
import { getOptions, restartWithOptions } from '../previewOptions';
import { usePolledValue } from './usePolledValue';

interface Props {
  database: Database;
}

export function ProSwitch({ database }: Props): ReactElement {
  const readSettings = useCallback(
    () =>
      getOptions().database === 'unavailable'
        ? null
        : database.runRead(getSettings),
    [database],
  );
  const isPro = usePolledValue(readSettings)?.isPro ?? false;

  function togglePro(): void {
    // The sample data set depends on `pro`, so a remaining `seed` would load again.
    restartWithOptions({ pro: isPro ? '0' : '1', seed: null });
  }

  return (
    <label>
      Pro
      <input
        type="checkbox"
        role="switch"
        checked={isPro}
        onChange={togglePro}
      />
    </label>
  );
}
