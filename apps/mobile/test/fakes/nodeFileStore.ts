import { existsSync } from 'node:fs';
import {
  appendFile,
  copyFile,
  mkdir,
  open,
  readdir,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStore } from '../../src/platform/fileStore';

export function createNodeFileStore(rootDirectory: string, disk: { isFull: boolean }): FileStore {
  const resolvePath = (path) => join(rootDirectory, path);

  async function prepareWrite(path) {
    if (disk.isFull) throw new Error(`ENOSPC: no space left to write "${path}"`);
    await mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    resolveUri: async (path) => pathToFileURL(resolvePath(path)).href,
    getSize: (path) =>
      stat(resolvePath(path)).then(
        ({ size }) => size,
        () => null,
      ),
    copyFromUri: async (sourceUri, path) =>
      copyFile(fileURLToPath(sourceUri), await prepareWrite(path)),
    async readBytes(path, offset, length) {
      const handle = await open(resolvePath(path));
      try {
        const bytes = new Uint8Array(length);
        const { bytesRead } = await handle.read(bytes, 0, length, offset);
        return bytes.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
    writeBytes: async (path, bytes) => writeFile(await prepareWrite(path), bytes),
    appendBytes: async (path, bytes) => appendFile(await prepareWrite(path), bytes),
    moveFile: async (sourcePath, destinationPath) =>
      rename(resolvePath(sourcePath), await prepareWrite(destinationPath)),
    deleteFile: (path) => rm(resolvePath(path), { force: true }),
    deleteDirectory: (directory) => rm(resolvePath(directory), { force: true, recursive: true }),
    async listFiles(directory) {
      if (!existsSync(resolvePath(directory))) return [];
      const entries = await readdir(resolvePath(directory), { withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map((entry) => `${directory}/${entry.name}`);
    },
  };
}
