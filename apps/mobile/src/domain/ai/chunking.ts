/**
 * The UTF-8 size of input that fits a 4,096-token context with instructions and output. It assumes
 * two bytes per token, which also holds for scripts and numbers that need more tokens than English.
 */
export const MAX_PROMPT_BYTES = 6000;

/** Where a chunk may end, best first. */
const CHUNK_SEPARATORS = ['\n', '. ', '。', ' '];

/** Returns pieces of at most `maxBytes` as UTF-8, whose concatenation is `text`. */
export function splitIntoChunks(text: string, maxBytes: number): string[] {
  const chunks: string[] = [];
  for (let startIndex = 0; startIndex < text.length;) {
    const prefix = getPrefixWithinBytes(text.slice(startIndex, startIndex + maxBytes), maxBytes);
    const isLastChunk = startIndex + prefix.length === text.length;
    const chunk = isLastChunk ? prefix : cutAtLastSeparator(prefix);
    chunks.push(chunk);
    startIndex += chunk.length;
  }
  return chunks;
}

function getPrefixWithinBytes(text: string, maxBytes: number): string {
  let endIndex = 0;
  for (let byteCount = 0; endIndex < text.length;) {
    const characterBytes = getUtf8Length(text.codePointAt(endIndex) ?? 0);
    byteCount += characterBytes;
    if (byteCount > maxBytes) break;
    endIndex += characterBytes === 4 ? 2 : 1;
  }
  return text.slice(0, endIndex);
}

function getUtf8Length(codePoint: number): number {
  if (codePoint < 0x80) return 1;
  if (codePoint < 0x800) return 2;
  return codePoint < 0x10000 ? 3 : 4;
}

function cutAtLastSeparator(text: string): string {
  for (const separator of CHUNK_SEPARATORS) {
    const index = text.lastIndexOf(separator);
    if (index >= text.length / 2) return text.slice(0, index + separator.length);
  }
  return text;
}
