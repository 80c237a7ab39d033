import { buildDatedFileName } from '../../domain/media/attachment';
import { getFileExtension } from '../../domain/media/fileTypes';
import type { Adapters } from '../../platform/adapters';
import type { PickedFile } from '../../platform/documentPicker';
import { requirePermission } from './mediaPermissions';

export type AttachmentSource = 'cameraPhoto' | 'cameraVideo' | 'library' | 'files';

/** Rejects with `PermissionDeniedError` if the user has not allowed access to `source`. */
export async function pickFiles(
  adapters: Adapters,
  source: AttachmentSource,
): Promise<PickedFile[]> {
  const { media, documentPicker, clock } = adapters;
  if (source === 'files') return documentPicker.pickFiles({ allowsMultiple: true });
  if (source === 'library') {
    await requirePermission(media, 'photos');
    return media.picker.pickFromLibrary();
  }
  const isVideo = source === 'cameraVideo';
  await requirePermission(media, 'camera');
  if (isVideo) await requirePermission(media, 'microphone');
  const files = await media.picker.captureWithCamera(isVideo ? 'videos' : 'images');
  // The camera names its files with a UUID.
  const label = isVideo ? 'Video' : 'Photo';
  return files.map((file) => ({
    ...file,
    fileName: buildDatedFileName(label, clock.now(), getFileExtension(file.fileName)),
  }));
}
