import { useEffect, useState } from 'react';

import type { DeviceSession } from '../../api/accountRequests';
import { getUserMessage } from '../../domain/userFacingError';
import { useServices } from '../../hooks/useServices';

interface DeviceSessionList {
  /** Null while loading and after a failure. */
  sessions: DeviceSession[] | null;
  errorMessage: string | null;
  reloadSessions(): void;
  signOutDevice(sessionId: string): Promise<void>;
}

export function useDeviceSessions(): DeviceSessionList {
  const { account } = useServices();
  const [sessions, setSessions] = useState<DeviceSession[] | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isLoading = sessions === null && errorMessage === null;

  useEffect(() => {
    if (!isLoading) return;
    account
      .listDeviceSessions()
      .then(setSessions)
      .catch((error: unknown) => setErrorMessage(getUserMessage(error, 'Please try again.')));
  }, [account, isLoading]);

  return {
    sessions,
    errorMessage,
    reloadSessions: () => setErrorMessage(null),
    async signOutDevice(sessionId) {
      await account.signOutDevice(sessionId);
      setSessions((current) => current?.filter(({ id }) => id !== sessionId) ?? null);
    },
  };
}
