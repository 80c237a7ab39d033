import { BackupError, getBackupErrorCode } from '../../../domain/backup/backupErrors';
import { throwIfAborted, waitUnlessAborted } from '../../../domain/utils/abortSignal';
import type { KeyValueStorage } from '../../../platform/keyValueStorage';

export interface DriveSessionOptions {
  clientId: string;
  tokenUrl: string;
  secureStorage: KeyValueStorage;
  /** The delay before each retry of a transient failure. */
  retryDelaysMs?: number[];
}

export interface DriveRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  signal?: AbortSignal;
  /** Statuses besides 2xx that resolve instead of rejecting. */
  acceptedStatuses?: number[];
}

export interface DriveResponse {
  status: number;
  headers: Headers;
  body: Uint8Array;
}

/** Authorized HTTP access to Drive. */
export interface DriveSession {
  /** Null removes the stored token. */
  setRefreshToken(refreshToken: string | null): Promise<void>;
  /** Makes one attempt, apart from renewing an expired access token. */
  sendRequest(request: DriveRequest): Promise<DriveResponse>;
  /** Repeats `attempt` while it fails with a network error, a 5xx or a rate limit. */
  runWithRetries<Result>(
    attempt: (isRetry: boolean) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result>;
}

const REFRESH_TOKEN_KEY = 'backup.driveRefreshToken';
const DEFAULT_RETRY_DELAYS_MS = [1000, 2000, 4000, 8000];
const REQUEST_TIMEOUT_MS = 60_000;

export function createDriveSession({
  clientId,
  tokenUrl,
  secureStorage,
  retryDelaysMs = DEFAULT_RETRY_DELAYS_MS,
}: DriveSessionOptions): DriveSession {
  let accessToken: string | null = null;

  async function requestAccessToken(signal?: AbortSignal): Promise<string> {
    const refreshToken = await secureStorage.getItem(REFRESH_TOKEN_KEY);
    if (refreshToken === null) throw new BackupError('driveRevoked');
    const form = { grant_type: 'refresh_token', client_id: clientId, refresh_token: refreshToken };
    const response = await fetchResponse({
      url: tokenUrl,
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams(form).toString(),
      signal,
    });
    if (response.status !== 200) throw createResponseError(response);
    return parseJsonBody<{ access_token: string }>(response).access_token;
  }

  async function fetchWithToken(request: DriveRequest): Promise<DriveResponse> {
    accessToken ??= await requestAccessToken(request.signal);
    const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
    return fetchResponse({ ...request, headers });
  }

  return {
    async setRefreshToken(refreshToken) {
      accessToken = null;
      if (refreshToken === null) await secureStorage.removeItem(REFRESH_TOKEN_KEY);
      else await secureStorage.setItem(REFRESH_TOKEN_KEY, refreshToken);
    },
    async sendRequest(request) {
      let response = await fetchWithToken(request);
      if (response.status === 401) {
        accessToken = null;
        response = await fetchWithToken(request);
      }
      if (response.status < 300 || request.acceptedStatuses?.includes(response.status)) {
        return response;
      }
      throw createResponseError(response);
    },
    async runWithRetries(attempt, signal) {
      for (let retryCount = 0; ; retryCount += 1) {
        try {
          return await attempt(retryCount > 0);
        } catch (error) {
          if (signal) throwIfAborted(signal);
          const delayMs = retryDelaysMs[retryCount];
          if (delayMs === undefined || getBackupErrorCode(error) !== 'driveUnreachable')
            throw error;
          await waitUnlessAborted(new Promise((resolve) => setTimeout(resolve, delayMs)), signal);
        }
      }
    },
  };
}

export function parseJsonBody<Body>(response: DriveResponse): Body {
  return JSON.parse(new TextDecoder().decode(response.body)) as Body;
}

/**
 * Expo's `fetch` hands bytes to the platform as they are. Axios would use `XMLHttpRequest`, which
 * encodes each binary body as base64 on the JavaScript thread.
 */
async function fetchResponse(request: DriveRequest): Promise<DriveResponse> {
  const timeoutSignal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const signal = request.signal ? AbortSignal.any([request.signal, timeoutSignal]) : timeoutSignal;
  try {
    const response = await fetch(request.url, {
      method: request.method,
      headers: request.headers,
      body: request.body as BodyInit | undefined,
      signal,
    });
    // On Android, `arrayBuffer` never settles after an abort or a lost connection.
    const pendingBody = response.arrayBuffer();
    await waitUnlessAborted(pendingBody, signal);
    throwIfAborted(signal);
    const body = new Uint8Array(await pendingBody);
    return { status: response.status, headers: response.headers, body };
  } catch (cause) {
    throw new BackupError('driveUnreachable', { cause });
  }
}

function createResponseError({ status, body }: DriveResponse): BackupError {
  const text = new TextDecoder().decode(body);
  const options = { cause: new Error(`Google responded with status ${status}: ${text}`) };
  if (status === 401 || /"(invalid_grant|insufficientPermissions)"/.test(text)) {
    return new BackupError('driveRevoked', options);
  }
  if (text.includes('"storageQuotaExceeded"')) return new BackupError('driveFull', options);
  const isTransient = status >= 500 || status === 429 || /rateLimitExceeded"/i.test(text);
  return new BackupError(isTransient ? 'driveUnreachable' : 'driveRefused', options);
}
