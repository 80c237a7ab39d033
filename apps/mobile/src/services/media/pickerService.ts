import { getDeviceValue, setDeviceValue } from '../../database/deviceState';
import { buildDatedFileName } from '../../domain/media/attachment';
import { getFileExtension } from '../../domain/media/fileTypes';
import type { Adapters } from '../../platform/adapters';
import type { PickedFile } from '../../platform/documentPicker';
import type { CoreServices } from '../coreServices';
import type { AttachmentActions, AttachResult } from './attachmentActions';
import { requirePermission } from './mediaPermissions';

export type AttachmentSource = 'cameraPhoto' | 'cameraVideo' | 'library' | 'files';

export interface PickResult extends AttachResult {
  /** A photo or video from the camera that was skipped. It exists nowhere else. */
  skippedCapture: PickedFile | null;
}

interface PickRequest {
  noteId: string;
  source: AttachmentSource;
}

interface PickerService {
  attachFromPicker(request: PickRequest): Promise<PickResult>;
  /** Android can end the app while the camera or the library is open, and deliver its result later. */
  attachPendingResult(): Promise<void>;
}

const LAST_REQUEST_KEY = 'lastPickRequest';
/** The camera names its files with a UUID. */
const CAPTURE_LABELS: Partial<Record<AttachmentSource, string>> = {
  cameraPhoto: 'Photo',
  cameraVideo: 'Video',
};

export function createPickerService(
  { database, noteOpener, toasts, adapters }: CoreServices,
  { attachFiles }: AttachmentActions,
): PickerService {
  async function attachPickedFiles(
    { noteId, source }: PickRequest,
    files: PickedFile[],
  ): Promise<PickResult> {
    const label = CAPTURE_LABELS[source];
    const capture = label && files[0] ? renameCapture(files[0], label) : null;
    const result = await attachFiles(noteId, capture ? [capture] : files);
    if (capture && result.attachments.length === 0) return { ...result, skippedCapture: capture };
    for (const { uri } of files) {
      await adapters.media.deletePickerCopy(uri).catch(adapters.reportError);
    }
    return { ...result, skippedCapture: null };
  }

  function renameCapture(file: PickedFile, label: string): PickedFile {
    const extension = getFileExtension(file.fileName);
    return { ...file, fileName: buildDatedFileName(label, adapters.clock.now(), extension) };
  }

  return {
    async attachFromPicker(request) {
      await database
        .write((connection) =>
          setDeviceValue(connection, LAST_REQUEST_KEY, JSON.stringify(request)),
        )
        .catch(adapters.reportError);
      return attachPickedFiles(request, await pickFiles(adapters, request.source));
    },
    async attachPendingResult() {
      const files = await adapters.media.picker.takePendingResult();
      if (files.length === 0) return;
      const json = await database.read((connection) =>
        getDeviceValue(connection, LAST_REQUEST_KEY),
      );
      if (json === null) return;
      const request = JSON.parse(json) as PickRequest;
      const { attachments, skippedMessages, skippedCapture } = await attachPickedFiles(
        request,
        files,
      );
      if (attachments.length > 0) noteOpener.openNote(request.noteId);
      if (skippedMessages.length === 0) return;
      const action = skippedCapture && {
        label: 'Save elsewhere',
        run: () => adapters.shareSheet.shareFile(skippedCapture.uri, skippedCapture.mime),
      };
      toasts.showToast({
        message: skippedMessages.join('\n'),
        tone: 'error',
        action: action ?? undefined,
      });
    },
  };
}

/** Rejects with `PermissionDeniedError` if the user has not allowed access to `source`. */
async function pickFiles(
  { media, documentPicker }: Adapters,
  source: AttachmentSource,
): Promise<PickedFile[]> {
  if (source === 'files') return documentPicker.pickFiles({ allowsMultiple: true });
  if (source === 'library') {
    await requirePermission(media, 'photos');
    return media.picker.pickFromLibrary();
  }
  await requirePermission(media, 'camera');
  if (source === 'cameraPhoto') return media.picker.captureWithCamera('images');
  await requirePermission(media, 'microphone');
  return media.picker.captureWithCamera('videos');
}
