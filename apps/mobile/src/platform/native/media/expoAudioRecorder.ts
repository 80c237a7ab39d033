import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  type RecordingOptions,
  requestNotificationPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { MAX_RECORDING_DURATION_MS, RECORDING_SAMPLE_RATE } from '../../../domain/media/recording';
import type { FileStore } from '../../fileStore';
import type { AudioRecorder, RecordingSession } from '../../media/audioRecorder';
import { exportAdtsRecording, M4A_FILE_TYPE } from '../../media/exportAdtsRecording';

const ANDROID_13_API_LEVEL = 33;
const SILENCE_DECIBELS = -160;

/** The native constructor reads the platform's own options from the top level. */
const RECORDING_OPTIONS: Partial<RecordingOptions> = {
  directory: 'document',
  // iOS chooses the ADTS container from this extension.
  extension: '.aac',
  sampleRate: RECORDING_SAMPLE_RATE,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
  ...(Platform.OS === 'android'
    ? { outputFormat: 'aac_adts', audioEncoder: 'aac' }
    : { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }),
};

export function createExpoAudioRecorder(fileStore: FileStore): AudioRecorder {
  return {
    fileType: M4A_FILE_TYPE,
    openSession,
    exportRecording: (capturePath, path) => exportAdtsRecording(fileStore, capturePath, path),
  };
}

async function openSession(onEnd: () => void): Promise<RecordingSession> {
  const canRecordInBackground = await requestBackgroundRecording();
  await setAudioModeAsync({
    allowsRecording: true,
    allowsBackgroundRecording: canRecordInBackground,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
  const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
  try {
    await recorder.prepareToRecordAsync();
  } catch (error) {
    recorder.release();
    throw error;
  }
  const subscription = recorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
    if (isFinished) onEnd();
  });
  const file = new File(recorder.uri ?? '');
  return {
    capturePath: `${file.parentDirectory.name}/${file.name}`,
    canRecordInBackground,
    getStatus() {
      const { isRecording, durationMillis, metering } = recorder.getStatus();
      return { isRecording, durationMs: durationMillis, decibels: metering ?? SILENCE_DECIBELS };
    },
    record() {
      // Android suspends JavaScript timers while the screen is locked, so it needs a native limit.
      const remainingMs = MAX_RECORDING_DURATION_MS - recorder.getStatus().durationMillis;
      recorder.record(Platform.OS === 'android' ? { forDuration: remainingMs / 1000 } : undefined);
    },
    pause: () => recorder.pause(),
    async stop() {
      subscription.remove();
      try {
        await recorder.stop();
      } finally {
        recorder.release();
      }
    },
  };
}

/** Android records in the background only while it shows a notification. */
async function requestBackgroundRecording(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_13_API_LEVEL) return true;
  return (await requestNotificationPermissionsAsync()).granted;
}
