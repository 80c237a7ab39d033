/** Emptied at every app start. */
export const TEMPORARY_DIRECTORY = 'temporary';

/**
 * The app's private files. Every `path` is relative to the document directory, because iOS moves
 * that directory on update. Writes create missing parent directories and reject on a full disk.
 */
export interface FileStore {
  /** Returns a URI that images, players, uploads and the share sheet can open. */
  resolveUri(path: string): Promise<string>;
  /** Returns the size in bytes, or null if the file does not exist. */
  getSize(path: string): Promise<number | null>;
  /** Copies a file that a picker, recorder or another app provided. */
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates or replaces the file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file if it does not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces `destinationPath` if it exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing if the directory does not exist. */
  deleteDirectory(directory: string): Promise<void>;
  /** Returns the paths of the files directly in `directory`. */
  listFiles(directory: string): Promise<string[]>;
}
