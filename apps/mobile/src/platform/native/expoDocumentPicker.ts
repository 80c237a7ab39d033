import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../documentPicker';

export const expoDocumentPicker: DocumentPicker = {
  async pickFiles({ allowsMultiple }) {
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple, base64: false });
    return (assets ?? []).map((asset) => ({
      uri: asset.uri,
      fileName: asset.name,
      mime: asset.mimeType || 'application/octet-stream',
      sizeBytes: asset.size ?? null,
    }));
  },
};
