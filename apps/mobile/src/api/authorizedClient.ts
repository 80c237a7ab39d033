import type { AxiosAdapter, AxiosInstance } from 'axios';

import { ApiError, hasErrorCode } from './apiError';
import { requestAccessToken } from './authRequests';
import { createHttpClient } from './httpClient';

export interface SessionCredentials {
  /** The tokens are sent to this server only. */
  serverUrl: string;
  accessToken: string;
  refreshToken: string;
}

export interface RequestTarget {
  serverUrl: string;
  headers: { Authorization: string };
}

/** Every call rejects with the `ApiError` code `unauthorized` while the user is signed out. */
export interface AuthorizedClient {
  /** Adds the server URL and the bearer token, and refreshes the token once on a 401. */
  http: AxiosInstance;
  /** Does the same for a request that axios cannot make: a 401 calls `send` a second time. */
  sendAuthorized<Response extends { status: number }>(
    send: (target: RequestTarget) => Promise<Response>,
  ): Promise<Response>;
  /** Replaces the access token that the server refused. Concurrent calls share one request. */
  refreshCredentials(refused: SessionCredentials): Promise<SessionCredentials>;
}

interface AuthorizedClientOptions {
  sendRequest: AxiosAdapter;
  getCredentials(): SessionCredentials | null;
  onAccessTokenIssued(accessToken: string): Promise<void>;
  onRefreshTokenRefused(): Promise<void>;
}

export function createAuthorizedClient({
  sendRequest,
  getCredentials,
  onAccessTokenIssued,
  onRefreshTokenRefused,
}: AuthorizedClientOptions): AuthorizedClient {
  let pendingRefresh: Promise<void> | null = null;

  /** A request that began in one session must never continue in another. */
  function isCurrentSession({ refreshToken }: SessionCredentials): boolean {
    return getCredentials()?.refreshToken === refreshToken;
  }

  function requireCredentials(): SessionCredentials {
    const credentials = getCredentials();
    if (!credentials) throw new ApiError('unauthorized');
    return credentials;
  }

  async function runRefresh(refused: SessionCredentials): Promise<void> {
    try {
      const http = createHttpClient(sendRequest, refused.serverUrl);
      const accessToken = await requestAccessToken(http, refused.refreshToken);
      if (isCurrentSession(refused)) await onAccessTokenIssued(accessToken);
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized') && isCurrentSession(refused)) {
        await onRefreshTokenRefused();
      }
      throw error;
    }
  }

  async function refreshCredentials(refused: SessionCredentials): Promise<SessionCredentials> {
    if (requireCredentials().accessToken === refused.accessToken) {
      pendingRefresh ??= runRefresh(refused).finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    if (!isCurrentSession(refused)) throw new ApiError('unauthorized');
    return requireCredentials();
  }

  async function sendAuthorized<Response extends { status: number }>(
    send: (target: RequestTarget) => Promise<Response>,
  ): Promise<Response> {
    const credentials = requireCredentials();
    const response = await send(getRequestTarget(credentials));
    if (response.status !== 401) return response;
    return send(getRequestTarget(await refreshCredentials(credentials)));
  }

  const http = createHttpClient((config) =>
    sendAuthorized(({ serverUrl, headers }) =>
      sendRequest({ ...config, baseURL: serverUrl, headers: config.headers.concat(headers) }),
    ),
  );
  return { http, sendAuthorized, refreshCredentials };
}

function getRequestTarget({ serverUrl, accessToken }: SessionCredentials): RequestTarget {
  return { serverUrl, headers: { Authorization: `Bearer ${accessToken}` } };
}
