import type { ExpoConfig } from 'expo/config';

import extensionPlugins from './extensions.config.json';

const APP_ID = 'app.inkfold.notes';
const BRAND_COLOUR = '#0060CA';
const MICROPHONE_PERMISSION =
  'Inkfold uses the microphone to record voice memos and the sound of videos in your notes.';
const FACE_ID_PERMISSION = 'Inkfold uses Face ID to unlock your private notes.';

const environment: Record<string, string | undefined> = process.env;

const config: ExpoConfig = {
  name: 'Inkfold',
  slug: 'inkfold',
  version: '0.1.0',
  // expo-sharing's config plugin requires a string, not an array.
  scheme: 'inkfold',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Inkfold connects to your sync server when it is on this network.',
    },
  },
  android: {
    package: APP_ID,
    // Google's OAuth redirect uses the app id as its scheme. Prebuild adds it on iOS.
    scheme: APP_ID,
    // The system's backup would copy notes to Google without the user's passphrase.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_COLOUR,
    },
    // Without it, Android delays reminders to save power.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // expo-screen-capture asks for it to detect screenshots, which Inkfold does not do.
    blockedPermissions: ['android.permission.READ_MEDIA_IMAGES'],
  },
  extra: {
    googleClientIds: {
      android: environment.GOOGLE_ANDROID_CLIENT_ID,
      ios: environment.GOOGLE_IOS_CLIENT_ID,
    },
  },
  plugins: [
    'expo-sqlite',
    'expo-localization',
    'expo-background-task',
    'expo-web-browser',
    'expo-video',
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: '#F2F2F7',
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: '#000000' },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOUR }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Inkfold uses the camera to add photos and videos to your notes.',
        photosPermission: 'Inkfold adds the photos and videos that you choose to your notes.',
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundRecording: true },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE_PERMISSION,
        speechRecognitionPermission: 'Inkfold transcribes your voice memos on this device.',
      },
    ],
    ...Object.entries(extensionPlugins),
  ],
};

export default config;
