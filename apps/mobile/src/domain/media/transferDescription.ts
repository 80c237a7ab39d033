import type { Attachment } from '../note/noteSnapshot';
import type { MediaStatus } from './mediaFile';

/** On a metered network, a larger file downloads only when the user opens it. */
export const MAX_METERED_DOWNLOAD_BYTES = 10 * 1024 * 1024;
export const UPLOAD_REFUSED_TEXT = 'This file is too large for the server.';

export type Connectivity = 'signedOut' | 'offline' | 'metered' | 'unmetered';

export interface AttachmentTransfer {
  attachment: Attachment;
  status: MediaStatus;
  /** Why the latest attempt failed. */
  failureMessage: string | null;
}

export type TransferPhase =
  | 'local'
  | 'awaitingUpload'
  | 'uploading'
  | 'awaitingDownload'
  | 'downloading'
  | 'synced'
  | 'failed';

export interface TransferDescription {
  phase: TransferPhase;
  text: string;
  /** From 0 to 1 while uploading or downloading, otherwise null. */
  progress: number | null;
  canRetry: boolean;
}

export function describeTransfer(
  { attachment, status, failureMessage }: AttachmentTransfer,
  connectivity: Connectivity,
  progress: number | null,
): TransferDescription {
  const idle = { progress: null, canRetry: false };
  const isDownload = status === 'remote';
  if (connectivity === 'signedOut') {
    return isDownload
      ? { ...idle, phase: 'awaitingDownload', text: 'Sign in to download' }
      : { ...idle, phase: 'local', text: 'On this device' };
  }
  if (status === 'synced') return { ...idle, phase: 'synced', text: 'Synced' };
  if (progress !== null) {
    return isDownload
      ? { ...idle, phase: 'downloading', text: 'Downloading', progress }
      : { ...idle, phase: 'uploading', text: 'Uploading', progress };
  }
  if (status === 'failed') {
    return { ...idle, phase: 'failed', text: UPLOAD_REFUSED_TEXT, canRetry: true };
  }

  const phase = isDownload ? 'awaitingDownload' : 'awaitingUpload';
  if (connectivity === 'offline') return { ...idle, phase, text: 'Waiting for a connection' };
  if (failureMessage !== null) return { ...idle, phase, text: failureMessage, canRetry: true };
  if (!isDownload) return { ...idle, phase, text: 'Waiting to upload' };
  const needsWifi = connectivity === 'metered' && attachment.sizeBytes > MAX_METERED_DOWNLOAD_BYTES;
  return { ...idle, phase, text: needsWifi ? 'Waiting for Wi-Fi' : 'Waiting to download' };
}
