import type { AiStreamListener } from '../../api/aiRequests';
import { MAX_PROMPT_BYTES, splitIntoChunks } from '../../domain/ai/chunking';
import { IDLE_TIMEOUT_MS, runWithIdleTimeout } from '../../domain/ai/idleTimeout';
import { formatNoteForModel } from '../../domain/ai/noteSources';
import { parseTagSuggestions } from '../../domain/autoTag/tagSuggestions';
import { RECORDING_SAMPLE_RATE } from '../../domain/media/recording';
import type { Attachment } from '../../domain/note/noteSnapshot';
import { createTaskQueue } from '../../domain/utils/taskQueue';
import { countUtf8Bytes } from '../../domain/utils/text';
import type { TextListener } from '../../platform/ai/aiAdapters';
import type { AiDependencies } from './aiDependencies';
import type { AiEngine } from './aiEngine';
import { readImageText, resolveAttachmentUri } from './attachmentFiles';
import { buildQuestionInput, INSTRUCTIONS } from './prompts';

/** The part of a prompt that is kept for a question or for the list of existing tags. */
const RESERVED_BYTES = 1600;
const NO_IMAGE_TEXT_ANSWER =
  'No words were found in this image. On this device the assistant reads only the words in an image, and can’t see the picture itself.';

export function createDeviceEngine(dependencies: AiDependencies): AiEngine {
  const { textModel, speechRecognizer } = dependencies.adapters.ai;
  // The system runs one request per model at a time.
  const enqueueGeneration = createTaskQueue();
  const enqueueRecognition = createTaskQueue();

  function generateText(
    instructions: string,
    input: string,
    signal: AbortSignal,
    onText?: TextListener['onText'],
  ): Promise<string> {
    return enqueueGeneration(() =>
      runWithIdleTimeout(signal, (modelSignal, resetTimeout) =>
        textModel.generateText(
          { instructions, input },
          {
            signal: modelSignal,
            onText(text) {
              resetTimeout();
              onText?.(text);
            },
          },
        ),
      ),
    );
  }

  /** Replaces the chunks of `text` with their digests until it has at most `maxBytes`. */
  async function condenseText(
    text: string,
    maxBytes: number,
    signal: AbortSignal,
    onProgress?: AiStreamListener['onProgress'],
  ): Promise<string> {
    if (countUtf8Bytes(text) <= maxBytes) return text;
    const chunks = splitIntoChunks(text, MAX_PROMPT_BYTES);
    const digests: string[] = [];
    for (const chunk of chunks) {
      digests.push(await generateText(INSTRUCTIONS.condense, chunk, signal));
      onProgress?.(digests.length / (chunks.length + 1));
    }
    const condensedText = digests.join('\n');
    if (countUtf8Bytes(condensedText) >= countUtf8Bytes(text)) {
      throw new Error(`The digests of ${chunks.length} chunks are not shorter than their input`);
    }
    return condenseText(condensedText, maxBytes, signal);
  }

  return {
    kind: 'device',

    async summariseNote(text, _images, { signal, onText, onProgress }) {
      const input = await condenseText(text, MAX_PROMPT_BYTES, signal, onProgress);
      const summary =
        input === '' ? '' : await generateText(INSTRUCTIONS.summary, input, signal, onText);
      return { text: summary, viewedImages: [] };
    },

    async answerAboutImage(image, question, { signal, onText, onProgress }) {
      const imageText = await readImageText(dependencies, image);
      if (!imageText) return NO_IMAGE_TEXT_ANSWER;
      const source = await condenseText(
        imageText,
        MAX_PROMPT_BYTES - RESERVED_BYTES,
        signal,
        onProgress,
      );
      const input = buildQuestionInput(`Text in the image:\n${source}`, question);
      return generateText(INSTRUCTIONS.imageAnswer, input, signal, onText);
    },

    answerFromPassages(passages, question, { signal, onText }) {
      const source = passages.map((passage, index) => `[${index + 1}] ${passage}`).join('\n\n');
      return generateText(
        INSTRUCTIONS.passageAnswer,
        buildQuestionInput(source, question),
        signal,
        onText,
      );
    },

    canTranscribe: (recording) => speechRecognizer.isAvailable(getSampleRate(recording)),

    async transcribeRecording(recording, listener) {
      const source = {
        uri: await resolveAttachmentUri(dependencies, recording),
        sampleRate: getSampleRate(recording),
      };
      const durationMs = recording.durationMs ?? 0;
      function recognizeSpeech(signal: AbortSignal, resetTimeout: () => void): Promise<string> {
        return speechRecognizer.transcribeFile(source, {
          signal,
          onText(text) {
            resetTimeout();
            listener.onText(text);
          },
          onPosition(positionMs) {
            if (durationMs > 0) listener.onProgress(Math.min(1, positionMs / durationMs));
          },
        });
      }
      // The system reports nothing during silence, which can last as long as the recording.
      return enqueueRecognition(() =>
        runWithIdleTimeout(listener.signal, recognizeSpeech, IDLE_TIMEOUT_MS + durationMs),
      );
    },

    async suggestTags(note, existingNames, signal) {
      if (!(await textModel.isAvailable())) return [];
      const text = await condenseText(
        formatNoteForModel(note),
        MAX_PROMPT_BYTES - RESERVED_BYTES,
        signal,
      );
      const [tagList = 'none'] = splitIntoChunks(existingNames.join(', '), RESERVED_BYTES / 2);
      const output = await generateText(
        INSTRUCTIONS.tags,
        `Existing tags: ${tagList}\n\nNote:\n${text}`,
        signal,
      );
      return parseTagSuggestions(output, existingNames);
    },
  };
}

/** Only a recording that this app made has a waveform. */
function getSampleRate(recording: Attachment): number | null {
  return recording.waveformPeaks === null ? null : RECORDING_SAMPLE_RATE;
}
