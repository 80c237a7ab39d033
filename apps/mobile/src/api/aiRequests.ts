import { createParser } from 'eventsource-parser';

import { runWithIdleTimeout } from '../domain/ai/idleTimeout';
import type { StreamingFetch, StreamResponse, TextListener } from '../platform/ai/aiAdapters';
import { ApiError, createResponseError } from './apiError';
import type { ApiSchemas } from './apiTypes';
import type { AuthorizedClient } from './authorizedClient';

export interface AiClient extends Pick<AuthorizedClient, 'sendAuthorized'> {
  fetchStream: StreamingFetch;
}

export interface AiStreamListener extends TextListener {
  /** `fraction` is from 0 to 1. */
  onProgress(fraction: number): void;
}

interface StreamRequestBodies {
  '/ai/summarise': ApiSchemas['SummariseRequest'];
  '/ai/ask': ApiSchemas['AskRequest'];
  '/ai/transcribe': ApiSchemas['TranscribeRequest'];
}

/** Resolves to the whole output once the `done` event arrives. */
export function requestAiStream<Path extends keyof StreamRequestBodies>(
  client: AiClient,
  path: Path,
  body: StreamRequestBodies[Path],
  listener: AiStreamListener,
): Promise<string> {
  return runWithIdleTimeout(listener.signal, async (signal, resetTimeout) => {
    const response = await postJson(client, path, body, signal);
    let text = '';
    for await (const event of readEvents(response)) {
      resetTimeout();
      if (event.type === 'done') return text;
      if (event.type === 'error') throw createResponseError(response.status, event.error);
      if (event.type === 'progress') listener.onProgress(event.fraction);
      if (event.type === 'chunk') {
        text += event.text;
        listener.onText(text);
      }
    }
    throw new ApiError('network_error', { message: 'The stream ended without a done event' });
  });
}

export function requestTags(
  client: AiClient,
  body: ApiSchemas['TagsRequest'],
  signal: AbortSignal,
): Promise<ApiSchemas['TagSuggestion'][]> {
  return runWithIdleTimeout(signal, async (requestSignal) => {
    const response = await postJson(client, '/ai/tags', body, requestSignal);
    return ((await response.json()) as ApiSchemas['TagsResponse']).tags;
  });
}

async function postJson(
  client: AiClient,
  path: string,
  body: object,
  signal: AbortSignal,
): Promise<StreamResponse> {
  const response = await client.sendAuthorized(({ serverUrl, headers }) =>
    client
      .fetchStream(serverUrl + path, {
        method: 'POST',
        headers: { ...headers, 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
        signal,
      })
      .catch(throwNetworkError),
  );
  if (response.status === 200) return response;
  throw createResponseError(response.status, await response.json().catch(() => null));
}

async function* readEvents({
  body,
  status,
}: StreamResponse): AsyncGenerator<ApiSchemas['AiEvent']> {
  if (!body) throw new ApiError('unexpected_response', { status });
  const events: ApiSchemas['AiEvent'][] = [];
  const parser = createParser({
    onEvent: ({ data }) => events.push(JSON.parse(data) as ApiSchemas['AiEvent']),
  });
  const reader = body.getReader();
  const decoder = new TextDecoder();
  while (true) {
    const { done, value } = await reader.read().catch(throwNetworkError);
    if (done) return;
    parser.feed(decoder.decode(value, { stream: true }));
    yield* events.splice(0);
  }
}

function throwNetworkError(cause: unknown): never {
  throw new ApiError('network_error', { message: String(cause) });
}
