export interface RecorderStatus {
  /** False while paused, by the user or by a call. */
  isRecording: boolean;
  durationMs: number;
  /** The input level relative to full scale, from -160 to 0. */
  decibels: number;
}

export interface RecordingSession {
  /** The `FileStore` path that the platform writes to. The file is usable after a crash. */
  capturePath: string;
  /** False on Android without notification permission: leaving the app then pauses the recording. */
  canRecordInBackground: boolean;
  getStatus(): RecorderStatus;
  /** Starts or resumes. */
  record(): void;
  pause(): void;
  /** Releases the microphone. The session is unusable afterwards. */
  stop(): Promise<void>;
}

export interface ExportedRecording {
  durationMs: number;
  /** Evenly spaced over the recording, relative to any fixed level. */
  loudnessDecibels: number[];
}

export interface AudioRecorder {
  /** The type of the files that `exportRecording` writes. */
  fileType: { extension: string; mime: string };
  /** `onEnd` is called if the platform ends the recording: an error, or Stop in its notification. */
  openSession(onEnd: () => void): Promise<RecordingSession>;
  /** Writes a capture as a seekable file. Resolves to null if the capture holds no sound. */
  exportRecording(capturePath: string, path: string): Promise<ExportedRecording | null>;
}
