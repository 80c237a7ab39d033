import { convertEnexNote, getEnexField } from '../../../domain/exchange/convertEnexNote';
import { createEnexParser } from '../../../domain/exchange/enexParser';
import type { ParsedNote } from '../../../domain/exchange/parsedNote';
import { MAX_ATTACHMENT_BYTES } from '../../../domain/note/noteLimits';
import type { TaskContext } from '../../../domain/utils/taskContext';
import type { FileStore } from '../../../platform/fileStore';
import { type ImportReport, recordSourceError } from './importReport';
import type { MediaSource } from './mediaSources';
import { readTextChunks, type SourceFile } from './sourceFiles';

/** Holds the decoded resources of one ENEX file on disk until their notes are saved. */
export interface ResourceStore {
  appendBytes(resourceIndex: number, bytes: Uint8Array): Promise<void>;
  /** Returns null for a resource without data. */
  findSource(resourceIndex: number): MediaSource | null;
}

export function createResourceStore(fileStore: FileStore, directory: string): ResourceStore {
  const sizes = new Map<number, number>();
  return {
    async appendBytes(resourceIndex, bytes) {
      const sizeBytes = (sizes.get(resourceIndex) ?? 0) + bytes.length;
      sizes.set(resourceIndex, sizeBytes);
      if (sizeBytes <= MAX_ATTACHMENT_BYTES)
        await fileStore.appendBytes(`${directory}/${resourceIndex}`, bytes);
    },
    findSource(resourceIndex) {
      const sizeBytes = sizes.get(resourceIndex);
      return sizeBytes
        ? {
            sizeBytes,
            saveFile: (path) => fileStore.moveFile(`${directory}/${resourceIndex}`, path),
          }
        : null;
    },
  };
}

export async function* readEnexNotes(
  file: SourceFile,
  resources: ResourceStore,
  report: ImportReport,
  task: TaskContext,
): AsyncGenerator<ParsedNote> {
  const parser = createEnexParser();
  for await (const text of readTextChunks(file, task)) {
    for (const event of parser.parseChunk(text)) {
      if ('bytes' in event) {
        await resources.appendBytes(event.resourceIndex, event.bytes);
        continue;
      }
      try {
        yield convertEnexNote(event.note);
      } catch (error) {
        recordSourceError(report, getEnexField(event.note.fields, 'title'), error);
      }
    }
  }
  parser.assertComplete();
}
