import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { PrivacyAdapters } from '../../privacy/privacyAdapters';

export function createPrivacyAdapters(): PrivacyAdapters {
  return {
    async authenticateUser(promptMessage) {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noScreenLock';
      const { success } = await authenticateAsync({ promptMessage });
      return success ? 'unlocked' : 'refused';
    },
  };
}
