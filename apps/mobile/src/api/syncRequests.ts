import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from './apiTypes';

export type PushOperation = ApiSchemas['PushOperation'];
export type PushResult = ApiSchemas['PushResult'];
export type PullPage = ApiSchemas['PullResponse'];

export const SYNC_SCHEMA_VERSION = 1;

/** Long enough for the largest note on a slow mobile connection. */
const SYNC_TIMEOUT_MS = 120_000;

export interface SyncRequestContext {
  http: AxiosInstance;
  signal: AbortSignal;
}

/** Resolves to one result per operation, in the same order. */
export async function pushOperations(
  { http, signal }: SyncRequestContext,
  databaseGeneration: string,
  operations: PushOperation[],
): Promise<PushResult[]> {
  const request: ApiSchemas['PushRequest'] = {
    schemaVersion: SYNC_SCHEMA_VERSION,
    databaseGeneration,
    operations,
  };
  const options = { signal, timeout: SYNC_TIMEOUT_MS };
  return (await http.post<ApiSchemas['PushResponse']>('/sync/push', request, options)).data.results;
}

export async function pullPage(
  { http, signal }: SyncRequestContext,
  databaseGeneration: string,
  cursor: number,
): Promise<PullPage> {
  const params = { since: cursor, schemaVersion: SYNC_SCHEMA_VERSION, databaseGeneration };
  const options = { params, signal, timeout: SYNC_TIMEOUT_MS };
  return (await http.get<PullPage>('/sync/pull', options)).data;
}
