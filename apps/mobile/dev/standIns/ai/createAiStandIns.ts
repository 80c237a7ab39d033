import { AiError } from '../../../src/domain/ai/aiError';
import type { AiAdapters, TextListener } from '../../../src/platform/ai/aiAdapters';
import type { CoreAdapters } from '../../../src/platform/coreAdapters';
import { INSTRUCTIONS } from '../../../src/services/ai/prompts';
import { isSwitchEnabled } from '../../previewSwitches';

const WORD_INTERVAL_MS = 30;
const MAX_IMAGE_EDGE = 1024;

const SAMPLE_OUTPUTS: Record<string, string> = {
  [INSTRUCTIONS.summary]:
    '**Sample summary.** The browser preview has no AI model, so this text is canned.\n\n' +
    '- On a phone, the system’s model writes it\n- The note never leaves the device',
  [INSTRUCTIONS.condense]: 'Sample digest.',
  [INSTRUCTIONS.imageAnswer]:
    '**Sample answer.** On a phone, the system’s model answers from the words in this image.',
  [INSTRUCTIONS.passageAnswer]:
    '**Sample answer.** The browser preview has no AI model. The closest passage is in this note [1].',
  [INSTRUCTIONS.tags]: 'none',
};
const SAMPLE_TRANSCRIPT =
  'Sample transcript. On a phone, the system’s speech recognition writes down what was said.';

/** The `deviceModel` switch gives the preview a phone's three models, with canned output. */
export function createAiStandIns({ networkMonitor }: CoreAdapters): AiAdapters {
  const hasDeviceModels = (): boolean => isSwitchEnabled('deviceModel');
  return {
    textModel: {
      isAvailable: async () => hasDeviceModels(),
      generateText: ({ instructions }, listener) =>
        streamWords(SAMPLE_OUTPUTS[instructions] ?? '', listener),
    },
    speechRecognizer: {
      isAvailable: async () => hasDeviceModels(),
      async transcribeFile(_source, listener) {
        if (isSwitchEnabled('microphoneDenied')) throw new AiError('microphoneDenied');
        return streamWords(SAMPLE_TRANSCRIPT, listener);
      },
    },
    textRecognizer: {
      isAvailable: hasDeviceModels,
      recognizeText: async () => 'Sample recognised text',
    },
    encodeImage,
    async fetchStream(url, request) {
      if (!(await networkMonitor.getState()).isOnline)
        throw new TypeError('Network request failed');
      return fetch(url, request);
    },
  };
}

async function streamWords(text: string, { signal, onText }: TextListener): Promise<string> {
  const words = text.split(' ');
  for (let wordCount = 1; wordCount <= words.length && !signal.aborted; wordCount += 1) {
    await new Promise((resolve) => setTimeout(resolve, WORD_INTERVAL_MS));
    onText(words.slice(0, wordCount).join(' '));
  }
  return text;
}

async function encodeImage(imageUri: string): Promise<string> {
  const image = Object.assign(new Image(), { src: imageUri });
  await image.decode();
  const scale = Math.min(1, MAX_IMAGE_EDGE / Math.max(image.width, image.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.ceil(image.width * scale),
    height: Math.ceil(image.height * scale),
  });
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg').replace('data:image/jpeg;base64,', '');
}
