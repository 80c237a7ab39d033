import type { Timestamp } from '../../domain/note/noteSnapshot';
import type { TaskContext } from '../../domain/utils/taskContext';

export type DriveFileKind = 'archive' | 'media';

export interface DriveFile {
  id: string;
  sizeBytes: number;
  /** By Drive's clock. */
  createdAt: Timestamp;
  properties: Record<string, string>;
}

export interface DriveUpload {
  /** The `FileStore` path of a file that is not empty. */
  path: string;
  name: string;
  kind: DriveFileKind;
  /** Drive allows 124 bytes for a key and its value together. */
  properties: Record<string, string>;
}

/** The files that this app created in the user's Drive. Drive's failures reject with `BackupError`. */
export interface DriveClient {
  /** Asks for access. Resolves to the account's email address, or null if the user declines. */
  connect(): Promise<string | null>;
  /** Forgets this device's access. The files stay. */
  disconnect(): Promise<void>;
  list(kind: DriveFileKind, signal?: AbortSignal): Promise<DriveFile[]>;
  upload(upload: DriveUpload, task: TaskContext): Promise<DriveFile>;
  download(file: DriveFile, path: string, task: TaskContext): Promise<void>;
  /** Does nothing if the file does not exist. */
  delete(fileId: string): Promise<void>;
}
