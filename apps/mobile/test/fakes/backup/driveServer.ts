import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer as readBody } from 'node:stream/consumers';

export const CLIENT_ID = 'test-client';
export const REFRESH_TOKEN = '1//refresh+token';

const CHUNK_GRANULARITY = 262_144;
const MAX_PROPERTY_BYTES = 124;
/** Drive may return fewer files than `pageSize` asks for. */
const MAX_PAGE_LENGTH = 2;
const LIST_QUERY = /^appProperties has \{ key='(\w+)' and value='(\w+)' \} and trashed = false$/;

/** A local server that follows the documented protocol of Drive v3 and Google's token endpoint. */
export async function startDriveServer() {
  const uploadSessions = new Map();
  const drive = {
    files: new Map(),
    accessTokens: new Set(),
    isRevoked: false,
    isFull: false,
    /** The `Content-Range` of each upload request. */
    uploadRanges: [],
    /** Returns a response, or null to drop the connection. `respond` gives the normal response. */
    interceptRequest: (request, respond) => respond(request),
  };

  function issueToken(form) {
    const isValid =
      form.get('grant_type') === 'refresh_token' &&
      form.get('client_id') === CLIENT_ID &&
      form.get('refresh_token') === REFRESH_TOKEN;
    if (!isValid || drive.isRevoked) return { status: 400, body: { error: 'invalid_grant' } };
    const accessToken = randomUUID();
    drive.accessTokens.add(`Bearer ${accessToken}`);
    return { body: { access_token: accessToken, expires_in: 3599, token_type: 'Bearer' } };
  }

  function createFile(metadata, content, fields) {
    const createdTime = new Date(Date.UTC(2027, 0, 1) + uploadSessions.size).toISOString();
    const file = {
      ...metadata,
      id: randomUUID(),
      createdTime,
      size: content?.length.toString(),
      content,
    };
    drive.files.set(file.id, file);
    return { body: selectFields(file, fields) };
  }

  function listFiles(query) {
    const [, key, value] = LIST_QUERY.exec(query.get('q'));
    const matches = [...drive.files.values()].filter(
      (file) => file.appProperties[key] === value && !file.trashed,
    );
    const start = Number(query.get('pageToken'));
    const end = start + MAX_PAGE_LENGTH;
    const files = matches.slice(start, end).map((file) => selectFields(file, query.get('fields')));
    const nextPageToken = end < matches.length ? String(end) : undefined;
    return { body: selectFields({ files, nextPageToken }, query.get('fields')) };
  }

  function createUploadSession({ query, headers, body }) {
    const metadata = JSON.parse(body);
    const properties = Object.entries(metadata.appProperties);
    if (properties.some((property) => Buffer.byteLength(property.join('')) > MAX_PROPERTY_BYTES)) {
      return buildError(403, 'propertyLengthLimitExceeded');
    }
    const uploadId = randomUUID();
    const totalBytes = Number(headers['x-upload-content-length']);
    const fields = query.get('fields');
    uploadSessions.set(uploadId, { metadata, fields, totalBytes, content: Buffer.alloc(0) });
    return { headers: { Location: `${drive.url}/upload/drive/v3/files?upload_id=${uploadId}` } };
  }

  function receiveChunk({ query, headers, body, storedByteLimit = Infinity }) {
    const session = uploadSessions.get(query.get('upload_id'));
    const offset = session.content.length;
    const range = body.length > 0 ? `${offset}-${offset + body.length - 1}` : '*';
    const isLastChunk = offset + body.length === session.totalBytes;
    if (
      headers['content-range'] !== `bytes ${range}/${session.totalBytes}` ||
      (!isLastChunk && body.length % CHUNK_GRANULARITY !== 0)
    ) {
      return buildError(400, 'badRequest');
    }
    session.content = Buffer.concat([session.content, body.subarray(0, storedByteLimit)]);
    const storedBytes = session.content.length;
    if (storedBytes < session.totalBytes) {
      return {
        status: 308,
        headers: storedBytes > 0 ? { Range: `bytes=0-${storedBytes - 1}` } : {},
      };
    }
    if (drive.isFull) return buildError(403, 'storageQuotaExceeded');
    session.response ??= createFile(session.metadata, session.content, session.fields);
    return session.response;
  }

  function respond(request) {
    const { route, query, headers, body } = request;
    if (route === 'POST /token') return issueToken(new URLSearchParams(String(body)));
    if (drive.isRevoked || !drive.accessTokens.has(headers.authorization)) {
      return buildError(401, 'authError');
    }
    switch (route) {
      case 'GET /drive/v3/about':
        return { body: { user: { emailAddress: 'ada@example.com' } } };
      case 'GET /drive/v3/files':
        return listFiles(query);
      case 'POST /drive/v3/files':
        return createFile(JSON.parse(body), undefined, query.get('fields'));
      case 'POST /upload/drive/v3/files':
        return createUploadSession(request);
      case 'PUT /upload/drive/v3/files':
        return receiveChunk(request);
    }
    const file = drive.files.get(route.split('/').at(-1));
    if (!file) return buildError(404, 'notFound');
    if (route.startsWith('DELETE')) {
      drive.files.delete(file.id);
      return { status: 204 };
    }
    const [start, end] = headers.range.match(/\d+/g).map(Number);
    return { status: 206, body: file.content.subarray(start, end + 1) };
  }

  const server = createServer(async (message, response) => {
    const { pathname, searchParams: query } = new URL(message.url, drive.url);
    const { method, headers } = message;
    const request = {
      route: `${method} ${pathname}`,
      query,
      headers,
      body: await readBody(message),
    };
    if (method === 'PUT') drive.uploadRanges.push(headers['content-range']);
    const result = await drive.interceptRequest(request, respond);
    if (!result) return response.destroy();
    response.writeHead(result.status ?? 200, result.headers);
    return response.end(Buffer.isBuffer(result.body) ? result.body : JSON.stringify(result.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(drive, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  });
}

export function buildError(status, reason) {
  return { status, body: { error: { code: status, errors: [{ domain: 'global', reason }] } } };
}

/** Drive returns only the fields that the request names. */
function selectFields(resource, fields) {
  const names = (fields ?? 'id,name,mimeType').match(/\w+/g);
  return Object.fromEntries(Object.entries(resource).filter(([name]) => names.includes(name)));
}
