import { fetch } from 'expo/fetch';

import type { AiAdapters } from '../../ai/aiAdapters';
import type { CoreAdapters } from '../../coreAdapters';
import { appleTextModel } from './appleTextModel';
import { geminiNanoTextModel } from './geminiNanoTextModel';
import { encodeImage, systemTextRecognizer } from './imageReaders';
import { createSystemSpeechRecognizer } from './systemSpeechRecognizer';

export function createAiAdapters({ deviceInfo: { platform } }: CoreAdapters): AiAdapters {
  return {
    textModel: platform === 'ios' ? appleTextModel : geminiNanoTextModel,
    speechRecognizer: createSystemSpeechRecognizer(platform),
    textRecognizer: systemTextRecognizer,
    encodeImage,
    fetchStream: fetch,
  };
}
