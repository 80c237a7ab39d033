import axios, { type AxiosRequestConfig } from 'axios';

import type { FileStore } from '../../../src/platform/fileStore';
import type { FileTransport, TransferRequest } from '../../../src/platform/media/fileTransport';
import { isSwitchEnabled } from '../../previewSwitches';

export function createPreviewFileTransport(fileStore: FileStore): FileTransport {
  return {
    async uploadFile(request) {
      const form = new FormData();
      form.append('file', await (await fetch(await fileStore.resolveUri(request.path))).blob());
      const { status } = await axios.put(request.url, form, {
        ...buildRequestConfig(request),
        validateStatus: null,
        onUploadProgress: ({ progress }) => request.onProgress(progress ?? 0),
      });
      return status;
    },
    async downloadFile(request) {
      const { data } = await axios.get<ArrayBuffer>(request.url, {
        ...buildRequestConfig(request),
        responseType: 'arraybuffer',
        onDownloadProgress: ({ progress }) => request.onProgress(progress ?? 0),
      });
      await fileStore.writeBytes(request.path, new Uint8Array(data));
    },
  };
}

function buildRequestConfig({ url, headers, signal }: TransferRequest): AxiosRequestConfig {
  if (isSwitchEnabled('offline')) throw new Error(`Network is unreachable for "${url}"`);
  return { headers, signal };
}
