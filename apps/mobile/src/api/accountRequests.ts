import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from './apiTypes';

export type DeviceSession = ApiSchemas['Session'];

export async function putPassword(
  http: AxiosInstance,
  request: ApiSchemas['PasswordChange'],
): Promise<void> {
  await http.put('/account/password', request);
}

export async function requestAccountDeletion(http: AxiosInstance, password: string): Promise<void> {
  await http.post('/account/delete', { password });
}

export async function fetchDeviceSessions(http: AxiosInstance): Promise<DeviceSession[]> {
  return (await http.get<ApiSchemas['SessionList']>('/account/sessions')).data.sessions;
}

export async function deleteDeviceSession(http: AxiosInstance, sessionId: string): Promise<void> {
  await http.delete(`/account/sessions/${sessionId}`);
}
