/** A phone without models until a test sets `hasModels`. `requests` holds what went to /ai. */
export function createAiFakes({ networkMonitor }) {
  const fakes = {
    hasModels: false,
    modelOutput: 'Fixed model output',
    transcript: 'Fixed transcript',
    imageText: 'Fixed image text',
    prompts: [],
    requests: [],
    textModel: {
      isAvailable: async () => fakes.hasModels,
      generateText(prompt, listener) {
        fakes.prompts.push(prompt);
        return streamWords(fakes.modelOutput, listener);
      },
    },
    speechRecognizer: {
      isAvailable: async () => fakes.hasModels,
      transcribeFile: (_source, listener) => streamWords(fakes.transcript, listener),
    },
    textRecognizer: {
      isAvailable: () => fakes.hasModels,
      recognizeText: async () => fakes.imageText,
    },
    encodeImage: async () => 'AAAA',
    async fetchStream(url, request) {
      if (!(await networkMonitor.getState()).isOnline)
        throw new TypeError('Network request failed');
      fakes.requests.push({ path: new URL(url).pathname, body: JSON.parse(request.body) });
      return fetch(url, request);
    },
  };
  return fakes;
}

async function streamWords(text, { onText }) {
  let partialText = '';
  for (const word of text.split(/(?= )/)) {
    partialText += await word;
    onText(partialText);
  }
  return text;
}
