import type { CryptoProvider } from './cryptoProvider';
import type { DriveClient } from './driveClient';

export interface BackupAdapters {
  crypto: CryptoProvider;
  /** Null in a build without a Google client id. */
  driveClient: DriveClient | null;
  /** The PBKDF2 iteration count for a new passphrase. A restore reads it from the backup. */
  iterationCount: number;
}
