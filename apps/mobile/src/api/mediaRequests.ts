import { UserFacingError } from '../domain/userFacingError';
import type { FileTransport, TransferRequest } from '../platform/media/fileTransport';
import { ApiError } from './apiError';
import type { AuthorizedClient } from './authorizedClient';

export interface MediaRequest extends Omit<TransferRequest, 'url' | 'headers'> {
  client: AuthorizedClient;
  transport: FileTransport;
  mediaId: string;
}

/**
 * Requests the file's first byte. Before a transfer, this also refreshes an expired token, which
 * would otherwise cost a whole upload.
 */
export async function isMediaOnServer({ client, mediaId, signal }: MediaRequest): Promise<boolean> {
  try {
    const { status, headers } = await client.http.get(`/media/${mediaId}`, {
      headers: { Range: 'bytes=0-0' },
      responseType: 'arraybuffer',
      signal,
    });
    if (headers['content-type'] === 'application/octet-stream') return true;
    throw new ApiError('unexpected_response', { status });
  } catch (error) {
    if (error instanceof ApiError && error.details.status === 404) return false;
    throw error;
  }
}

export async function uploadMedia(request: MediaRequest): Promise<void> {
  const status = await sendTransfer(request, request.transport.uploadFile);
  if (status === 413) throw new ApiError('payload_too_large', { status });
  if (status === 507) throw new ApiError('storage_full', { status });
  if (status !== 204) throw new ApiError('unexpected_response', { status });
}

export async function downloadMedia(request: MediaRequest): Promise<void> {
  await sendTransfer(request, async (transferRequest) => {
    await request.transport.downloadFile(transferRequest);
    return 200;
  });
}

async function sendTransfer(
  { client, mediaId, path, signal, onProgress }: MediaRequest,
  send: (request: TransferRequest) => Promise<number>,
): Promise<number> {
  onProgress(0);
  const response = await client.sendAuthorized(async ({ serverUrl, headers }) => {
    try {
      const url = `${serverUrl}/media/${mediaId}`;
      return { status: await send({ url, headers, path, signal, onProgress }) };
    } catch (error) {
      // The platform reports a lost connection and a full disk with the same error code.
      throw new UserFacingError(
        'Interrupted. Check your connection and this device’s free space.',
        {
          cause: error,
        },
      );
    }
  });
  return response.status;
}
