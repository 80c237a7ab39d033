import { createStore, type StoreApi } from 'zustand/vanilla';

import { getAttachmentPath } from '../../domain/note/mediaPaths';
import type { Attachment } from '../../domain/note/noteSnapshot';
import { UserFacingError } from '../../domain/userFacingError';
import { clampNumber } from '../../domain/utils/clampNumber';
import type { PlaybackSession, PlayerStatus } from '../../platform/media/audioPlayer';
import type { CoreServices } from '../coreServices';

const PLAYBACK_RATES = [1, 1.25, 1.5, 2, 0.75];

export interface PlaybackState {
  /** Null when no attachment is loaded or loading. */
  attachmentId: string | null;
  phase: 'loading' | 'playing' | 'paused';
  positionMs: number;
  durationMs: number;
  /** Applies to later recordings too. */
  rate: number;
}

/** Plays one audio attachment at a time. */
export interface PlaybackService {
  store: StoreApi<PlaybackState>;
  /** Plays or pauses `attachment`, downloading it first if necessary. */
  togglePlayback(attachment: Attachment): Promise<void>;
  seekTo(positionMs: number): Promise<void>;
  selectNextRate(): void;
  stopPlayback(): void;
}

interface PlaybackDependencies extends Pick<CoreServices, 'adapters' | 'toasts'> {
  ensureDownloaded(attachment: Attachment): Promise<void>;
  isRecording(): boolean;
}

const STOPPED_STATE = {
  attachmentId: null,
  phase: 'paused',
  positionMs: 0,
  durationMs: 0,
} as const;

export function createPlaybackService({
  adapters,
  toasts,
  ensureDownloaded,
  isRecording,
}: PlaybackDependencies): PlaybackService {
  const store = createStore<PlaybackState>(() => ({ ...STOPPED_STATE, rate: 1 }));
  let session: PlaybackSession | null = null;
  /** Raised by every stop, so that a load which it interrupted can detect that. */
  let generation = 0;

  function stopPlayback(): void {
    generation += 1;
    session?.release();
    session = null;
    store.setState(STOPPED_STATE);
  }

  function handleStatus(status: PlayerStatus): void {
    if (status.hasFailed) {
      toasts.showToast({ message: 'This device can’t play this recording.', tone: 'error' });
    }
    if (status.hasFailed || status.hasEnded) return stopPlayback();
    store.setState(({ durationMs }) => ({
      phase: status.isPlaying ? 'playing' : 'paused',
      positionMs: status.positionMs,
      durationMs: status.durationMs || durationMs,
    }));
  }

  async function startPlayback(attachment: Attachment): Promise<void> {
    if (isRecording()) throw new UserFacingError('Stop recording to play this.');
    stopPlayback();
    const startGeneration = generation;
    const isCurrent = (): boolean => generation === startGeneration;
    const durationMs = attachment.durationMs ?? 0;
    store.setState({ attachmentId: attachment.id, phase: 'loading', durationMs });
    try {
      await ensureDownloaded(attachment);
      const uri = await adapters.fileStore.resolveUri(getAttachmentPath(attachment));
      if (!isCurrent()) return;
      const openedSession = await adapters.media.player.openSession(uri, handleStatus);
      if (!isCurrent()) return openedSession.release();
      session = openedSession;
      session.setRate(store.getState().rate);
      session.play();
    } catch (error) {
      if (!isCurrent()) return;
      stopPlayback();
      throw error;
    }
  }

  return {
    store,
    async togglePlayback(attachment) {
      const { attachmentId, phase } = store.getState();
      if (attachment.id !== attachmentId) await startPlayback(attachment);
      else if (phase === 'playing') session?.pause();
      else session?.play();
    },
    async seekTo(requestedPositionMs) {
      const positionMs = clampNumber(requestedPositionMs, 0, store.getState().durationMs);
      store.setState({ positionMs });
      await session?.seekTo(positionMs);
    },
    selectNextRate() {
      const rate = PLAYBACK_RATES[PLAYBACK_RATES.indexOf(store.getState().rate) + 1] ?? 1;
      store.setState({ rate });
      session?.setRate(rate);
    },
    stopPlayback,
  };
}
