import { File, UploadType } from 'expo-file-system';

import type { FileTransport } from '../../media/fileTransport';
import { getFile } from '../expoFileStore';

export const expoFileTransport: FileTransport = {
  async uploadFile({ url, headers, path, signal, onProgress }) {
    const { status } = await getFile(path).upload(url, {
      httpMethod: 'PUT',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'application/octet-stream',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
    return status;
  },
  async downloadFile({ url, headers, path, signal, onProgress }) {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await File.downloadFileAsync(url, file, {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    });
  },
};
