import { toByteArray } from 'base64-js';
import { parseISO } from 'date-fns/parseISO';
import mimeTypes from 'mime/lite';

import type { Timestamp } from '../note/noteSnapshot';
import { NOTE_COLOURS, type NoteColour } from '../note/noteStyle';
import type { ParsedAttachment } from './parsedNote';

/** Google Keep's colours that have no swatch of the same name. */
const NEAREST_COLOURS = new Map<string, NoteColour>([
  ['cerulean', 'blue'],
  ['brown', 'orange'],
  ['gray', 'grey'],
]);

/** Parses ISO 8601, in local time if it has no offset. Exporters write the epoch for "unknown". */
export function parseTimestamp(text: string | undefined): Timestamp | null {
  if (text === undefined || !/^\d{4}-?\d\d-?\d\d/.test(text.trim())) return null;
  const time = parseISO(text.trim().replace(/ (?=[+-]\d\d:?\d\d$)/, '')).getTime();
  return time > 0 ? time : null;
}

export function removeBase64Formatting(text: string): string {
  return text.replace(/[^A-Za-z0-9+/]+/g, '');
}

/** `digits` has no white space or padding. */
export function decodeBase64(digits: string): Uint8Array {
  return toByteArray(digits.padEnd(Math.ceil(digits.length / 4) * 4, '='));
}

export function getDefaultFileName(mime: string): string {
  const extension = mimeTypes.getExtension(mime);
  return extension ? `Attachment.${extension}` : 'Attachment';
}

/** Returns null unless `url` embeds a photo. Clipped web pages embed their icons as SVG. */
export function parseEmbeddedImage(url: string): ParsedAttachment | null {
  const [prefix, mime] = /^data:(image\/(?:png|jpe?g|gif|webp|heic));base64,/i.exec(url) ?? [];
  if (!prefix || !mime) return null;
  return {
    fields: { fileName: getDefaultFileName(mime), mime },
    location: { bytes: decodeBase64(removeBase64Formatting(url.slice(prefix.length))) },
  };
}

export function parseColour(name: string): NoteColour | undefined {
  const key = name.trim().toLowerCase();
  return NOTE_COLOURS.find((colour) => colour === key) ?? NEAREST_COLOURS.get(key);
}
