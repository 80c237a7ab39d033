import type { Attachment } from './noteSnapshot';

export const MEDIA_DIRECTORY = 'media';

/** The `FileStore` path of an attachment. It keeps the extension, which iOS players require. */
export function getAttachmentPath({ id, fileName }: Pick<Attachment, 'id' | 'fileName'>): string {
  const extension = /\.[a-z0-9]{1,8}$/.exec(fileName.toLowerCase())?.[0] ?? '';
  return `${MEDIA_DIRECTORY}/${id}${extension}`;
}

export function getStrokesPath(strokesMediaId: string): string {
  return `${MEDIA_DIRECTORY}/${strokesMediaId}.json`;
}
