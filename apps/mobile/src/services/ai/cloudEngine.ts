import {
  type AiClient,
  type AiStreamListener,
  requestAiStream,
  requestTags,
} from '../../api/aiRequests';
import { hasErrorCode } from '../../api/apiError';
import type { ApiSchemas } from '../../api/apiTypes';
import { formatNoteForModel } from '../../domain/ai/noteSources';
import type { Attachment } from '../../domain/note/noteSnapshot';
import type { AiDependencies } from './aiDependencies';
import type { AiEngine, Summary } from './aiEngine';
import { reportUnexpectedError } from './aiFailure';
import { resolveAttachmentUri } from './attachmentFiles';

/** The limits of the OpenAPI contract. */
const MAX_HISTORY_LENGTH = 20;
const MAX_EXISTING_TAG_COUNT = 200;

export function createCloudEngine(dependencies: AiDependencies): AiEngine {
  const { adapters, account, media } = dependencies;
  const client: AiClient = {
    sendAuthorized: account.sendAuthorized,
    fetchStream: (url, request) => adapters.ai.fetchStream(url, request),
  };

  async function encodeImage(image: Attachment): Promise<ApiSchemas['AiImage']> {
    const base64 = await adapters.ai.encodeImage(await resolveAttachmentUri(dependencies, image));
    return { mime: 'image/jpeg', base64 };
  }

  async function summariseNote(
    text: string,
    images: Attachment[],
    listener: AiStreamListener,
  ): Promise<Summary> {
    const body: ApiSchemas['SummariseRequest'] = { text, images: [] };
    const viewedImages: Attachment[] = [];
    for (const image of images) {
      try {
        body.images.push(await encodeImage(image));
        viewedImages.push(image);
      } catch (error) {
        // The summary's caption names the image as left out.
        reportUnexpectedError(error, adapters.reportError);
      }
    }
    if (text === '' && viewedImages.length === 0) return { text, viewedImages };
    try {
      return { text: await requestAiStream(client, '/ai/summarise', body, listener), viewedImages };
    } catch (error) {
      // A server can have a text model and no vision model.
      const canOmitImages =
        viewedImages.length > 0 && text !== '' && hasErrorCode(error, 'ai_not_configured');
      if (!canOmitImages) throw error;
      return summariseNote(text, [], listener);
    }
  }

  return {
    kind: 'cloud',
    summariseNote,

    async answerAboutImage(image, { question, history }, listener) {
      const body = {
        question,
        history: history.slice(-MAX_HISTORY_LENGTH),
        image: await encodeImage(image),
        passages: [],
      };
      return requestAiStream(client, '/ai/ask', body, listener);
    },

    answerFromPassages(passages, { question, history }, listener) {
      const body = { question, history: history.slice(-MAX_HISTORY_LENGTH), passages };
      return requestAiStream(client, '/ai/ask', body, listener);
    },

    canTranscribe: async () => true,

    async transcribeRecording(recording, listener) {
      await media.ensureUploaded(recording);
      return requestAiStream(client, '/ai/transcribe', { attachmentId: recording.id }, listener);
    },

    suggestTags(note, existingNames, signal) {
      const existingTags = existingNames.slice(0, MAX_EXISTING_TAG_COUNT);
      return requestTags(client, { text: formatNoteForModel(note), existingTags }, signal);
    },
  };
}
