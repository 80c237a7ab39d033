import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { extractTextFromImage, isSupported } from 'expo-text-extractor';

import type { TextRecognizer } from '../../ai/aiAdapters';

const MAX_UPLOAD_EDGE = 1024;
const MAX_RECOGNITION_EDGE = 2560;
const JPEG_QUALITY = 0.8;

export const systemTextRecognizer: TextRecognizer = {
  isAvailable: () => isSupported,
  // The copy is upright. On iOS the library ignores the orientation that a photo's metadata gives.
  recognizeText: (imageUri) =>
    readJpegCopy(imageUri, MAX_RECOGNITION_EDGE, async (file) =>
      (await extractTextFromImage(file.uri)).join('\n').trim(),
    ),
};

export function encodeImage(imageUri: string): Promise<string> {
  return readJpegCopy(imageUri, MAX_UPLOAD_EDGE, (file) => file.base64());
}

/** Calls `readFile` with a temporary JPEG whose longer edge has at most `maxEdge` pixels. */
async function readJpegCopy(
  imageUri: string,
  maxEdge: number,
  readFile: (file: File) => Promise<string>,
): Promise<string> {
  const context = ImageManipulator.manipulate(imageUri);
  const original = await context.renderAsync();
  const scale = Math.min(1, maxEdge / Math.max(original.width, original.height));
  const copy = await context.resize({ width: Math.ceil(original.width * scale) }).renderAsync();
  const { uri } = await copy.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [context, original, copy]) nativeObject.release();

  const file = new File(uri);
  try {
    return await readFile(file);
  } finally {
    file.delete();
  }
}
