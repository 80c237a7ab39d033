import { getAttachmentPath } from '../../domain/note/mediaPaths';
import type { Attachment } from '../../domain/note/noteSnapshot';
import type { AiDependencies } from './aiDependencies';

/** Downloads the file first if only another device has it. */
export async function resolveAttachmentUri(
  { media, adapters }: AiDependencies,
  attachment: Attachment,
): Promise<string> {
  await media.ensureDownloaded(attachment);
  return adapters.fileStore.resolveUri(getAttachmentPath(attachment));
}

/** Resolves to the stored or newly recognized text, or to null if this device cannot recognize text. */
export async function readImageText(
  dependencies: AiDependencies,
  image: Attachment,
): Promise<string | null> {
  const { textRecognizer } = dependencies.adapters.ai;
  if (image.recognizedText !== null || !textRecognizer.isAvailable()) return image.recognizedText;
  return textRecognizer.recognizeText(await resolveAttachmentUri(dependencies, image));
}
