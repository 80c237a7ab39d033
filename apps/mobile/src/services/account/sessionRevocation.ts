import type { SessionCredentials } from '../../api/authorizedClient';
import { revokeRefreshToken } from '../../api/authRequests';
import { createHttpClient } from '../../api/httpClient';
import type { Adapters } from '../../platform/adapters';

type PendingRevocation = Omit<SessionCredentials, 'accessToken'>;

const PENDING_REVOCATION_KEY = 'pendingRevocation';

/** Ends a session on the server. If the request fails, `sendPendingRevocation` repeats it. */
export async function endServerSession(
  adapters: Adapters,
  { serverUrl, refreshToken }: PendingRevocation,
): Promise<void> {
  const json = JSON.stringify({ serverUrl, refreshToken });
  await adapters.secureStorage.setItem(PENDING_REVOCATION_KEY, json);
  await sendPendingRevocation(adapters);
}

/** Rejects only if the secure store fails. */
export async function sendPendingRevocation({ secureStorage, sync }: Adapters): Promise<void> {
  const json = await secureStorage.getItem(PENDING_REVOCATION_KEY);
  if (json === null) return;
  const { serverUrl, refreshToken } = JSON.parse(json) as PendingRevocation;
  try {
    await revokeRefreshToken(createHttpClient(sync.sendRequest, serverUrl), refreshToken);
  } catch {
    return;
  }
  // Another sign-out can replace the item during the request.
  if ((await secureStorage.getItem(PENDING_REVOCATION_KEY)) === json) {
    await secureStorage.removeItem(PENDING_REVOCATION_KEY);
  }
}
