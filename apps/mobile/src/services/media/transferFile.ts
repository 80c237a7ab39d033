import { hasErrorCode } from '../../api/apiError';
import {
  downloadMedia,
  isMediaOnServer,
  type MediaRequest,
  uploadMedia,
} from '../../api/mediaRequests';
import { selectMediaFiles } from '../../database/media/mediaQueries';
import { setMediaStatus } from '../../database/media/mediaWrites';
import type { MediaStatus } from '../../domain/media/mediaFile';
import { UPLOAD_REFUSED_TEXT } from '../../domain/media/transferDescription';
import { UserFacingError } from '../../domain/userFacingError';
import { TEMPORARY_DIRECTORY } from '../../platform/fileStore';
import type { AccountService } from '../account/accountService';
import type { CoreServices } from '../coreServices';

export interface TransferDependencies extends CoreServices {
  account: AccountService;
}

/** The file is neither on this device nor on the server. */
export class MediaNotUploadedError extends UserFacingError {
  override name = 'MediaNotUploadedError';
}

/** Copies the file to whichever of this device and the server lacks it. */
export async function transferFile(
  { database, adapters, account }: TransferDependencies,
  options: Pick<MediaRequest, 'mediaId' | 'signal' | 'onProgress'>,
): Promise<void> {
  const { fileStore, media } = adapters;
  const [file] = await database.read((connection) =>
    selectMediaFiles(connection, [options.mediaId]),
  );
  if (!file) return;
  const saveStatus = (status: MediaStatus): Promise<void> =>
    database.write((connection) => setMediaStatus(connection, file.id, status));

  const isOnDevice = (await fileStore.getSize(file.path)) !== null;
  if (!isOnDevice && file.status !== 'remote') await saveStatus('remote');
  const request = { ...options, client: account, transport: media.transport, path: file.path };
  const isOnServer = await isMediaOnServer(request);

  if (!isOnDevice && !isOnServer) {
    throw new MediaNotUploadedError('Your other device hasn’t uploaded this file yet.');
  } else if (!isOnDevice) {
    const partialPath = `${TEMPORARY_DIRECTORY}/${file.id}.download`;
    try {
      await downloadMedia({ ...request, path: partialPath });
      await fileStore.moveFile(partialPath, file.path);
    } finally {
      await fileStore.deleteFile(partialPath);
    }
  } else if (!isOnServer) {
    await uploadMedia(request).catch(async (error: unknown) => {
      if (!hasErrorCode(error, 'payload_too_large')) throw error;
      await saveStatus('failed');
      throw new UserFacingError(UPLOAD_REFUSED_TEXT);
    });
  }
  await saveStatus('synced');
}
