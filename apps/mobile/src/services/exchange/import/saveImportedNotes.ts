import { selectSnapshotsById } from '../../../database/notes/noteQueries';
import { deriveId } from '../../../domain/deriveId';
import {
  buildImportedNote,
  deriveContentId,
  hasNewerText,
} from '../../../domain/exchange/buildImportedNote';
import {
  getAttachmentName,
  runParser,
  SourceFileError,
} from '../../../domain/exchange/skipReasons';
import { createAttachment } from '../../../domain/media/attachment';
import { getAttachmentPath, getStrokesPath } from '../../../domain/note/mediaPaths';
import { isNoteEmpty } from '../../../domain/note/note';
import type { Attachment, NoteSnapshot } from '../../../domain/note/noteSnapshot';
import { assertNoteWithinLimits, serializeNote } from '../../../domain/note/noteValidation';
import type { TaskContext } from '../../../domain/utils/taskContext';
import type { Adapters } from '../../../platform/adapters';
import type { CoreServices } from '../../coreServices';
import { type ImportReport, recordSourceError } from './importReport';
import type { MediaSource, ResolvedAttachment, ResolvedNote } from './mediaSources';
import { type ImportedRevision, isUnchangedImport } from './trashOutdatedNotes';

/**
 * Saves the notes that the device lacks in one transaction, after their media files. Resolves to
 * the revisions of those `sourceNotes` that another app dated and that the device has unchanged.
 */
export async function saveImportedNotes(
  { adapters, database, notes }: CoreServices,
  sourceNotes: ResolvedNote[],
  report: ImportReport,
  task: TaskContext,
): Promise<ImportedRevision[]> {
  const candidates = sourceNotes.map((sourceNote) => ({
    sourceNote,
    contentId: deriveContentId(sourceNote),
  }));
  const noteIds = candidates.flatMap(({ sourceNote: { details }, contentId }) =>
    details ? [details.id, contentId] : contentId,
  );
  const knownNotes = await database.read((connection) => selectSnapshotsById(connection, noteIds));

  const newNotes: NoteSnapshot[] = [];
  for (const { sourceNote, contentId } of candidates) {
    const note = buildMissingNote(sourceNote, contentId, knownNotes, adapters);
    if (!note) {
      report.duplicateCount += 1;
      continue;
    }
    try {
      const completedNote = await completeNote(note, sourceNote, { adapters, report, task });
      newNotes.push(completedNote);
      knownNotes.set(note.id, completedNote);
    } catch (error) {
      recordSourceError(report, sourceNote.name, error);
    }
  }

  await notes.runTransaction(async (transaction) => {
    // A sync can deliver one of these notes while the media files are copied.
    const storedNotes = await transaction.getNotes(newNotes.map(({ id }) => id));
    await transaction.putNotes(
      newNotes.filter(({ id }) => !storedNotes.has(id)),
      'import',
    );
  });
  for (const { state, attachments } of newNotes) {
    report.noteCounts[state] += 1;
    report.attachmentCount += attachments.length;
  }
  return candidates
    .filter(
      ({ sourceNote }) =>
        (sourceNote.createdAt ?? sourceNote.updatedAt) !== null && !sourceNote.details,
    )
    .flatMap(({ contentId }) => knownNotes.get(contentId) ?? [])
    .filter(isUnchangedImport)
    .map(({ id, title, createdAt, updatedAt, attachments }) => ({
      id,
      title,
      createdAt,
      updatedAt,
      attachments,
    }));
}

/** Returns null if the device has the note. An exported note keeps its id unless that is taken. */
function buildMissingNote(
  sourceNote: ResolvedNote,
  contentId: string,
  knownNotes: Map<string, NoteSnapshot>,
  { clock }: Adapters,
): NoteSnapshot | null {
  const updatedAt = sourceNote.updatedAt ?? sourceNote.createdAt ?? sourceNote.fileModifiedAt;
  const buildNote = (id: string): NoteSnapshot =>
    buildImportedNote({ ...sourceNote, updatedAt }, id, clock.now());

  const noteId = sourceNote.details?.id ?? contentId;
  const storedNote = knownNotes.get(noteId);
  if (!storedNote) return buildNote(noteId);
  if (knownNotes.has(contentId)) return null;
  const copy = buildNote(contentId);
  // Reminders stay with the stored note, so that none fires twice.
  return hasNewerText(copy, storedNote)
    ? { ...copy, isPrivate: copy.isPrivate || storedNote.isPrivate, reminders: [] }
    : null;
}

interface SaveContext {
  adapters: Adapters;
  report: ImportReport;
  task: TaskContext;
}

/** Adds the attachments to `note`, and checks the result against the limits. */
async function completeNote(
  note: NoteSnapshot,
  sourceNote: ResolvedNote,
  context: SaveContext,
): Promise<NoteSnapshot> {
  const attachments: Attachment[] = [];
  for (const [index, attachment] of sourceNote.attachments.entries()) {
    try {
      const defaults = { id: deriveId(note.id, 'attachment', index), createdAt: note.createdAt };
      attachments.push(await saveAttachment(attachment, defaults, context));
    } catch (error) {
      recordSourceError(
        context.report,
        getAttachmentName(attachment.fields, sourceNote.name),
        error,
      );
    }
  }
  const completedNote = { ...note, attachments };
  if (isNoteEmpty(completedNote)) throw new SourceFileError('emptyNote');
  runParser('noteTooLarge', () => assertNoteWithinLimits(serializeNote(completedNote), null));
  return completedNote;
}

async function saveAttachment(
  { fields, source, strokesSource }: ResolvedAttachment,
  defaults: Pick<Attachment, 'id' | 'createdAt'>,
  { adapters: { fileStore, media }, task }: SaveContext,
): Promise<Attachment> {
  /** A media file never changes, and several notes can refer to it. */
  async function saveMissingFile(mediaSource: MediaSource, path: string): Promise<void> {
    if ((await fileStore.getSize(path)) === null) await mediaSource.saveFile(path, task);
  }

  const strokesMediaId = (strokesSource && fields.strokesMediaId) ?? null;
  const attachment = createAttachment({
    ...defaults,
    ...fields,
    sizeBytes: source.sizeBytes,
    strokesMediaId,
  });
  const path = getAttachmentPath(attachment);
  await saveMissingFile(source, path);
  if (strokesSource && strokesMediaId)
    await saveMissingFile(strokesSource, getStrokesPath(strokesMediaId));

  const isPlayable = attachment.kind === 'audio' || attachment.kind === 'video';
  if (!isPlayable || fields.durationMs !== undefined) return attachment;
  return {
    ...attachment,
    durationMs: await media.player.readDurationMs(await fileStore.resolveUri(path)),
  };
}
