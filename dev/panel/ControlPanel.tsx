import { useSyncExternalStore, type ReactElement } from 'react';
import { LANGUAGE_NAMES } from '../../src/i18n/languageNames';
import { wideWindowQuery } from '../page';
import { restartWithSeed } from '../previewData';
import type { PreviewDependencies } from '../previewDependencies';
import {
  getOptions,
  restartWithOptions,
  subscribeToOptions,
} from '../previewOptions';
import { LastOutput } from './LastOutput';
import { OptionSelect } from './OptionSelect';
import { PendingReminders } from './PendingReminders';
import { ProSwitch } from './ProSwitch';

interface Props {
  dependencies: PreviewDependencies;
}

const PERMISSION_LABELS = { allowed: 'Allowed', denied: 'Denied' };
const MESSENGER_LABELS = {
  all: 'SMS, WhatsApp',
  sms: 'SMS only',
  none: 'None',
};
const STORE_LABELS = {
  purchased: 'Succeeds',
  pending: 'Needs approval',
  cancelled: 'Cancelled',
  refused: 'Refused',
  unreachable: 'Unreachable',
  owned: 'Already owned',
};
const DELAY_LABELS = {
  0: 'None',
  1000: '1 second',
  5000: '5 seconds',
  30000: '30 seconds',
};

function subscribeToWindowSize(listener: () => void): () => void {
  wideWindowQuery.addEventListener('change', listener);
  return () => wideWindowQuery.removeEventListener('change', listener);
}

export function ControlPanel({
  dependencies: { billing, database, notifier },
}: Props): ReactElement | null {
  const isWindowWide = useSyncExternalStore(
    subscribeToWindowSize,
    () => wideWindowQuery.matches,
  );
  const storeOutcome = useSyncExternalStore(
    subscribeToOptions,
    () => getOptions().store,
  );

  if (!isWindowWide) {
    return null;
  }
  return (
    <>
      <header>
        <h1>Backsoon preview</h1>
        <p>These controls are not part of the app.</p>
      </header>
      <section>
        <h2>Data</h2>
        <div className="button-row">
          <button onClick={() => restartWithSeed('sample')}>
            Load sample data
          </button>
          <button onClick={() => restartWithSeed('large')}>10,000 items</button>
          <button onClick={() => location.replace('?reset=1')}>Reset</button>
        </div>
      </section>
      <section>
        <h2>Phone</h2>
        <OptionSelect
          label="Language"
          name="language"
          labelsByValue={LANGUAGE_NAMES}
          onChange={restartWithOptions}
        />
        <OptionSelect
          label="Notifications"
          name="notifications"
          labelsByValue={PERMISSION_LABELS}
        />
        <OptionSelect
          label="Camera and photos"
          name="photos"
          labelsByValue={PERMISSION_LABELS}
        />
        <OptionSelect
          label="Contacts"
          name="contacts"
          labelsByValue={PERMISSION_LABELS}
        />
        <OptionSelect
          label="Messengers"
          name="messengers"
          labelsByValue={MESSENGER_LABELS}
        />
      </section>
      <section>
        <h2>Store</h2>
        <ProSwitch database={database} />
        <OptionSelect
          label="Purchase"
          name="store"
          labelsByValue={STORE_LABELS}
        />
        <OptionSelect
          label="Delay"
          name="storeDelay"
          labelsByValue={DELAY_LABELS}
        />
        {storeOutcome === 'pending' && (
          <button onClick={billing.approvePendingPurchase}>
            Approve the purchase
          </button>
        )}
      </section>
      <section>
        <h2>Pending reminders</h2>
        <PendingReminders notifier={notifier} />
      </section>
      <section>
        <h2>Last opened link</h2>
        <LastOutput />
      </section>
    </>
  );
}
