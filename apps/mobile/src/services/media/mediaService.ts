import { sanitizeFileName } from '../../domain/media/fileTypes';
import { getAttachmentPath } from '../../domain/note/mediaPaths';
import type { Attachment } from '../../domain/note/noteSnapshot';
import { UserFacingError } from '../../domain/userFacingError';
import { combineSubscriptions, type Unsubscribe } from '../../domain/utils/eventEmitter';
import { TEMPORARY_DIRECTORY } from '../../platform/fileStore';
import type { AccountService } from '../account/accountService';
import type { CoreServices } from '../coreServices';
import type { SyncService } from '../sync/syncService';
import { type AttachmentActions, createAttachmentActions } from './attachmentActions';
import { startMediaCleanup } from './mediaCleanup';
import { type AttachmentSource, createPickerService, type PickResult } from './pickerService';
import { createPlaybackService, type PlaybackService } from './playbackService';
import { createRecorderService, type RecorderService } from './recorderService';
import { createTransferService, type TransferService } from './transferService';

/** A call that needs the server rejects with a `UserFacingError` if it is offline or signed out. */
export interface MediaService extends AttachmentActions {
  transfers: TransferService;
  recorder: RecorderService;
  playback: PlaybackService;
  /** Opens the picker of `source`. Rejects with `PermissionDeniedError` if access is denied. */
  attachFromSource(noteId: string, source: AttachmentSource): Promise<PickResult>;
  ensureDownloaded(attachment: Attachment): Promise<void>;
  ensureUploaded(attachment: Attachment): Promise<void>;
  openAttachment(attachment: Attachment): Promise<void>;
  shareAttachment(attachment: Attachment): Promise<void>;
  start(): Unsubscribe;
}

export interface MediaDependencies extends CoreServices {
  account: AccountService;
  sync: SyncService;
}

export function createMediaService(dependencies: MediaDependencies): MediaService {
  const { adapters, toasts, sync } = dependencies;
  const { fileStore } = adapters;
  const attachmentActions = createAttachmentActions(dependencies);
  const picker = createPickerService(dependencies, attachmentActions);
  const transfers = createTransferService(dependencies, sync);
  const recorder = createRecorderService(dependencies, () => playback.stopPlayback());
  const isRecording = (): boolean => recorder.store.getState().recording !== null;
  const { ensureDownloaded } = transfers;
  const playback = createPlaybackService({ adapters, toasts, ensureDownloaded, isRecording });

  /** Other apps show the name of the file that they receive, and stored files are named by id. */
  async function copyWithFileName(attachment: Attachment): Promise<string> {
    await ensureDownloaded(attachment);
    const path = `${TEMPORARY_DIRECTORY}/${attachment.id}/${sanitizeFileName(attachment.fileName)}`;
    await fileStore.copyFromUri(await fileStore.resolveUri(getAttachmentPath(attachment)), path);
    return path;
  }

  return {
    ...attachmentActions,
    transfers,
    recorder,
    playback,
    async attachFromSource(noteId, source) {
      // The camera would take the microphone away from the recorder.
      if (source === 'cameraVideo' && isRecording()) {
        throw new UserFacingError('Stop the voice recording before you record a video.');
      }
      return picker.attachFromPicker({ noteId, source });
    },
    ensureDownloaded,
    ensureUploaded: transfers.transferAttachment,
    async openAttachment(attachment) {
      const path = await copyWithFileName(attachment);
      await adapters.media.openFile(path, attachment.mime).catch((cause: unknown) => {
        throw new UserFacingError('No app on this device can open this file.', { cause });
      });
    },
    async shareAttachment(attachment) {
      const uri = await fileStore.resolveUri(await copyWithFileName(attachment));
      await adapters.shareSheet.shareFile(uri, attachment.mime);
    },
    start() {
      picker.attachPendingResult().catch(adapters.reportError);
      return combineSubscriptions([
        transfers.start(),
        recorder.start(),
        startMediaCleanup(dependencies),
        playback.stopPlayback,
      ]);
    },
  };
}
