export function createPrivacyFakes() {
  const fakes = { unlockResult: 'unlocked', authenticateUser: async () => fakes.unlockResult };
  return fakes;
}
