import { requireOptionalNativeModule } from 'expo';

import { AiError } from '../../../domain/ai/aiError';
import type { DeviceTextModel } from '../../ai/aiAdapters';

/** The library reports a failed stream as final text that starts with this. */
const ERROR_PREFIX = '[Error:';

/** Checked once, because the check blocks the JavaScript thread on a call to the system. */
let availability: Promise<boolean> | undefined;

/** The package is imported on use, because importing it throws in a build that does not link it. */
export const geminiNanoTextModel: DeviceTextModel = {
  async isAvailable() {
    if (requireOptionalNativeModule('ExpoAiKit') === null) return false;
    availability ??= import('expo-ai-kit').then(({ isAvailable }) => isAvailable());
    return availability;
  },

  async generateText({ instructions, input }, { signal, onText }) {
    const { streamMessage } = await import('expo-ai-kit');
    if (signal.aborted) return '';
    const { promise, stop } = streamMessage(
      [{ role: 'user', content: input }],
      ({ accumulatedText, isDone }) => {
        if (!isDone) onText(accumulatedText);
      },
      { systemPrompt: instructions },
    );
    signal.addEventListener('abort', stop);
    const { text } = await promise;
    if (text.startsWith(ERROR_PREFIX)) throw new Error(`Gemini Nano failed: ${text}`);
    // `isAvailable` is also true for a model that is only downloadable, which then returns nothing.
    if (text === '') throw new AiError('modelNotReady');
    return text;
  },
};
