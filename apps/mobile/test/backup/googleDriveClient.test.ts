import { randomBytes } from 'node:crypto';

import { createTaskContext } from '../../src/domain/utils/taskContext';
import { TRANSFER_CHUNK_BYTES } from '../../src/services/backup/drive/resumableUpload';
import { buildError, startDriveServer } from '../fakes/backup/driveServer';
import { createTestDevice } from '../support/testDevice';
import { createLocalDriveClient } from './backupSupport';

const UPLOAD_ROUTE = 'PUT /upload/drive/v3/files';
const LARGE_CONTENT = randomBytes(TRANSFER_CHUNK_BYTES + 1000);

let server, adapters, client, controller, task;

beforeEach(async () => {
  server = await startDriveServer();
  ({ adapters } = await createTestDevice());
  client = createLocalDriveClient(adapters, server);
  controller = new AbortController();
  task = createTaskContext(controller.signal, () => undefined);
  await client.connect();
});

afterEach(() => server.stop());

async function uploadContent(content = Buffer.from('abc'), kind = 'archive') {
  await adapters.fileStore.writeBytes('upload', content);
  return client.upload({ path: 'upload', name: 'Name', kind, properties: { label: 'é' } }, task);
}

/** Lets `handleRequest` answer the upload request with this index. */
function interceptUpload(requestIndex, handleRequest) {
  server.interceptRequest = (request, respond) =>
    request.route === UPLOAD_ROUTE && server.uploadRanges.length === requestIndex + 1
      ? handleRequest(request, respond)
      : respond(request);
}

function dropResponse(request, respond) {
  respond(request);
  return null;
}

test('returns the address of the connected account', async () => {
  expect(await client.connect()).toBe('ada@example.com');
});

test('keeps its access when the user declines a second consent', async () => {
  const newClient = createLocalDriveClient(adapters, server, {
    requestRefreshToken: async () => null,
  });
  expect(await newClient.connect()).toBeNull();
  expect(await newClient.list('archive')).toEqual([]);
});

test('downloads the bytes that it uploaded in chunks', async () => {
  await client.download(await uploadContent(LARGE_CONTENT), 'download', task);

  const bytes = await adapters.fileStore.readBytes('download', 0, 2 * LARGE_CONTENT.length);
  expect(LARGE_CONTENT.equals(bytes)).toBe(true);
  expect(server.uploadRanges).toEqual(['bytes 0-2097151/2098152', 'bytes 2097152-2098151/2098152']);
});

test('lists every page of one kind, without trashed files', async () => {
  const archives = [];
  for (let index = 0; index < 6; index += 1) archives.push(await uploadContent());
  await uploadContent(undefined, 'media');
  server.files.get(archives.pop().id).trashed = true;

  expect(await client.list('archive')).toEqual(archives);
  expect(archives[0]).toMatchObject({ sizeBytes: 3, properties: { label: 'é' } });
});

test('puts all files in one folder, also after a restart', async () => {
  await uploadContent();
  client = createLocalDriveClient(adapters, server);
  await uploadContent();

  const [folder, ...files] = server.files.values();
  expect(files.map((file) => file.parents)).toEqual([[folder.id], [folder.id]]);
});

test('deleting a file twice succeeds', async () => {
  const { id } = await uploadContent();
  await client.delete(id);
  await client.delete(id);
  expect(await client.list('archive')).toEqual([]);
});

test.each([
  [
    'a partly stored chunk',
    0,
    (request, respond) => respond({ ...request, storedByteLimit: 262_144 }),
  ],
  ['a 308 without Range', 0, (request, respond) => respond({ ...request, storedByteLimit: 0 })],
  ['a 503', 1, () => buildError(503, 'backendError')],
  ['a rate limit', 1, () => buildError(403, 'userRateLimitExceeded')],
  ['an expired upload session', 1, () => buildError(404, 'notFound')],
  ['a lost response', 0, dropResponse],
  ['a lost final response', 1, dropResponse],
])('stores one intact file after %s', async (_name, requestIndex, handleRequest) => {
  interceptUpload(requestIndex, handleRequest);

  const file = await uploadContent(LARGE_CONTENT);

  expect(await client.list('archive')).toEqual([file]);
  expect(LARGE_CONTENT.equals(server.files.get(file.id).content)).toBe(true);
});

test('asks for the stored range after a 5xx, and sends only the rest', async () => {
  interceptUpload(1, () => buildError(500, 'internalError'));
  await uploadContent(LARGE_CONTENT);
  expect(server.uploadRanges.slice(2)).toEqual([
    'bytes */2098152',
    'bytes 2097152-2098151/2098152',
  ]);
});

test('renews an expired access token', async () => {
  server.accessTokens.clear();
  expect(await client.list('archive')).toEqual([]);
});

test.each([
  ['driveRevoked', 'revoked access', () => (server.isRevoked = true)],
  ['driveRevoked', 'a disconnect', () => client.disconnect()],
  ['driveFull', 'an exhausted quota', () => (server.isFull = true)],
  [
    'driveUnreachable',
    'lasting 5xx responses',
    () => (server.interceptRequest = () => ({ status: 502 })),
  ],
  ['driveUnreachable', 'lasting network errors', () => (server.interceptRequest = () => null)],
])('rejects with %s after %s', async (code, _name, arrangeFailure) => {
  await arrangeFailure();
  await expect(uploadContent()).rejects.toMatchObject({ code });
});

test('abandons a stalled request when the task is cancelled', async () => {
  interceptUpload(0, () => new Promise(() => controller.abort()));
  await expect(uploadContent()).rejects.toThrow('aborted');
  expect(server.uploadRanges).toHaveLength(1);
});

test("cancels a download whose body never settles, as with Android's fetch", async () => {
  const file = await uploadContent();
  const bodySpy = jest.spyOn(Response.prototype, 'arrayBuffer').mockImplementation(() => {
    controller.abort();
    return new Promise(() => undefined);
  });

  const download = client.download(file, 'download', task).finally(() => bodySpy.mockRestore());

  await expect(download).rejects.toThrow('aborted');
});
