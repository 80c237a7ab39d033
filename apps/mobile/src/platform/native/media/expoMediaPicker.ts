import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { PickedFile } from '../../documentPicker';
import type { MediaPicker } from '../../media/mediaAdapters';

const CAMERA_JPEG_QUALITY = 0.85;

export const expoMediaPicker: MediaPicker = {
  captureWithCamera: async (mediaType) =>
    getPickedFiles(
      await launchCameraAsync({ mediaTypes: mediaType, quality: CAMERA_JPEG_QUALITY }),
    ),
  pickFromLibrary: async () =>
    getPickedFiles(
      await launchImageLibraryAsync({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        shouldDownloadFromNetwork: true,
        // JPEG instead of HEIC, which Android before version 10 cannot show.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      }),
    ),
  async takePendingResult() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? getPickedFiles(result) : [];
  },
};

function getPickedFiles({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) => ({
    uri,
    fileName: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
    mime: mimeType ?? 'application/octet-stream',
    sizeBytes: fileSize ?? null,
  }));
}
