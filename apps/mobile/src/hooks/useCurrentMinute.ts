import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';

import type { Timestamp } from '../domain/note/noteSnapshot';
import { useServices } from './useServices';

const POLL_INTERVAL_MS = 15_000;

/** Returns the start of the current minute, so that a label such as "Tomorrow" stays correct. */
export function useCurrentMinute(): Timestamp {
  const { clock, appLifecycle } = useServices().adapters;
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, POLL_INTERVAL_MS);
      const unsubscribe = appLifecycle.subscribe(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [appLifecycle],
  );
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(clock.now() / millisecondsInMinute) * millisecondsInMinute,
  );
}
