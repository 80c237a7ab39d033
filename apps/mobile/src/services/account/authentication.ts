import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from '../../api/apiTypes';
import {
  confirmPasswordReset,
  createSession,
  registerAccount,
  requestPasswordReset,
} from '../../api/authRequests';
import { createHttpClient } from '../../api/httpClient';
import { selectCheckpoint } from '../../database/sync/syncCheckpoint';
import { sanitizeText } from '../../domain/note/noteValidation';
import { UserFacingError } from '../../domain/userFacingError';
import { truncateText } from '../../domain/utils/text';
import type { CoreServices } from '../coreServices';
import type { AccountStore } from './accountStore';
import { throwFormError } from './formErrors';
import { throwIfUnreachable } from './serverAddress';
import { endServerSession } from './sessionRevocation';

interface SignInRequest {
  email: string;
  password: string;
}

/**
 * If the local notes were last synced with another account, a sign-in sets `pendingSwitch` instead
 * of `session`, so that nothing can upload until `confirmAccountSwitch`.
 */
export interface AuthenticationActions {
  signIn(request: SignInRequest): Promise<void>;
  createAccount(request: SignInRequest): Promise<void>;
  confirmAccountSwitch(): Promise<void>;
  cancelAccountSwitch(): Promise<void>;
  sendResetCode(email: string): Promise<void>;
  /** Sets the password and signs in with it. */
  resetPassword(request: ApiSchemas['PasswordResetConfirmation']): Promise<void>;
  /** Works offline, keeps the notes and the outbox, and clears `isSessionRevoked`. */
  signOut(): Promise<void>;
}

const MAX_DEVICE_NAME_LENGTH = 255;

export function createAuthenticationActions(
  { adapters, database, deviceId, notes }: CoreServices,
  { store, saveSession }: AccountStore,
): AuthenticationActions {
  function getServerUrl(): string {
    const { serverUrl } = store.getState();
    if (serverUrl === null) throw new UserFacingError('Enter your server’s address first.');
    return serverUrl;
  }

  async function sendFormRequest<Response>(
    sendRequest: (http: AxiosInstance) => Promise<Response>,
  ): Promise<Response> {
    const serverUrl = getServerUrl();
    try {
      return await sendRequest(createHttpClient(adapters.sync.sendRequest, serverUrl));
    } catch (error) {
      await throwIfUnreachable(adapters, serverUrl, error);
      throwFormError(error);
    }
  }

  function describeDevice(): ApiSchemas['Device'] {
    const { name, platform } = adapters.deviceInfo;
    const validName = truncateText(sanitizeText(name).trim(), MAX_DEVICE_NAME_LENGTH);
    return { id: deviceId, name: validName || 'Phone', platform };
  }

  async function startSession(
    sendRequest: typeof createSession,
    { email, password }: SignInRequest,
  ): Promise<void> {
    const serverUrl = getServerUrl();
    const request = { email, password, device: describeDevice() };
    const response = await sendFormRequest((http) => sendRequest(http, request));
    const session = { ...response, serverUrl };

    const checkpoint = await database.read(selectCheckpoint);
    const noteCount = await notes.countNotes({});
    if (checkpoint && checkpoint.userId !== session.userId && noteCount > 0) {
      store.setState({ pendingSwitch: { session, previousEmail: checkpoint.email, noteCount } });
    } else {
      await saveSession(session);
    }
  }

  return {
    signIn: (request) => startSession(createSession, request),
    createAccount: (request) => startSession(registerAccount, request),
    async confirmAccountSwitch() {
      const { pendingSwitch } = store.getState();
      if (pendingSwitch) await saveSession(pendingSwitch.session);
    },
    async cancelAccountSwitch() {
      const { pendingSwitch } = store.getState();
      store.setState({ pendingSwitch: null });
      if (pendingSwitch)
        await endServerSession(adapters, pendingSwitch.session).catch(adapters.reportError);
    },
    sendResetCode: (email) => sendFormRequest((http) => requestPasswordReset(http, email)),
    async resetPassword(request) {
      await sendFormRequest((http) => confirmPasswordReset(http, request));
      await startSession(createSession, { email: request.email, password: request.newPassword });
    },
    async signOut() {
      const { session } = store.getState();
      await saveSession(null);
      if (session) await endServerSession(adapters, session).catch(adapters.reportError);
    },
  };
}
