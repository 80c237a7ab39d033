import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import type { PullToRefresh } from '../noteGrid/NoteGrid';

const OFFLINE_MESSAGE = 'You’re offline. Your notes will sync when you reconnect.';

/** Returns undefined while signed out, when a pull would have nothing to fetch. */
export function usePullToSync(): PullToRefresh | undefined {
  const { sync, toasts } = useServices();
  const isSignedOut = useStore(sync.store, (state) => state.status === 'signedOut');
  const [refreshing, setRefreshing] = useState(false);

  async function syncNotes(): Promise<void> {
    setRefreshing(true);
    await sync.syncNow();
    setRefreshing(false);
    const { status, errorMessage } = sync.store.getState();
    if (status === 'offline') toasts.showToast({ message: OFFLINE_MESSAGE, tone: 'info' });
    else if (errorMessage !== null) toasts.showToast({ message: errorMessage, tone: 'error' });
  }

  return isSignedOut ? undefined : { refreshing, onRefresh: () => void syncNotes() };
}
