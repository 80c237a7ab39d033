import type { StoreApi } from 'zustand/vanilla';

import {
  deleteDeviceSession,
  type DeviceSession,
  fetchDeviceSessions,
  putPassword,
  requestAccountDeletion,
} from '../../api/accountRequests';
import { hasErrorCode } from '../../api/apiError';
import type { ApiSchemas } from '../../api/apiTypes';
import { type AuthorizedClient, createAuthorizedClient } from '../../api/authorizedClient';
import type { CoreServices } from '../coreServices';
import { type AccountState, loadAccountStore } from './accountStore';
import { type AuthenticationActions, createAuthenticationActions } from './authentication';
import { throwPasswordFormError } from './formErrors';
import { createServerAddressActions, type ServerAddressActions } from './serverAddress';

export interface AccountService
  extends AuthorizedClient, AuthenticationActions, ServerAddressActions {
  store: StoreApi<AccountState>;
  isSignedIn(): boolean;
  /** Also signs out every other device. */
  replacePassword(request: ApiSchemas['PasswordChange']): Promise<void>;
  /** Deletes everything on the server and signs out. The local notes stay. */
  deleteAccount(password: string): Promise<void>;
  listDeviceSessions(): Promise<DeviceSession[]>;
  signOutDevice(sessionId: string): Promise<void>;
}

export async function createAccountService(core: CoreServices): Promise<AccountService> {
  const accountStore = await loadAccountStore(core);
  const { store, saveSession } = accountStore;
  const client = createAuthorizedClient({
    sendRequest: core.adapters.sync.sendRequest,
    getCredentials: () => store.getState().session,
    async onAccessTokenIssued(accessToken) {
      const { session } = store.getState();
      if (session) await saveSession({ ...session, accessToken });
    },
    onRefreshTokenRefused() {
      core.toasts.showToast({
        message: 'You’ve been signed out. Your notes are still on this device.',
        tone: 'info',
      });
      return saveSession(null, { isSessionRevoked: true });
    },
  });

  return {
    ...client,
    ...createAuthenticationActions(core, accountStore),
    ...createServerAddressActions(core, accountStore),
    store,
    isSignedIn: () => store.getState().session !== null,
    replacePassword: (request) =>
      putPassword(client.http, request).catch((error: unknown) =>
        throwPasswordFormError(error, 'currentPassword'),
      ),
    async deleteAccount(password) {
      await requestAccountDeletion(client.http, password).catch((error: unknown) =>
        throwPasswordFormError(error, 'password'),
      );
      await saveSession(null);
    },
    listDeviceSessions: () => fetchDeviceSessions(client.http),
    signOutDevice: (sessionId) =>
      deleteDeviceSession(client.http, sessionId).catch((error: unknown) => {
        // The device has signed out by itself in the meantime.
        if (!hasErrorCode(error, 'not_found')) throw error;
      }),
  };
}
