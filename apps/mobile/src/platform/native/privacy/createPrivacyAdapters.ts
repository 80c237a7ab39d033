import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { PrivacyAdapters } from '../../privacy/privacyAdapters';

export function createPrivacyAdapters(): PrivacyAdapters {
  return {
    async authenticateUser(promptMessage) {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noScreenLock';
      const { success } = await authenticateAsync({ promptMessage });
      return success ? 'unlocked' : 'refused';
    },
    async setScreenCaptureBlocked(isBlocked) {
      if (Platform.OS !== 'android') return;
      await (isBlocked ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
    },
  };
}
