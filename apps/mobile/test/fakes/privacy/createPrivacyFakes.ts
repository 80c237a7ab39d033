export function createPrivacyFakes() {
  const fakes = {
    unlockResult: 'unlocked',
    isScreenCaptureBlocked: false,
    authenticateUser: async () => fakes.unlockResult,
    async setScreenCaptureBlocked(isBlocked) {
      fakes.isScreenCaptureBlocked = isBlocked;
    },
  };
  return fakes;
}
