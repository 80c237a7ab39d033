import { getDirectory } from '../../../domain/exchange/filePaths';
import { MAX_NOTE_SOURCE_BYTES } from '../../../domain/exchange/importLimits';
import type { AttachmentLocation, ParsedNote } from '../../../domain/exchange/parsedNote';
import { parseKeepNotes } from '../../../domain/exchange/parseKeepNotes';
import { parseMarkdownNote, parsePlainTextNote } from '../../../domain/exchange/parseTextNotes';
import { runParser, SourceFileError } from '../../../domain/exchange/skipReasons';
import { getNoteFormat } from '../../../domain/exchange/sourceFormats';
import type { TaskContext } from '../../../domain/utils/taskContext';
import type { Adapters } from '../../../platform/adapters';
import { type ImportReport, recordSourceError } from './importReport';
import {
  createMediaSource,
  type MediaSource,
  resolveAttachments,
  type ResolvedNote,
} from './mediaSources';
import { createResourceStore, readEnexNotes } from './readEnexNotes';
import { IMPORT_DIRECTORY, readTextChunks, type SourceFile } from './sourceFiles';
import type { SourceIndex } from './sourceIndex';

/** Yields the notes of `file`. A fault in the file is added to the report. */
export type NoteReader = (file: SourceFile, task: TaskContext) => AsyncGenerator<ResolvedNote>;

export function createNoteReader(
  { fileStore }: Adapters,
  sourceIndex: SourceIndex,
  report: ImportReport,
): NoteReader {
  const keepLabelsByDirectory = new Map<string, Set<string>>();
  let fileCount = 0;

  function parseKeepFile(text: string, path: string): ParsedNote[] {
    const notes = parseKeepNotes(text);
    const labels = keepLabelsByDirectory.get(getDirectory(path)) ?? new Set();
    notes.forEach(({ tagNames }) => tagNames.forEach((name) => labels.add(name)));
    keepLabelsByDirectory.set(getDirectory(path), labels);
    return notes;
  }

  /** Takeout lists the labels in a text file beside the notes, under a localised name. */
  function isKeepLabelList(text: string, path: string): boolean {
    const labels = keepLabelsByDirectory.get(getDirectory(path));
    if (!labels) return false;
    if (/^Takeout\/|(^|\/)Labels\.txt$/i.test(path)) return true;
    const lines = new Set(text.split(/\r?\n/));
    return labels.size > 0 && [...labels].every((label) => lines.has(label));
  }

  async function readTextNotes(file: SourceFile, task: TaskContext): Promise<ParsedNote[]> {
    const { path } = file;
    if (file.sizeBytes > MAX_NOTE_SOURCE_BYTES) throw new SourceFileError('noteTooLarge');
    let text = '';
    for await (const chunk of readTextChunks(file, task)) text += chunk;

    const format = getNoteFormat(path);
    if (format === 'keep') return parseKeepFile(text, path);
    if (format === 'markdown')
      return [runParser('unreadableNote', () => parseMarkdownNote(text, path))];
    return isKeepLabelList(text, path) ? [] : [parsePlainTextNote(text, path)];
  }

  return async function* readNotes(file, task) {
    const resources = createResourceStore(
      fileStore,
      `${IMPORT_DIRECTORY}/resources-${++fileCount}`,
    );

    function findSource(location: AttachmentLocation): MediaSource | null {
      if ('resourceIndex' in location) return resources.findSource(location.resourceIndex);
      if ('bytes' in location)
        return createMediaSource(fileStore, location.bytes.length, () => [location.bytes]);
      const mediaFile = sourceIndex.findFile(file.path, location.reference);
      return mediaFile && createMediaSource(fileStore, mediaFile.sizeBytes, mediaFile.readChunks);
    }

    try {
      const notes =
        getNoteFormat(file.path) === 'enex'
          ? readEnexNotes(file, resources, report, task)
          : await readTextNotes(file, task);
      for await (const note of notes) {
        report.skippedItems.push(...(note.skippedItems ?? []));
        yield resolveAttachments(note, file, findSource, report);
      }
    } catch (error) {
      recordSourceError(report, file.path, error);
    }
  };
}
