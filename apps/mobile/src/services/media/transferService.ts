import {
  selectMediaFiles,
  selectUnsyncedCount,
  selectUnsyncedReferences,
} from '../../database/media/mediaQueries';
import { markMissingOnServer, resetUploadStates } from '../../database/media/mediaWrites';
import { selectSnapshotsById } from '../../database/notes/noteQueries';
import { createAttachment } from '../../domain/media/attachment';
import { getAttachmentFiles } from '../../domain/media/mediaFile';
import type { AttachmentTransfer } from '../../domain/media/transferDescription';
import { buildNotePreview, getPreviewHeading } from '../../domain/note/notePreview';
import type { Attachment, NoteSnapshot } from '../../domain/note/noteSnapshot';
import type { SyncService } from '../sync/syncService';
import type { TransferDependencies } from './transferFile';
import { createTransferQueue, type TransferQueue } from './transferQueue';

const MAX_LISTED_FILE_COUNT = 50;

export interface ListedTransfer extends AttachmentTransfer {
  noteId: string;
  noteHeading: string;
}

export interface TransferList {
  /** Failed first, then newest first. An attachment of a private note has no name or content. */
  transfers: ListedTransfer[];
  /** The number of further unsynced files. */
  unlistedCount: number;
}

export interface TransferService extends Pick<
  TransferQueue,
  'store' | 'subscribe' | 'restartQueue' | 'start'
> {
  /** Downloads the attachment, and a drawing's strokes, unless they are on this device. */
  ensureDownloaded(attachment: Attachment): Promise<void>;
  /** Resolves once both this device and the server have the attachment, even a `failed` one. */
  transferAttachment(attachment: Attachment): Promise<void>;
  cancelTransfer(attachment: Attachment): void;
  getTransfers(attachments: Attachment[]): Promise<AttachmentTransfer[]>;
  listUnsyncedTransfers(): Promise<TransferList>;
}

export function createTransferService(
  dependencies: TransferDependencies,
  sync: SyncService,
): TransferService {
  const { database, adapters } = dependencies;
  const queue = createTransferQueue(dependencies);

  // The queue's reads wait for the end of the transaction that these hooks run in.
  sync.addTransactionHooks({
    async onReset(connection) {
      await resetUploadStates(connection);
      queue.restartQueue();
    },
    async onMediaMissing(connection, mediaIds) {
      if ((await markMissingOnServer(connection, mediaIds)) > 0) queue.restartQueue();
    },
  });

  /** Adds the status of each entry's attachment. A drawing is synced once both of its files are. */
  async function addStatuses<Entry extends { attachment: Attachment }>(
    entries: Entry[],
  ): Promise<(Entry & AttachmentTransfer)[]> {
    const getMediaIds = (entry: Entry): string[] =>
      getAttachmentFiles(entry.attachment).map(({ id }) => id);
    const files = await database.read((connection) =>
      selectMediaFiles(connection, entries.flatMap(getMediaIds)),
    );
    return entries.map((entry) => {
      const mediaIds = getMediaIds(entry);
      const file = files.find(({ id, status }) => status !== 'synced' && mediaIds.includes(id));
      const failureMessage = (file && queue.failureMessages.get(file.id)) ?? null;
      return { ...entry, status: file?.status ?? 'synced', failureMessage };
    });
  }

  return {
    store: queue.store,
    subscribe: queue.subscribe,
    restartQueue: queue.restartQueue,
    start: queue.start,
    async ensureDownloaded(attachment) {
      for (const { id, path } of getAttachmentFiles(attachment)) {
        if ((await adapters.fileStore.getSize(path)) === null) await queue.runTransfer(id);
      }
    },
    async transferAttachment(attachment) {
      for (const { id } of getAttachmentFiles(attachment)) await queue.runTransfer(id);
    },
    cancelTransfer(attachment) {
      for (const { id } of getAttachmentFiles(attachment)) queue.cancelTransfer(id);
    },
    getTransfers: (attachments) => addStatuses(attachments.map((attachment) => ({ attachment }))),
    async listUnsyncedTransfers() {
      const { references, notesById, totalCount } = await database.read(async (connection) => {
        const rows = await selectUnsyncedReferences(connection, MAX_LISTED_FILE_COUNT);
        const noteIds = rows.map(({ noteId }) => noteId);
        return {
          references: rows,
          notesById: await selectSnapshotsById(connection, noteIds),
          totalCount: await selectUnsyncedCount(connection),
        };
      });
      const entries = references.flatMap(({ mediaId, noteId }) => {
        const note = notesById.get(noteId);
        return note ? buildListEntries(note, mediaId) : [];
      });
      const entriesByAttachmentId = new Map(entries.map((entry) => [entry.attachment.id, entry]));
      return {
        transfers: await addStatuses([...entriesByAttachmentId.values()]),
        unlistedCount: totalCount - references.length,
      };
    },
  };
}

function buildListEntries(
  note: NoteSnapshot,
  mediaId: string,
): Pick<ListedTransfer, 'attachment' | 'noteId' | 'noteHeading'>[] {
  return note.attachments
    .filter(({ id, strokesMediaId }) => mediaId === id || mediaId === strokesMediaId)
    .map((attachment) => ({
      attachment: note.isPrivate ? hideAttachmentContent(attachment) : attachment,
      noteId: note.id,
      noteHeading: getPreviewHeading(buildNotePreview(note)),
    }));
}

function hideAttachmentContent({
  id,
  sizeBytes,
  createdAt,
  strokesMediaId,
}: Attachment): Attachment {
  return createAttachment({ id, fileName: 'Attachment', sizeBytes, createdAt, strokesMediaId });
}
