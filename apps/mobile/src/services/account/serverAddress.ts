import { ApiError, hasErrorCode } from '../../api/apiError';
import { fetchServerInfo } from '../../api/authRequests';
import { createHttpClient } from '../../api/httpClient';
import { SYNC_SCHEMA_VERSION } from '../../api/syncRequests';
import { isEncryptedUrl } from '../../domain/account/serverUrl';
import { UserFacingError } from '../../domain/userFacingError';
import type { Adapters } from '../../platform/adapters';
import type { CoreServices } from '../coreServices';
import type { AccountStore } from './accountStore';

/** `serverUrl` is a result of `parseServerUrl`. */
export interface ServerAddressActions {
  /** Rejects with a `UserFacingError` unless a compatible Inkfold server answers. */
  verifyServer(serverUrl: string): Promise<void>;
  /** Verifies the server, then uses it for the next sign-in. */
  selectServer(serverUrl: string): Promise<void>;
}

/**
 * If `error` is a network error, throws a `UserFacingError` that names its likely cause. Android's
 * cleartext policy and iOS's App Transport Security fail a request as a missing server does.
 */
export async function throwIfUnreachable(
  { networkMonitor }: Adapters,
  serverUrl: string,
  error: unknown,
): Promise<void> {
  if (!hasErrorCode(error, 'network_error')) return;
  if (!(await networkMonitor.getState()).isOnline) {
    throw new UserFacingError('You’re offline. Connect to a network and try again.');
  }
  throw new UserFacingError(
    isEncryptedUrl(serverUrl)
      ? 'Can’t reach the server. Check its address, and that it has a valid HTTPS certificate.'
      : 'Can’t reach the server. Phones block most http:// addresses because they aren’t encrypted, so try its https:// address.',
  );
}

export function createServerAddressActions(
  { adapters }: CoreServices,
  { saveServerUrl }: AccountStore,
): ServerAddressActions {
  async function verifyServer(serverUrl: string): Promise<void> {
    const http = createHttpClient(adapters.sync.sendRequest, serverUrl);
    const info = await fetchServerInfo(http).catch(async (error: unknown) => {
      await throwIfUnreachable(adapters, serverUrl, error);
      return null;
    });
    if (info?.service !== 'inkfold') {
      throw new UserFacingError('Something answered at this address, but not an Inkfold server.');
    }
    if (info.schemaVersion > SYNC_SCHEMA_VERSION) throw new ApiError('client_outdated');
    if (info.schemaVersion < SYNC_SCHEMA_VERSION) throw new ApiError('server_outdated');
  }

  return {
    verifyServer,
    async selectServer(serverUrl) {
      await verifyServer(serverUrl);
      await saveServerUrl(serverUrl);
    },
  };
}
