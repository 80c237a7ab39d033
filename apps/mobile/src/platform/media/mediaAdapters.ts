import type { ImageProps } from 'expo-image';

import type { PickedFile } from '../documentPicker';
import type { AudioPlayer } from './audioPlayer';
import type { AudioRecorder } from './audioRecorder';
import type { FileTransport } from './fileTransport';

export type MediaPermission = 'camera' | 'microphone' | 'photos';

/** Each picker resolves to an empty array if the user cancels. */
export interface MediaPicker {
  captureWithCamera(mediaType: 'images' | 'videos'): Promise<PickedFile[]>;
  pickFromLibrary(): Promise<PickedFile[]>;
  /** Resolves once to the result of a picker that was open when Android ended the app. */
  takePendingResult(): Promise<PickedFile[]>;
}

export type VideoFrame = ImageProps['source'];

export interface MediaAdapters {
  /** Shows the system's prompt if it still may, and resolves to whether access is granted. */
  requestPermission(permission: MediaPermission): Promise<boolean>;
  picker: MediaPicker;
  /** Deletes the copy that a picker made in the app's cache. Never touches the user's original. */
  deletePickerCopy(uri: string): Promise<void>;
  recorder: AudioRecorder;
  player: AudioPlayer;
  transport: FileTransport;
  readFirstVideoFrame(uri: string): Promise<VideoFrame>;
  /** Opens the file at a `FileStore` path in another app. */
  openFile(path: string, mime: string): Promise<void>;
}
