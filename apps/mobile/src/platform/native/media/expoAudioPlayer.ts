import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioPlayer } from '../../media/audioPlayer';

const STATUS_INTERVAL_MS = 200;
const LOAD_TIMEOUT_MS = 5_000;

export const expoAudioPlayer: AudioPlayer = {
  async openSession(uri, onStatus) {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    // Android ends background playback without these controls. The title must name no note.
    player.setActiveForLockScreen(true, { title: 'Recording', artist: 'Inkfold' });
    const subscription = player.addListener('playbackStatusUpdate', (status) =>
      onStatus({
        isPlaying: status.playing,
        positionMs: status.currentTime * 1000,
        durationMs: status.duration * 1000,
        hasEnded: status.didJustFinish,
        hasFailed: Boolean(status.error),
      }),
    );
    return {
      play: () => player.play(),
      pause: () => player.pause(),
      seekTo: (positionMs) => player.seekTo(positionMs / 1000),
      setRate: (rate) => player.setPlaybackRate(rate, 'high'),
      release() {
        subscription.remove();
        player.clearLockScreenControls();
        // No `pause` first: on iOS it deactivates the audio session that a new recording needs.
        player.remove();
        player.release();
      },
    };
  },
  readDurationMs(uri) {
    return new Promise((resolve) => {
      const player = createAudioPlayer({ uri });
      const timeout = setTimeout(() => finishReading(player.duration), LOAD_TIMEOUT_MS);
      const subscription = player.addListener('playbackStatusUpdate', (status) => {
        if (status.isLoaded || status.error) finishReading(status.duration);
      });

      function finishReading(durationSeconds: number): void {
        clearTimeout(timeout);
        subscription.remove();
        player.remove();
        player.release();
        resolve(durationSeconds > 0 ? Math.round(durationSeconds * 1000) : null);
      }
    });
  },
};
