import type { AiStreamListener } from '../../api/aiRequests';
import type { EngineKind } from '../../domain/ai/engineChoice';
import type { TagSuggestion } from '../../domain/autoTag/tagSuggestions';
import type { Attachment, NoteSnapshot } from '../../domain/note/noteSnapshot';

/** The longest question that fits `MAX_PROMPT_BYTES` beside its passages, in any script. */
export const MAX_QUESTION_LENGTH = 500;

export interface Question {
  question: string;
  /** Oldest first. */
  history: { question: string; answer: string }[];
}

export interface Summary {
  text: string;
  /** The images that the model received as pictures. */
  viewedImages: Attachment[];
}

/** A method that streams to `listener` resolves to its complete output, which is Markdown except for a transcript. */
export interface AiEngine {
  kind: EngineKind;
  summariseNote(text: string, images: Attachment[], listener: AiStreamListener): Promise<Summary>;
  answerAboutImage(
    image: Attachment,
    question: Question,
    listener: AiStreamListener,
  ): Promise<string>;
  /** The answer cites `passages` as [1], [2] and so on. */
  answerFromPassages(
    passages: string[],
    question: Question,
    listener: AiStreamListener,
  ): Promise<string>;
  canTranscribe(recording: Attachment): Promise<boolean>;
  transcribeRecording(recording: Attachment, listener: AiStreamListener): Promise<string>;
  /** `existingNames` is ordered most used first. */
  suggestTags(
    note: NoteSnapshot,
    existingNames: string[],
    signal: AbortSignal,
  ): Promise<TagSuggestion[]>;
}
