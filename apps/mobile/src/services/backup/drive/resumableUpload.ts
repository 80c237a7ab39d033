import { BackupError, getBackupErrorCode } from '../../../domain/backup/backupErrors';
import type { TaskContext } from '../../../domain/utils/taskContext';
import type { FileStore } from '../../../platform/fileStore';
import { getFileRange } from '../../fileChunks';
import type { DriveResponse, DriveSession } from './driveSession';

interface ResumableUpload {
  /** The `files.create` URL, with `uploadType=resumable`. */
  url: string;
  metadata: object;
  path: string;
}

/** Drive requires a multiple of 256 KiB. */
export const TRANSFER_CHUNK_BYTES = 8 * 262_144;

const RESUME_INCOMPLETE_STATUS = 308;

/** Follows Drive's resumable upload protocol, and resolves to the response that holds the new file. */
export async function uploadResumably(
  session: DriveSession,
  fileStore: FileStore,
  { url, metadata, path }: ResumableUpload,
  task: TaskContext,
): Promise<DriveResponse> {
  const { signal } = task;
  const totalBytes = (await getFileRange(fileStore, path)).length;

  async function requestUploadUrl(): Promise<string> {
    const { headers } = await session.sendRequest({
      url,
      method: 'POST',
      headers: {
        'Content-Type': 'application/json; charset=UTF-8',
        'X-Upload-Content-Type': 'application/octet-stream',
        'X-Upload-Content-Length': String(totalBytes),
      },
      body: JSON.stringify(metadata),
      signal,
    });
    const uploadUrl = headers.get('Location');
    if (uploadUrl === null) throw new Error('The upload session response has no Location header');
    return uploadUrl;
  }

  function putRange(uploadUrl: string, range: string, body: Uint8Array): Promise<DriveResponse> {
    return session.sendRequest({
      url: uploadUrl,
      method: 'PUT',
      headers: { 'Content-Range': `bytes ${range}/${totalBytes}` },
      body,
      signal,
      acceptedStatuses: [RESUME_INCOMPLETE_STATUS],
    });
  }

  /** Resolves once Drive holds more than `offset` bytes. */
  function sendNextChunk(uploadUrl: string, offset: number): Promise<DriveResponse> {
    return session.runWithRetries(async (isRetry) => {
      let start = offset;
      if (isRetry) {
        // Any part of the failed request may have been stored.
        const statusResponse = await putRange(uploadUrl, '*', new Uint8Array());
        start = getStoredByteCount(statusResponse);
        if (start > offset) return statusResponse;
      }
      const chunk = await fileStore.readBytes(path, start, TRANSFER_CHUNK_BYTES);
      const response = await putRange(uploadUrl, `${start}-${start + chunk.length - 1}`, chunk);
      if (getStoredByteCount(response) <= start) throw new BackupError('driveUnreachable');
      return response;
    }, signal);
  }

  function getStoredByteCount({ status, headers }: DriveResponse): number {
    if (status !== RESUME_INCOMPLETE_STATUS) return totalBytes;
    const lastByteIndex = headers.get('Range')?.split('-')[1];
    return lastByteIndex === undefined ? 0 : Number(lastByteIndex) + 1;
  }

  async function runUploadSession(): Promise<DriveResponse> {
    const uploadUrl = await session.runWithRetries(requestUploadUrl, signal);
    let response = await sendNextChunk(uploadUrl, 0);
    while (response.status === RESUME_INCOMPLETE_STATUS) {
      const offset = getStoredByteCount(response);
      await task.reportProgress(offset / totalBytes);
      response = await sendNextChunk(uploadUrl, offset);
    }
    return response;
  }

  try {
    return await runUploadSession();
  } catch (error) {
    // A 4xx ends an upload session, so the upload starts again once.
    if (getBackupErrorCode(error) !== 'driveRefused') throw error;
    return runUploadSession();
  }
}
