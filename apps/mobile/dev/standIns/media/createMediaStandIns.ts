import type { CoreAdapters } from '../../../src/platform/coreAdapters';
import type { MediaAdapters, VideoFrame } from '../../../src/platform/media/mediaAdapters';
import { expoAudioPlayer } from '../../../src/platform/native/media/expoAudioPlayer';
import { expoMediaPicker } from '../../../src/platform/native/media/expoMediaPicker';
import { isSwitchEnabled } from '../../previewSwitches';
import { createPreviewAudioRecorder } from './previewAudioRecorder';
import { createPreviewFileTransport } from './previewFileTransport';

export function createMediaStandIns({ fileStore }: CoreAdapters): MediaAdapters {
  return {
    requestPermission: async (permission) => !isSwitchEnabled(`${permission}Denied`),
    picker: expoMediaPicker,
    deletePickerCopy: async (uri) => URL.revokeObjectURL(uri),
    recorder: createPreviewAudioRecorder(fileStore),
    player: expoAudioPlayer,
    transport: createPreviewFileTransport(fileStore),
    readFirstVideoFrame,
    async openFile(path) {
      const link = { href: await fileStore.resolveUri(path), download: path.split('/').at(-1) };
      Object.assign(document.createElement('a'), link).click();
    },
  };
}

async function readFirstVideoFrame(uri: string): Promise<VideoFrame> {
  const video = document.createElement('video');
  await new Promise((onseeked, onerror) => {
    Object.assign(video, { onseeked, onerror, muted: true, src: uri, currentTime: 0.001 });
  });
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: video.videoWidth, height: video.videoHeight });
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return { uri: canvas.toDataURL('image/jpeg') };
}
