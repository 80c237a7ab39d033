import { ApiError, hasErrorCode } from '../../api/apiError';
import { fetchServerInfo } from '../../api/authRequests';
import { createHttpClient } from '../../api/httpClient';
import { SYNC_SCHEMA_VERSION } from '../../api/syncRequests';
import { UserFacingError } from '../../domain/userFacingError';
import type { CoreServices } from '../coreServices';
import type { AccountStore } from './accountStore';

/** `serverUrl` is a result of `parseServerUrl`. */
export interface ServerAddressActions {
  /** Rejects with a `UserFacingError` unless a compatible Inkfold server answers. */
  verifyServer(serverUrl: string): Promise<void>;
  /** Verifies the server, then uses it for the next sign-in. */
  selectServer(serverUrl: string): Promise<void>;
}

export function createServerAddressActions(
  { adapters }: CoreServices,
  { saveServerUrl }: AccountStore,
): ServerAddressActions {
  async function verifyServer(serverUrl: string): Promise<void> {
    const http = createHttpClient(adapters.sync.sendRequest, serverUrl);
    const info = await fetchServerInfo(http).catch((error: unknown) => {
      if (!hasErrorCode(error, 'network_error')) return null;
      throw new UserFacingError('Nothing answered at this address. Check it and your connection.');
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
