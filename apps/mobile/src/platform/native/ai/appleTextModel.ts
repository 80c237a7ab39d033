import type { DeviceTextModel } from '../../ai/aiAdapters';

/** Apple Foundation Models. The package is imported on use, because importing it on Android throws. */
export const appleTextModel: DeviceTextModel = {
  async isAvailable() {
    const { AppleFoundationModels } = await import('@react-native-ai/apple');
    return AppleFoundationModels.isAvailable();
  },

  async generateText({ instructions, input }, { signal, onText }) {
    const { AppleFoundationModels: model } = await import('@react-native-ai/apple');
    if (signal.aborted) return '';
    const streamId = model.generateStream(
      [
        { role: 'system', content: instructions },
        { role: 'user', content: input },
      ],
      {},
    );

    return new Promise((resolve, reject) => {
      let text = '';
      const subscriptions = [
        model.onStreamUpdate((event) => {
          if (event.streamId !== streamId) return;
          text = event.content;
          onText(text);
        }),
        model.onStreamComplete((event) => {
          if (event.streamId !== streamId) return;
          removeListeners();
          resolve(text);
        }),
        model.onStreamError((event) => {
          if (event.streamId !== streamId) return;
          removeListeners();
          reject(new Error(`Apple Foundation Models failed: ${event.error}`));
        }),
      ];
      signal.addEventListener('abort', cancelStream);

      function cancelStream(): void {
        removeListeners();
        model.cancelStream(streamId);
      }

      function removeListeners(): void {
        signal.removeEventListener('abort', cancelStream);
        for (const subscription of subscriptions) subscription.remove();
      }
    });
  },
};
