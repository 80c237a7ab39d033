import { UserFacingError } from '../userFacingError';

const MESSAGES = {
  notABackup: 'This file isn’t an Inkfold backup. Choose a file whose name ends in “.inkfold”.',
  newerFormat: 'This backup was made by a newer version of Inkfold. Update the app to restore it.',
  truncated: 'This backup is incomplete: the end of the file is missing. Try another copy.',
  altered: 'This backup has been damaged or altered, so it can’t be restored. Try another one.',
  wrongPassphrase: 'That isn’t the passphrase for this backup.',
  passphraseMissing: 'Set a backup passphrase first.',
  signedOut: 'Sign in to use Google Drive backups.',
  driveUnsupported: 'This version of Inkfold was built without Google Drive.',
  driveRevoked: 'Inkfold no longer has access to your Google Drive.',
  driveFull: 'Your Google Drive is full. Free up some space and try again.',
  driveUnreachable: 'Google Drive can’t be reached. Check your connection and try again.',
  driveRefused: 'Google Drive refused the request. Try again later.',
  verificationFailed: 'The backup didn’t reach Google Drive intact. Try again.',
  offline: 'You’re offline. Connect to the internet and try again.',
  unknown: 'Something went wrong. Check that this device has free space and try again.',
};

export type BackupErrorCode = keyof typeof MESSAGES;

export class BackupError extends UserFacingError {
  override name = 'BackupError';
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, options?: ErrorOptions) {
    super(MESSAGES[code], options);
    this.code = code;
  }
}

export function getBackupErrorCode(error: unknown): BackupErrorCode {
  return error instanceof BackupError ? error.code : 'unknown';
}

export function getBackupErrorMessage(code: BackupErrorCode): string {
  return MESSAGES[code];
}
