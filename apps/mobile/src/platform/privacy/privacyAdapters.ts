export type UnlockResult = 'unlocked' | 'refused' | 'noScreenLock';

export interface PrivacyAdapters {
  /** Asks for the device's biometrics, with its passcode as the fallback. */
  authenticateUser(promptMessage: string): Promise<UnlockResult>;
  /** Blocks screenshots on Android, whose recent apps list takes one before the app can react. */
  setScreenCaptureBlocked(isBlocked: boolean): Promise<void>;
}
