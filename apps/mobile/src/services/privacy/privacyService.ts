import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Timestamp } from '../../domain/note/noteSnapshot';
import { UserFacingError } from '../../domain/userFacingError';
import { combineSubscriptions, type Unsubscribe } from '../../domain/utils/eventEmitter';
import type { Adapters } from '../../platform/adapters';
import type { LifecycleState } from '../../platform/appLifecycle';

interface PrivacyState {
  unlockedNoteIds: string[];
  /** When the app was left with a private note open. While set, a cover hides every screen. */
  suspendedAt: Timestamp | null;
}

/** Each unlock rejects with a `UserFacingError` if the device has no screen lock. */
export interface PrivacyService {
  store: StoreApi<PrivacyState>;
  /** Resolves to false if the user cancels or fails the prompt. */
  requestUnlock(promptMessage: string): Promise<boolean>;
  unlockNote(noteId: string): Promise<boolean>;
  lockNote(noteId: string): void;
  lockAllNotes(): void;
  /** Removes the cover after an unlock. */
  resumeAccess(): Promise<void>;
  start(): Unsubscribe;
}

/** Android's pickers and permission prompts put the app in the background for a moment. */
const RESUME_WITHOUT_UNLOCK_MS = 30_000;
const UNLOCK_PROMPT = 'Unlock your private note';
const LOCKED_STATE: PrivacyState = { unlockedNoteIds: [], suspendedAt: null };

export function createPrivacyService({
  privacy,
  appLifecycle,
  clock,
  reportError,
}: Adapters): PrivacyService {
  const store = createStore<PrivacyState>(() => LOCKED_STATE);

  async function requestUnlock(promptMessage: string): Promise<boolean> {
    const result = await privacy.authenticateUser(promptMessage);
    if (result === 'noScreenLock') {
      throw new UserFacingError(
        'Private notes need a screen lock. Set one in your device’s settings.',
      );
    }
    return result === 'unlocked';
  }

  function handleLifecycleChange(state: LifecycleState): void {
    const { unlockedNoteIds, suspendedAt } = store.getState();
    if (suspendedAt === null) {
      if (state === 'background' && unlockedNoteIds.length > 0)
        store.setState({ suspendedAt: clock.now() });
      return;
    }
    const isShortAbsence = Math.abs(clock.now() - suspendedAt) < RESUME_WITHOUT_UNLOCK_MS;
    if (state === 'foreground' && isShortAbsence) store.setState({ suspendedAt: null });
  }

  function updateScreenCapture({ unlockedNoteIds }: PrivacyState): void {
    privacy.setScreenCaptureBlocked(unlockedNoteIds.length > 0).catch(reportError);
  }

  return {
    store,
    requestUnlock,
    async unlockNote(noteId) {
      const isUnlocked = await requestUnlock(UNLOCK_PROMPT);
      if (isUnlocked)
        store.setState(({ unlockedNoteIds }) => ({
          unlockedNoteIds: [...unlockedNoteIds, noteId],
        }));
      return isUnlocked;
    },
    lockNote(noteId) {
      const unlockedNoteIds = store.getState().unlockedNoteIds.filter((id) => id !== noteId);
      store.setState(unlockedNoteIds.length > 0 ? { unlockedNoteIds } : LOCKED_STATE);
    },
    lockAllNotes: () => store.setState(LOCKED_STATE),
    async resumeAccess() {
      if (await requestUnlock(UNLOCK_PROMPT)) store.setState({ suspendedAt: null });
    },
    start: () =>
      combineSubscriptions([
        appLifecycle.subscribe(handleLifecycleChange),
        store.subscribe(updateScreenCapture),
      ]),
  };
}
