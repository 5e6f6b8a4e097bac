import { setLaunchMessage } from './page';

const LOCK_NAME = 'preview.database';

/** Resolves when no other tab runs the preview; only one tab can open the database. */
export async function acquireTabLock(): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  if (held.some(lock => lock.name === LOCK_NAME)) {
    setLaunchMessage(
      'Backsoon is open in another tab.\nClose that tab to continue here.',
    );
  }
  await new Promise<void>(resolve => {
    navigator.locks.request(LOCK_NAME, () => {
      resolve();
      // A promise that never settles holds the lock until the page unloads.
      return new Promise(() => {});
    });
  });
  setLaunchMessage('');
}
