import { createStore, del, get, keys, set } from 'idb-keyval';
import mime from 'mime/lite';

import type { FileStore } from '../../src/platform/fileStore';
import { isSwitchEnabled } from '../previewSwitches';

/** Keeps each file as a Blob in IndexedDB. */
export function createPreviewFileStore(): FileStore {
  const store = createStore('inkfold-files', 'files');
  const objectUrls = new Map<string, string>();

  async function readBlob(path: string): Promise<Blob> {
    const blob = await get<Blob>(path, store);
    if (!blob) throw new Error(`ENOENT: file "${path}" does not exist`);
    return blob;
  }

  async function writeBlob(path: string, parts: (Blob | Uint8Array)[]): Promise<void> {
    if (isSwitchEnabled('diskFull')) throw new Error(`ENOSPC: no space left to write "${path}"`);
    objectUrls.delete(path);
    await set(path, new Blob(parts as BlobPart[], { type: mime.getType(path) ?? '' }), store);
  }

  async function deleteFile(path: string): Promise<void> {
    objectUrls.delete(path);
    await del(path, store);
  }

  async function listDescendants(directory: string): Promise<string[]> {
    return (await keys<string>(store)).filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    async resolveUri(path) {
      const blob = await get<Blob>(path, store);
      const url = objectUrls.get(path) ?? URL.createObjectURL(blob ?? new Blob());
      objectUrls.set(path, url);
      return url;
    },
    getSize: async (path) => (await get<Blob>(path, store))?.size ?? null,
    copyFromUri: async (sourceUri, path) =>
      writeBlob(path, [await (await fetch(sourceUri)).blob()]),
    readBytes: async (path, offset, length) =>
      new Uint8Array(await (await readBlob(path)).slice(offset, offset + length).arrayBuffer()),
    writeBytes: (path, bytes) => writeBlob(path, [bytes]),
    appendBytes: async (path, bytes) =>
      writeBlob(path, [(await get<Blob>(path, store)) ?? new Blob(), bytes]),
    async moveFile(sourcePath, destinationPath) {
      await writeBlob(destinationPath, [await readBlob(sourcePath)]);
      await deleteFile(sourcePath);
    },
    deleteFile,
    async deleteDirectory(directory) {
      await Promise.all((await listDescendants(directory)).map(deleteFile));
    },
    listFiles: async (directory) =>
      (await listDescendants(directory)).filter(
        (path) => !path.includes('/', directory.length + 1),
      ),
  };
}
