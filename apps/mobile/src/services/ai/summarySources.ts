import { ApiError, type ApiErrorCode } from '../../api/apiError';
import { AiError } from '../../domain/ai/aiError';
import { isImage, isRecording, isTooLongToTranscribe } from '../../domain/ai/noteSources';
import type { Attachment, NoteSnapshot } from '../../domain/note/noteSnapshot';
import { throwIfAborted } from '../../domain/utils/abortSignal';
import type { AiDependencies } from './aiDependencies';
import type { AiEngine } from './aiEngine';
import { reportUnexpectedError } from './aiFailure';
import { readImageText } from './attachmentFiles';
import type { RunListener } from './runList';

/** Resolves to `note` with every transcript and image text that can be had. It saves nothing. */
export type SourceReader = (
  note: NoteSnapshot,
  engine: AiEngine,
  listener: RunListener,
) => Promise<NoteSnapshot>;

/** A retry can cure these, so the summary fails instead of leaving a recording out. */
const TRANSIENT_ERROR_CODES: ApiErrorCode[] = ['network_error', 'rate_limited', 'ai_timeout'];

export function createSourceReader(dependencies: AiDependencies): SourceReader {
  /** A failed summary saves nothing, and its retry should not transcribe for minutes again. */
  const transcriptCache = new Map<string, string>();

  async function readTranscript(
    recording: Attachment,
    engine: AiEngine,
    listener: RunListener,
  ): Promise<string | null> {
    const knownTranscript = recording.transcript ?? transcriptCache.get(recording.id);
    if (knownTranscript) return knownTranscript;
    if (isTooLongToTranscribe(recording) || !(await engine.canTranscribe(recording))) return null;
    listener.onStep('Listening to a recording…');
    const transcript = await engine.transcribeRecording(recording, {
      ...listener,
      onText: () => undefined,
    });
    transcriptCache.set(recording.id, transcript);
    return transcript || null;
  }

  async function readAttachment(
    attachment: Attachment,
    engine: AiEngine,
    listener: RunListener,
  ): Promise<Attachment> {
    try {
      if (isRecording(attachment))
        return { ...attachment, transcript: await readTranscript(attachment, engine, listener) };
      if (isImage(attachment))
        return { ...attachment, recognizedText: await readImageText(dependencies, attachment) };
    } catch (error) {
      if (listener.signal.aborted || isTransientError(error)) throw error;
      // The summary's caption names the attachment as left out.
      reportUnexpectedError(error, dependencies.adapters.reportError);
    }
    return attachment;
  }

  return async (note, engine, listener) => {
    const attachments: Attachment[] = [];
    for (const attachment of note.attachments) {
      throwIfAborted(listener.signal);
      attachments.push(await readAttachment(attachment, engine, listener));
    }
    return { ...note, attachments };
  };
}

function isTransientError(error: unknown): boolean {
  if (error instanceof AiError) return error.reason === 'timeout';
  return error instanceof ApiError && TRANSIENT_ERROR_CODES.includes(error.code);
}
