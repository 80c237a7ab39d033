import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SessionCredentials } from '../../api/authorizedClient';
import type { SessionGrant } from '../../api/authRequests';
import { createTaskQueue } from '../../domain/utils/taskQueue';
import type { CoreServices } from '../coreServices';

export type AccountSession = SessionGrant & SessionCredentials;

/** A sign-in that waits for consent to upload notes that were synced with another account. */
export interface AccountSwitch {
  session: AccountSession;
  previousEmail: string;
  noteCount: number;
}

export interface AccountState {
  session: AccountSession | null;
  /** The server for the next sign-in. */
  serverUrl: string | null;
  pendingSwitch: AccountSwitch | null;
  /** True after the session ended without a sign-out: the server refused it, or its tokens are lost. */
  isSessionRevoked: boolean;
}

export interface AccountStore {
  store: StoreApi<AccountState>;
  /** Takes effect at once, even if the secure store then fails. */
  saveSession(
    session: AccountSession | null,
    options?: { isSessionRevoked: boolean },
  ): Promise<void>;
  saveServerUrl(serverUrl: string): Promise<void>;
}

interface StoredSession {
  deviceId: string;
  session: AccountSession;
}

const SESSION_KEY = 'session';
const SERVER_URL_KEY = 'serverUrl';
/** True from a sign-in until the user signs out. */
const IS_SESSION_EXPECTED_KEY = 'isSessionExpected';

export async function loadAccountStore({
  adapters,
  deviceId,
}: CoreServices): Promise<AccountStore> {
  const { secureStorage, settingsStorage, reportError } = adapters;
  const { defaultServerUrl } = adapters.sync;
  const enqueueWrite = createTaskQueue();

  async function loadSession(): Promise<AccountSession | null> {
    const json = await secureStorage.getItem(SESSION_KEY);
    const stored = JSON.parse(json ?? 'null') as StoredSession | null;
    // The iOS keychain survives a reinstall, and the database with its device id does not.
    return stored?.deviceId === deviceId ? stored.session : null;
  }

  function writeSession(session: AccountSession | null): Promise<void> {
    return session
      ? secureStorage.setItem(SESSION_KEY, JSON.stringify({ deviceId, session }))
      : secureStorage.removeItem(SESSION_KEY);
  }

  const [storedSession, storedServerUrl, isSessionExpected] = await Promise.all([
    // An unreadable keychain must not keep the user from their local notes.
    loadSession().catch(reportError),
    settingsStorage.getItem(SERVER_URL_KEY),
    settingsStorage.getItem(IS_SESSION_EXPECTED_KEY).then((value) => value === 'true'),
  ]);
  const store = createStore<AccountState>(() => ({
    session: storedSession ?? null,
    serverUrl: storedServerUrl ?? defaultServerUrl,
    pendingSwitch: null,
    isSessionRevoked: isSessionExpected && !storedSession,
  }));

  return {
    store,
    async saveSession(session, { isSessionRevoked } = { isSessionRevoked: false }) {
      store.setState({ session, pendingSwitch: null, isSessionRevoked });
      await enqueueWrite(() =>
        Promise.all([
          writeSession(session),
          settingsStorage.setItem(
            IS_SESSION_EXPECTED_KEY,
            String(session !== null || isSessionRevoked),
          ),
        ]),
      ).catch(reportError);
    },
    async saveServerUrl(serverUrl) {
      // Not storing the default lets a later build change it.
      await (serverUrl === defaultServerUrl
        ? settingsStorage.removeItem(SERVER_URL_KEY)
        : settingsStorage.setItem(SERVER_URL_KEY, serverUrl));
      store.setState({ serverUrl });
    },
  };
}
