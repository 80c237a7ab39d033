import { ApiError, type ApiErrorCode } from '../../api/apiError';
import { AiError, type AiErrorReason } from '../../domain/ai/aiError';
import { getUserMessage, UserFacingError } from '../../domain/userFacingError';
import type { ErrorReporter } from '../../platform/coreAdapters';

export interface AiFailure {
  /** Null for a failure whose only remedy is to try again. */
  reason: AiErrorReason | null;
  title: string;
  message: string;
}

const API_ERROR_REASONS: Partial<Record<ApiErrorCode, AiErrorReason>> = {
  ai_timeout: 'timeout',
  audio_too_long: 'tooLongToTranscribe',
};

const API_ERROR_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  ai_not_configured: 'Your server has no AI model set up for this. Ask whoever runs it.',
  ai_refused: 'Cloud AI refused this request.',
  ai_unreachable: 'Your server can’t reach its AI provider at the moment.',
  ai_failed: 'Cloud AI ran into a problem.',
  ffmpeg_missing: 'Your server can’t transcribe, because ffmpeg isn’t installed on it.',
  audio_unreadable: 'This recording is damaged, or in a format that can’t be transcribed.',
  payload_too_large: 'This note is too large for cloud AI.',
  invalid_field: 'This note is too large for cloud AI.',
};

export function describeFailure(error: unknown): AiFailure {
  if (error instanceof AiError)
    return { reason: error.reason, title: error.title, message: error.message };
  const reason = error instanceof ApiError ? API_ERROR_REASONS[error.code] : undefined;
  if (reason) return describeFailure(new AiError(reason));
  const message = error instanceof ApiError ? API_ERROR_MESSAGES[error.code] : undefined;
  return {
    reason: null,
    title: 'That didn’t work',
    message: message ?? getUserMessage(error, 'Something went wrong. Nothing has been changed.'),
  };
}

export function reportUnexpectedError(error: unknown, reportError: ErrorReporter): void {
  if (!(error instanceof UserFacingError)) reportError(error);
}
