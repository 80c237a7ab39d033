import type { PrivacyAdapters } from '../../../src/platform/privacy/privacyAdapters';
import { isSwitchEnabled } from '../../previewSwitches';

export function createPrivacyStandIns(): PrivacyAdapters {
  return {
    async authenticateUser() {
      if (isSwitchEnabled('noScreenLock')) return 'noScreenLock';
      return isSwitchEnabled('unlockFails') ? 'refused' : 'unlocked';
    },
    setScreenCaptureBlocked: async () => undefined,
  };
}
