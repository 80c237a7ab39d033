import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import type { PullToRefresh } from '../noteGrid/NoteGrid';

/** Returns undefined while signed out, when a pull would have nothing to fetch. */
export function usePullToSync(): PullToRefresh | undefined {
  const { sync } = useServices();
  const isSignedOut = useStore(sync.store, (state) => state.status === 'signedOut');
  const [refreshing, setRefreshing] = useState(false);
  if (isSignedOut) return undefined;
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void sync.syncNow().then(() => setRefreshing(false));
    },
  };
}
