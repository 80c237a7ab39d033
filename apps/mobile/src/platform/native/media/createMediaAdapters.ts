import { requestRecordingPermissionsAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import {
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import type { CoreAdapters } from '../../coreAdapters';
import type { MediaAdapters, VideoFrame } from '../../media/mediaAdapters';
import { getFile } from '../expoFileStore';
import { expoAudioPlayer } from './expoAudioPlayer';
import { createExpoAudioRecorder } from './expoAudioRecorder';
import { expoFileTransport } from './expoFileTransport';
import { expoMediaPicker } from './expoMediaPicker';

const FLAG_GRANT_READ_URI_PERMISSION = 1;
const MAX_VIDEO_FRAME_SIZE = 480;

const PERMISSION_REQUESTS = {
  camera: requestCameraPermissionsAsync,
  microphone: requestRecordingPermissionsAsync,
  photos: requestMediaLibraryPermissionsAsync,
};

export function createMediaAdapters({ fileStore, shareSheet }: CoreAdapters): MediaAdapters {
  return {
    requestPermission: async (permission) => (await PERMISSION_REQUESTS[permission]()).granted,
    picker: expoMediaPicker,
    async deletePickerCopy(uri) {
      if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
    },
    recorder: createExpoAudioRecorder(fileStore),
    player: expoAudioPlayer,
    transport: expoFileTransport,
    readFirstVideoFrame,
    async openFile(path, mime) {
      const file = getFile(path);
      // iOS lists the apps that open a file in its share sheet.
      if (Platform.OS === 'ios') return shareSheet.shareFile(file.uri, mime);
      await startActivityAsync('android.intent.action.VIEW', {
        data: file.contentUri,
        type: mime,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    },
  };
}

async function readFirstVideoFrame(uri: string): Promise<VideoFrame> {
  const player = createVideoPlayer(null);
  try {
    // The constructor loads its source in the background, and iOS has no frames until it is loaded.
    await player.replaceAsync({ uri });
    const [frame] = await player.generateThumbnailsAsync([0], {
      maxWidth: MAX_VIDEO_FRAME_SIZE,
      maxHeight: MAX_VIDEO_FRAME_SIZE,
    });
    return frame;
  } finally {
    player.release();
  }
}
