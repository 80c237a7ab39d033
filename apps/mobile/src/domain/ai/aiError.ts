import { UserFacingError } from '../userFacingError';

const UNAVAILABLE_TITLE = 'AI unavailable on this device';

const FAILURE_TEXTS = {
  offerCloud: [UNAVAILABLE_TITLE, 'Cloud AI can do this through your server instead.'],
  cloudNotAllowed: [UNAVAILABLE_TITLE, 'To use cloud AI instead, allow it in Settings.'],
  signedOut: [UNAVAILABLE_TITLE, 'Sign in to use cloud AI instead.'],
  privateNote: [UNAVAILABLE_TITLE, 'This note is private, so it never goes to cloud AI.'],
  offline: ['You’re offline', 'Cloud AI needs a connection. Nothing has been changed.'],
  timeout: ['No response', 'The AI stopped responding. Nothing has been changed.'],
  modelNotReady: [
    'The on-device model isn’t ready',
    'The system may still be downloading it. Try again later.',
  ],
  microphoneDenied: [
    'Microphone access is off',
    'The system’s speech recognition needs it, even for a saved recording.',
  ],
  tooLongToTranscribe: [
    'Too long to transcribe',
    'Recordings of up to 30 minutes can be transcribed.',
  ],
  noSpeech: ['No speech found', 'No words could be made out in this recording.'],
  emptyNote: ['This note is empty', 'Write, record or attach something first.'],
  nothingToSummarise: [
    'Nothing to summarise',
    'This note has no text, and nothing could be read from a recording or an image.',
  ],
} as const;

export type AiErrorReason = keyof typeof FAILURE_TEXTS;

/** A failure that the screens explain with a title and offer a specific action for. */
export class AiError extends UserFacingError {
  override name = 'AiError';
  readonly reason: AiErrorReason;
  readonly title: string;

  constructor(reason: AiErrorReason) {
    const [title, message] = FAILURE_TEXTS[reason];
    super(message);
    this.reason = reason;
    this.title = title;
  }
}
