import { UserFacingError } from '../domain/userFacingError';
import { formatCount } from '../domain/utils/text';
import type { ApiSchemas } from './apiTypes';

export type ApiErrorCode =
  | ApiSchemas['ErrorCode']
  /** No response arrived. The server may still have processed the request. */
  | 'network_error'
  /** The response is not the Inkfold API's, such as the page of a proxy or captive portal. */
  | 'unexpected_response';

type ErrorDetails = Omit<Partial<ApiSchemas['Error']>, 'code'> & { status?: number };

const DEFAULT_MESSAGE = 'The server had a problem. Please try again in a moment.';

const USER_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  network_error: 'Can’t reach the server. Check your connection and try again.',
  unauthorized: 'You’re signed out. Sign in to continue.',
  invalid_credentials: 'That email or password isn’t right.',
  invalid_reset_code: 'That code isn’t right, or it has expired.',
  email_taken: 'There’s already an account with this email.',
  client_outdated: 'This version of Inkfold is too old for the server. Update the app.',
  server_outdated: 'The server is too old for this version of Inkfold. It needs an update.',
  storage_full: 'The server has run out of space.',
};

/** A failed request. `details.message` holds the server's technical description. */
export class ApiError extends UserFacingError {
  override name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ApiErrorCode, details: ErrorDetails = {}) {
    super(getErrorMessage(code, details));
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** `body` is the parsed JSON of a failed response, or any other value if it has none. */
export function createResponseError(status: number, body: unknown): ApiError {
  if (typeof body !== 'object' || body === null || !('code' in body)) {
    return new ApiError('unexpected_response', { status });
  }
  const { code, ...details } = body as ApiSchemas['Error'];
  return new ApiError(code, { ...details, status });
}

function getErrorMessage(code: ApiErrorCode, { retryAfterSeconds = 1 }: ErrorDetails): string {
  if (code !== 'rate_limited') return USER_MESSAGES[code] ?? DEFAULT_MESSAGE;
  const minutes = Math.max(1, Math.ceil(retryAfterSeconds / 60));
  const delay =
    minutes <= 60 ? formatCount(minutes, 'minute') : formatCount(Math.ceil(minutes / 60), 'hour');
  return `Too many attempts. Try again in ${delay}.`;
}
