import Constants from 'expo-constants';

import { PBKDF2_ITERATION_COUNT } from '../../../domain/backup/keyDerivation';
import { createGoogleDriveClient } from '../../../services/backup/drive/googleDriveClient';
import type { BackupAdapters } from '../../backup/backupAdapters';
import type { DriveClient } from '../../backup/driveClient';
import type { CoreAdapters } from '../../coreAdapters';
import { expoCryptoProvider } from './expoCryptoProvider';
import { GOOGLE_ENDPOINTS, requestGoogleRefreshToken } from './googleAuthorization';

interface BuildSettings {
  googleClientIds?: { android?: string; ios?: string };
}

export function createBackupAdapters(core: CoreAdapters): BackupAdapters {
  return {
    crypto: expoCryptoProvider,
    driveClient: createDriveClient(core),
    iterationCount: PBKDF2_ITERATION_COUNT,
  };
}

function createDriveClient({
  deviceInfo,
  fileStore,
  secureStorage,
}: CoreAdapters): DriveClient | null {
  const config = Constants.expoConfig;
  const settings: BuildSettings = config?.extra ?? {};
  const clientId = settings.googleClientIds?.[deviceInfo.platform];
  const applicationId =
    deviceInfo.platform === 'ios' ? config?.ios?.bundleIdentifier : config?.android?.package;
  if (!clientId || !applicationId) return null;
  return createGoogleDriveClient({
    clientId,
    apiOrigin: 'https://www.googleapis.com',
    tokenUrl: GOOGLE_ENDPOINTS.tokenEndpoint,
    fileStore,
    secureStorage,
    requestRefreshToken: () => requestGoogleRefreshToken(clientId, applicationId),
  });
}
