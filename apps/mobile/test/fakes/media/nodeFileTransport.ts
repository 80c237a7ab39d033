import { once } from 'node:events';
import { createReadStream, createWriteStream } from 'node:fs';
import { request as createHttpRequest } from 'node:http';
import { pipeline } from 'node:stream/promises';

const BOUNDARY = 'inkfold-test-boundary';
const PART_HEADER = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n`;
const PART_FOOTER = `\r\n--${BOUNDARY}--\r\n`;

/** Streams real HTTP requests, with a log and an interceptor for fault injection. */
export function createNodeFileTransport({ fileStore, networkMonitor }) {
  const transport = {
    uploadedPaths: [],
    /** Awaited before each chunk. Replace it to stall or break a transfer. */
    interceptChunk: async () => undefined,

    async uploadFile(request) {
      transport.uploadedPaths.push(request.path);
      const sizeBytes = await fileStore.getSize(request.path);
      const httpRequest = await openRequest(request, 'PUT', {
        'Content-Type': `multipart/form-data; boundary=${BOUNDARY}`,
        'Content-Length': PART_HEADER.length + sizeBytes + PART_FOOTER.length,
      });
      async function* generateBody() {
        yield PART_HEADER;
        yield* trackProgress(createReadStream(await getFileUrl(request)), sizeBytes, request);
        yield PART_FOOTER;
      }
      // The server can respond before it has read the whole body.
      pipeline(generateBody, httpRequest).catch((error) => httpRequest.destroy(error));
      const [response] = await once(httpRequest, 'response');
      response.resume();
      return response.statusCode;
    },

    async downloadFile(request) {
      await fileStore.writeBytes(request.path, new Uint8Array());
      const [response] = await once((await openRequest(request, 'GET')).end(), 'response');
      if (response.statusCode !== 200) throw new Error(`Download returned ${response.statusCode}`);
      await pipeline(
        trackProgress(response, Number(response.headers['content-length']), request),
        createWriteStream(await getFileUrl(request)),
      );
    },
  };

  async function getFileUrl({ path }) {
    return new URL(await fileStore.resolveUri(path));
  }

  async function openRequest({ url, headers, signal }, method, bodyHeaders = {}) {
    if (!(await networkMonitor.getState()).isOnline) throw new Error(`No network for "${url}"`);
    return createHttpRequest(url, { method, signal, headers: { ...headers, ...bodyHeaders } });
  }

  async function* trackProgress(chunks, totalBytes, request) {
    let transferredBytes = 0;
    for await (const chunk of chunks) {
      await transport.interceptChunk({ transferredBytes, signal: request.signal });
      yield chunk;
      transferredBytes += chunk.length;
      request.onProgress(transferredBytes / totalBytes);
    }
  }

  return transport;
}
