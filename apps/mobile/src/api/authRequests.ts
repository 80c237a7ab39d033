import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from './apiTypes';

export type SessionGrant = ApiSchemas['SessionGrant'];

const SERVER_INFO_TIMEOUT_MS = 8000;

export async function fetchServerInfo(http: AxiosInstance): Promise<ApiSchemas['ServerInfo']> {
  const options = { timeout: SERVER_INFO_TIMEOUT_MS };
  return (await http.get<ApiSchemas['ServerInfo']>('/info', options)).data;
}

export async function registerAccount(
  http: AxiosInstance,
  request: ApiSchemas['SignUpRequest'],
): Promise<SessionGrant> {
  return (await http.post<SessionGrant>('/auth/register', request)).data;
}

export async function createSession(
  http: AxiosInstance,
  request: ApiSchemas['SignInRequest'],
): Promise<SessionGrant> {
  return (await http.post<SessionGrant>('/auth/login', request)).data;
}

export async function requestAccessToken(
  http: AxiosInstance,
  refreshToken: string,
): Promise<string> {
  const response = await http.post<ApiSchemas['RefreshResponse']>('/auth/refresh', {
    refreshToken,
  });
  return response.data.accessToken;
}

export async function revokeRefreshToken(http: AxiosInstance, refreshToken: string): Promise<void> {
  await http.post('/auth/logout', { refreshToken });
}

export async function requestPasswordReset(http: AxiosInstance, email: string): Promise<void> {
  await http.post('/auth/password-reset/request', { email });
}

export async function confirmPasswordReset(
  http: AxiosInstance,
  request: ApiSchemas['PasswordResetConfirmation'],
): Promise<void> {
  await http.post('/auth/password-reset/confirm', request);
}
