import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '../fileStore';

/** `Paths.join` leaves characters such as "[" unescaped, and Android rejects those in a URI. */
export function getFile(path: string): File {
  return new File(Paths.document.uri + path.split('/').map(encodeURIComponent).join('/'));
}

function getWritableFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const expoFileStore: FileStore = {
  async resolveUri(path) {
    return getFile(path).uri;
  },
  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  async copyFromUri(sourceUri, path) {
    await new File(sourceUri).copy(getWritableFile(path), { overwrite: true });
  },
  async readBytes(path, offset, length) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  async writeBytes(path, bytes) {
    getWritableFile(path).write(bytes);
  },
  async appendBytes(path, bytes) {
    // On a full disk, iOS's `write` with `append` raises an Objective-C exception; a handle throws.
    const file = getWritableFile(path);
    if (!file.exists) file.create();
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },
  async moveFile(sourcePath, destinationPath) {
    await getFile(sourcePath).move(getWritableFile(destinationPath), { overwrite: true });
  },
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
  async listFiles(path) {
    const directory = new Directory(Paths.document, path);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => `${path}/${file.name}`);
  },
};
