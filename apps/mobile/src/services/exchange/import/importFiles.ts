import { getNoteFormat, isZipFile, NOTE_FORMATS } from '../../../domain/exchange/sourceFormats';
import { splitTaskBySize, type TaskContext } from '../../../domain/utils/taskContext';
import type { PickedFile } from '../../../platform/documentPicker';
import type { CoreServices } from '../../coreServices';
import { NOTE_BATCH_SIZE } from '../../notes/noteRepository';
import { type ImportReport, recordSkip, recordSourceError } from './importReport';
import type { ResolvedNote } from './mediaSources';
import { createNoteReader, type NoteReader } from './noteReader';
import { saveImportedNotes } from './saveImportedNotes';
import { IMPORT_DIRECTORY, openPickedFile, type SourceFile } from './sourceFiles';
import { createSourceIndex } from './sourceIndex';
import { type ImportedRevision, trashOutdatedNotes } from './trashOutdatedNotes';

/** Ends a batch early, which keeps the progress bar moving through notes with large attachments. */
const MAX_BATCH_MEDIA_BYTES = 8 * 1024 * 1024;

/** Imports `pickedFiles` as one set, so a note can refer to a file in another of them. */
export async function importFiles(
  services: CoreServices,
  pickedFiles: PickedFile[],
  report: ImportReport,
  task: TaskContext,
): Promise<void> {
  const { adapters } = services;
  try {
    const files = await openPickedFiles(services, pickedFiles, report, task);
    const sourceIndex = createSourceIndex(files);
    const noteFiles = NOTE_FORMATS.flatMap((format) =>
      files.filter(({ path }) => getNoteFormat(path) === format),
    );
    task.setLabel('Importing notes…');
    await importNoteFiles(
      services,
      noteFiles,
      createNoteReader(adapters, sourceIndex, report),
      report,
      task,
    );
    for (const { path } of sourceIndex.listUnusedFiles()) {
      recordSkip(report, path, isZipFile(path) ? 'nestedZip' : 'unsupportedFile');
    }
  } finally {
    await adapters.fileStore.deleteDirectory(IMPORT_DIRECTORY).catch(adapters.reportError);
  }
}

async function openPickedFiles(
  { adapters }: CoreServices,
  pickedFiles: PickedFile[],
  report: ImportReport,
  task: TaskContext,
): Promise<SourceFile[]> {
  const fileGroups: SourceFile[][] = [];
  try {
    for (const [index, pickedFile] of pickedFiles.entries()) {
      await openPickedFile(
        adapters.fileStore,
        pickedFile,
        `${IMPORT_DIRECTORY}/source-${index}`,
      ).then(
        (files) => fileGroups.push(files),
        (error: unknown) => recordSourceError(report, pickedFile.fileName, error),
      );
      await task.reportProgress(0);
    }
  } finally {
    for (const { uri } of pickedFiles)
      await adapters.media.deletePickerCopy(uri).catch(adapters.reportError);
  }
  return fileGroups.flat();
}

async function importNoteFiles(
  services: CoreServices,
  noteFiles: SourceFile[],
  readNotes: NoteReader,
  report: ImportReport,
  task: TaskContext,
): Promise<void> {
  // Only reading notes moves the bar. Copying their attachments still yields and can be cancelled.
  let progress = 0;
  const readTask: TaskContext = {
    ...task,
    reportProgress(fraction) {
      progress = fraction;
      return task.reportProgress(progress);
    },
  };
  const saveTask: TaskContext = { ...task, reportProgress: () => task.reportProgress(progress) };

  const revisions: ImportedRevision[] = [];
  const batch: ResolvedNote[] = [];
  let batchMediaBytes = 0;
  for (const [file, fileTask] of splitTaskBySize(readTask, noteFiles)) {
    for await (const note of readNotes(file, fileTask)) {
      batch.push(note);
      batchMediaBytes += note.attachments.reduce((sum, { source }) => sum + source.sizeBytes, 0);
      if (batch.length < NOTE_BATCH_SIZE && batchMediaBytes < MAX_BATCH_MEDIA_BYTES) continue;
      revisions.push(...(await saveImportedNotes(services, batch.splice(0), report, saveTask)));
      batchMediaBytes = 0;
    }
  }
  revisions.push(...(await saveImportedNotes(services, batch, report, saveTask)));
  report.outdatedCount = await trashOutdatedNotes(services, revisions);
}
