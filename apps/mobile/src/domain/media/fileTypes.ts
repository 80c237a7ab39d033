import mimeTypes from 'mime/lite';

import type { Attachment } from '../note/noteSnapshot';
import { countUtf8Bytes, truncateText } from '../utils/text';

const UNKNOWN_MIME = 'application/octet-stream';
/** Other image types, such as PSD or camera RAW, have no decoder on one of the platforms. */
const DISPLAYABLE_IMAGE_MIME = /^image\/(jpe?g|png|gif|webp|hei[cf]|avif|bmp)$/;
const MAX_FILE_NAME_BYTES = 255;
/** With 4 bytes per code point and an extension, this stays within `MAX_FILE_NAME_BYTES`. */
const TRUNCATED_STEM_LENGTH = 60;

/** Uses the extension of `fileName` where `reportedMime` is missing, generic or a wildcard. */
export function getFileType(
  fileName: string,
  reportedMime?: string | null,
): Pick<Attachment, 'kind' | 'mime'> {
  const mime =
    reportedMime && reportedMime !== UNKNOWN_MIME && !reportedMime.includes('*')
      ? reportedMime.toLowerCase()
      : (mimeTypes.getType(getFileExtension(fileName)) ?? UNKNOWN_MIME);
  if (DISPLAYABLE_IMAGE_MIME.test(mime)) return { kind: 'image', mime };
  if (mime.startsWith('video/')) return { kind: 'video', mime };
  return { kind: mime.startsWith('audio/') ? 'audio' : 'file', mime };
}

/** Returns ".pdf" for "Report.pdf", and an empty string for a name without an extension. */
export function getFileExtension(fileName: string): string {
  return /.(\.[a-z0-9]{1,8})$/i.exec(fileName)?.[1] ?? '';
}

/** Returns `fileName` as one path segment that Android and iOS both accept. */
export function sanitizeFileName(fileName: string): string {
  const name = fileName.replace(/[\0-\x1f/\\:*?"<>|]/g, '_').trim();
  if (/^\.*$/.test(name)) return 'File';
  if (countUtf8Bytes(name) <= MAX_FILE_NAME_BYTES) return name;
  return truncateText(name, TRUNCATED_STEM_LENGTH) + getFileExtension(name);
}
