import { requestAiStream } from '../../src/api/aiRequests';

/** Starts a request whose response body the test writes, one byte per read. */
function openStream() {
  const stream = { texts: [] };
  const body = new ReadableStream({ start: (controller) => void (stream.controller = controller) });
  const client = {
    sendAuthorized: (send) => send({ serverUrl: 'https://server.invalid', headers: {} }),
    async fetchStream(_url, { signal }) {
      stream.requestSignal = signal;
      return { status: 200, body };
    },
  };
  const listener = {
    signal: new AbortController().signal,
    onText: (text) => stream.texts.push(text),
    onProgress: () => undefined,
  };
  stream.outcome = requestAiStream(
    client,
    '/ai/summarise',
    { text: 'Text', images: [] },
    listener,
  ).catch((error) => error);
  stream.sendEvent = (event) => {
    for (const byte of Buffer.from(`data:${JSON.stringify(event)}\n\n`))
      stream.controller.enqueue(Uint8Array.of(byte));
  };
  return stream;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

test('joins characters and events that are split across reads', async () => {
  const { sendEvent, outcome, texts } = openStream();
  sendEvent({ type: 'chunk', text: 'Café ' });
  sendEvent({ type: 'chunk', text: '細胞😀' });
  sendEvent({ type: 'done' });
  expect(await outcome).toBe('Café 細胞😀');
  expect(texts).toEqual(['Café ', 'Café 細胞😀']);
});

test('keeps waiting for as long as progress events arrive', async () => {
  const { sendEvent, outcome } = openStream();
  for (let index = 0; index < 10; index += 1) {
    await jest.advanceTimersByTimeAsync(29_000);
    sendEvent({ type: 'progress', fraction: 0 });
  }
  sendEvent({ type: 'chunk', text: 'Transcript' });
  sendEvent({ type: 'done' });
  expect(await outcome).toBe('Transcript');
});

test('cancels the request 30 seconds after the last event', async () => {
  const { sendEvent, outcome, requestSignal } = openStream();
  sendEvent({ type: 'chunk', text: 'Partial' });
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await outcome).toMatchObject({ reason: 'timeout' });
  expect(requestSignal.aborted).toBe(true);
});

test('fails on an error event after partial output', async () => {
  const { sendEvent, outcome } = openStream();
  sendEvent({ type: 'chunk', text: 'Partial' });
  sendEvent({ type: 'error', error: { code: 'ai_failed', message: 'failed' } });
  expect(await outcome).toMatchObject({ code: 'ai_failed' });
});

test('does not take a stream that ends without done for a result', async () => {
  const { sendEvent, outcome, controller } = openStream();
  sendEvent({ type: 'chunk', text: 'Partial' });
  controller.close();
  expect(await outcome).toMatchObject({ code: 'network_error' });
});
