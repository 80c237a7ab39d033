import axios, { type AxiosAdapter, type AxiosInstance, isAxiosError, isCancel } from 'axios';

import { ApiError, createResponseError } from './apiError';

const REQUEST_TIMEOUT_MS = 20_000;

/** Returns an axios instance that rejects with `ApiError`, or with `CanceledError` if aborted. */
export function createHttpClient(sendRequest: AxiosAdapter, serverUrl?: string): AxiosInstance {
  const http = axios.create({
    adapter: sendRequest,
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
  });
  http.interceptors.response.use(
    (response) => {
      const body: unknown = response.data;
      const isPlainText = typeof body === 'string' && body !== '';
      if (response.status >= 300 || isPlainText) throw createResponseError(response.status, body);
      return response;
    },
    (error: unknown) => {
      if (isCancel(error) || !isAxiosError(error)) throw error;
      throw new ApiError('network_error', { message: String(error) });
    },
  );
  return http;
}
