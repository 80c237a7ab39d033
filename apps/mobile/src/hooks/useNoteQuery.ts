import { useCallback, useEffect, useState } from 'react';

import { createCoalescedTask } from '../domain/utils/coalescedTask';
import type { Unsubscribe } from '../domain/utils/eventEmitter';
import { useServices } from './useServices';

export interface NoteQueryResult<Data> {
  /** Undefined until the first load ends. The previous data stays during a reload. */
  data: Data | undefined;
  hasFailed: boolean;
  reload(): void;
}

/**
 * Runs `loadData`, and runs it again after every change to a note. Memoize `loadData`. A screen
 * passes `useIsFocused()` as `isEnabled`, so that it does no work while another screen covers it.
 * `subscribe` replaces note changes as the reason to load again.
 */
export function useNoteQuery<Data>(
  loadData: () => Promise<Data>,
  isEnabled = true,
  subscribe?: (listener: () => void) => Unsubscribe,
): NoteQueryResult<Data> {
  const { notes, adapters } = useServices();
  const [state, setState] = useState<{ data: Data | undefined; hasFailed: boolean }>({
    data: undefined,
    hasFailed: false,
  });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let isCurrent = true;
    const refreshData = createCoalescedTask(async () => {
      try {
        const data = await loadData();
        if (isCurrent) setState({ data, hasFailed: false });
      } catch (error) {
        adapters.reportError(error);
        if (isCurrent) setState(({ data }) => ({ data, hasFailed: true }));
      }
    });
    void refreshData();
    const unsubscribe = (subscribe ?? notes.subscribe)(() => void refreshData());
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [loadData, isEnabled, subscribe, reloadCount, notes, adapters]);

  const reload = useCallback(() => setReloadCount((count) => count + 1), []);
  return { ...state, reload };
}
