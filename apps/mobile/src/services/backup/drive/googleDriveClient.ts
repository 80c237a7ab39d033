import type { DriveClient, DriveFile, DriveFileKind } from '../../../platform/backup/driveClient';
import type { FileStore } from '../../../platform/fileStore';
import {
  createDriveSession,
  type DriveRequest,
  type DriveResponse,
  type DriveSessionOptions,
  parseJsonBody,
} from './driveSession';
import { TRANSFER_CHUNK_BYTES, uploadResumably } from './resumableUpload';

interface GoogleDriveClientOptions extends DriveSessionOptions {
  apiOrigin: string;
  fileStore: FileStore;
  /** Shows Google's consent page. Resolves to null if the user declines. */
  requestRefreshToken(): Promise<string | null>;
}

interface FileResource {
  id: string;
  size?: string;
  createdTime: string;
  appProperties: Record<string, string>;
}

const FILE_FIELDS = 'id,size,createdTime,appProperties';
/** Decoding a page is synchronous, so it stays well below Drive's maximum of 1,000. */
const PAGE_SIZE = 200;
const FOLDER_METADATA = {
  name: 'Inkfold backups',
  mimeType: 'application/vnd.google-apps.folder',
  appProperties: { kind: 'folder' },
};

/** Drive API v3. Files are found by their `appProperties`, so the user may move or rename them. */
export function createGoogleDriveClient(options: GoogleDriveClientOptions): DriveClient {
  const { apiOrigin, fileStore } = options;
  const session = createDriveSession(options);
  let cachedFolderId: string | null = null;

  function buildUrl(path: string, query: Record<string, string> = {}): string {
    return `${apiOrigin}${path}?${new URLSearchParams(query).toString()}`;
  }

  function sendWithRetries(request: DriveRequest): Promise<DriveResponse> {
    return session.runWithRetries(() => session.sendRequest(request), request.signal);
  }

  async function listFiles(
    kind: DriveFileKind | 'folder',
    signal?: AbortSignal,
  ): Promise<DriveFile[]> {
    const files: DriveFile[] = [];
    let pageToken: string | undefined;
    do {
      const url = buildUrl('/drive/v3/files', {
        q: `appProperties has { key='kind' and value='${kind}' } and trashed = false`,
        fields: `nextPageToken,files(${FILE_FIELDS})`,
        pageSize: String(PAGE_SIZE),
        ...(pageToken && { pageToken }),
      });
      const page = parseJsonBody<{ files: FileResource[]; nextPageToken?: string }>(
        await sendWithRetries({ url, signal }),
      );
      files.push(...page.files.map(toDriveFile));
      pageToken = page.nextPageToken;
    } while (pageToken);
    return files;
  }

  async function findOrCreateFolder(signal: AbortSignal): Promise<string> {
    const [folder] = await listFiles('folder', signal);
    if (folder) return folder.id;
    const response = await sendWithRetries({
      url: buildUrl('/drive/v3/files', { fields: 'id' }),
      method: 'POST',
      headers: { 'Content-Type': 'application/json; charset=UTF-8' },
      body: JSON.stringify(FOLDER_METADATA),
      signal,
    });
    return parseJsonBody<{ id: string }>(response).id;
  }

  return {
    async connect() {
      const refreshToken = await options.requestRefreshToken();
      if (refreshToken === null) return null;
      await session.setRefreshToken(refreshToken);
      const url = buildUrl('/drive/v3/about', { fields: 'user(emailAddress)' });
      const response = await sendWithRetries({ url });
      return parseJsonBody<{ user: { emailAddress: string } }>(response).user.emailAddress;
    },
    // Revoking the token would also disconnect the user's other devices.
    disconnect: () => session.setRefreshToken(null),
    list(kind, signal) {
      // Each backup starts with a listing, and the user may have trashed the folder since the last.
      cachedFolderId = null;
      return listFiles(kind, signal);
    },
    async upload({ path, name, kind, properties }, task) {
      cachedFolderId ??= await findOrCreateFolder(task.signal);
      const metadata = { name, parents: [cachedFolderId], appProperties: { ...properties, kind } };
      const url = buildUrl('/upload/drive/v3/files', {
        uploadType: 'resumable',
        fields: FILE_FIELDS,
      });
      const response = await uploadResumably(session, fileStore, { url, metadata, path }, task);
      return toDriveFile(parseJsonBody(response));
    },
    async download(file, path, task) {
      await fileStore.writeBytes(path, new Uint8Array());
      for (let offset = 0; offset < file.sizeBytes; offset += TRANSFER_CHUNK_BYTES) {
        const endOffset = Math.min(offset + TRANSFER_CHUNK_BYTES, file.sizeBytes);
        const { body } = await sendWithRetries({
          url: buildUrl(`/drive/v3/files/${file.id}`, { alt: 'media' }),
          headers: { Range: `bytes=${offset}-${endOffset - 1}` },
          signal: task.signal,
        });
        await fileStore.appendBytes(path, body);
        await task.reportProgress(endOffset / file.sizeBytes);
      }
    },
    async delete(fileId) {
      const url = buildUrl(`/drive/v3/files/${fileId}`);
      await sendWithRetries({ url, method: 'DELETE', acceptedStatuses: [404] });
    },
  };
}

function toDriveFile({ id, size, createdTime, appProperties }: FileResource): DriveFile {
  return {
    id,
    sizeBytes: Number(size ?? 0),
    createdAt: Date.parse(createdTime),
    properties: appProperties,
  };
}
