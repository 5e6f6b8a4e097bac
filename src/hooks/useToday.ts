import { useCallback, useSyncExternalStore } from 'react';
import {
  addCalendarDays,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from '../domain/calendarDate';
import type { Dependencies } from '../types/dependencies';
import type { Unsubscribe } from '../types/device';
import { useDependencies } from './useDependencies';

/** Timers pause in the background, so a return to the foreground also restarts this one. */
function subscribeToDayChange(
  { clock, device }: Dependencies,
  listener: () => void,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;

  function notifyAndRestartTimer(): void {
    const now = clock.getNow();
    const midnight = parseCalendarDate(addCalendarDays(toCalendarDate(now), 1));
    clearTimeout(timer);
    timer = setTimeout(
      notifyAndRestartTimer,
      midnight.getTime() - now.getTime(),
    );
    listener();
  }

  notifyAndRestartTimer();
  const unsubscribe = device.subscribeToForeground(notifyAndRestartTimer);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

export function useToday(): CalendarDate {
  const dependencies = useDependencies();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToDayChange(dependencies, listener),
    [dependencies],
  );
  return useSyncExternalStore(subscribe, () =>
    toCalendarDate(dependencies.clock.getNow()),
  );
}
