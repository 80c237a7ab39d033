export interface PlayerStatus {
  isPlaying: boolean;
  positionMs: number;
  /** 0 until the file has loaded. */
  durationMs: number;
  hasEnded: boolean;
  hasFailed: boolean;
}

export interface PlaybackSession {
  play(): void;
  pause(): void;
  seekTo(positionMs: number): Promise<void>;
  setRate(rate: number): void;
  /** Stops the sound. The session is unusable afterwards. */
  release(): void;
}

export interface AudioPlayer {
  openSession(uri: string, onStatus: (status: PlayerStatus) => void): Promise<PlaybackSession>;
  /** Reads an audio or video file. Resolves to null if the platform cannot play it. */
  readDurationMs(uri: string): Promise<number | null>;
}
