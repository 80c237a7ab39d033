import { Deflate, Inflate } from 'fflate';

import {
  type ArchiveManifest,
  parseArchivedNote,
  parseManifest,
} from '../../../domain/backup/archiveRecords';
import type { NoteSnapshot } from '../../../domain/note/noteSnapshot';
import { createDataView, splitBytes } from '../../../domain/utils/bytes';
import type { TaskContext } from '../../../domain/utils/taskContext';
import type { FileStore } from '../../../platform/fileStore';
import { createBufferedWriter, type FileRange, getFileRange, readChunks } from '../../fileChunks';

/**
 * Writes an archive's plaintext: the deflated notes, the manifest, and the manifest's length. The
 * manifest comes last because it lists the media of the notes before it.
 */
export interface PayloadWriter {
  writeNote(note: NoteSnapshot, task: TaskContext): Promise<void>;
  writeManifest(manifest: ArchiveManifest): Promise<void>;
}

export interface Payload {
  manifest: ArchiveManifest;
  notesRange: FileRange;
}

const LENGTH_FIELD_BYTES = 4;
const DEFLATE_CHUNK_BYTES = 16 * 1024;
/** Small, because repetitive text inflates to hundreds of times its size. */
const INFLATE_CHUNK_BYTES = 1024;
/** Indexing a batch for search is synchronous, so a batch is bounded by its amount of JSON. */
const MAX_BATCH_CHARACTERS = 48 * 1024;

export function createPayloadWriter(fileStore: FileStore, path: string): PayloadWriter {
  const encoder = new TextEncoder();
  const writer = createBufferedWriter(fileStore, path);
  const deflater = new Deflate({ level: 1 }, (bytes) => writer.write(bytes));
  return {
    async writeNote(note, task) {
      const chunks = splitBytes(encoder.encode(`${JSON.stringify(note)}\n`), DEFLATE_CHUNK_BYTES);
      for (const [index, chunk] of chunks.entries()) {
        deflater.push(chunk);
        await task.reportProgress(index / chunks.length);
      }
      await writer.flushIfFull();
    },
    async writeManifest(manifest) {
      deflater.push(new Uint8Array(), true);
      const manifestBytes = encoder.encode(JSON.stringify(manifest));
      const lengthField = new Uint8Array(LENGTH_FIELD_BYTES);
      createDataView(lengthField).setUint32(0, manifestBytes.length);
      writer.write(manifestBytes);
      writer.write(lengthField);
      await writer.flush();
    },
  };
}

export async function readPayload(
  fileStore: FileStore,
  path: string,
  task: TaskContext,
): Promise<Payload> {
  const manifestEnd = (await getFileRange(fileStore, path)).length - LENGTH_FIELD_BYTES;
  const lengthField = await fileStore.readBytes(path, manifestEnd, LENGTH_FIELD_BYTES);
  const length = createDataView(lengthField).getUint32(0);
  const manifestRange = { path, offset: manifestEnd - length, length };

  const decoder = new TextDecoder();
  let json = '';
  for await (const chunk of readChunks(fileStore, manifestRange, DEFLATE_CHUNK_BYTES, task)) {
    json += decoder.decode(chunk, { stream: true });
  }
  return {
    manifest: parseManifest(json),
    notesRange: { path, offset: 0, length: manifestRange.offset },
  };
}

/** Rejects with a `BackupError` if any note cannot be parsed. */
export async function validateNotes(
  fileStore: FileStore,
  payload: Payload,
  task: TaskContext,
): Promise<void> {
  const batches = readNoteBatches(fileStore, payload, task);
  let result = await batches.next();
  while (!result.done) result = await batches.next();
}

export async function* readNoteBatches(
  fileStore: FileStore,
  { notesRange }: Payload,
  task: TaskContext,
): AsyncGenerator<NoteSnapshot[]> {
  const decoder = new TextDecoder();
  const lines: string[] = [];
  let partialLine = '';
  const inflater = new Inflate((bytes) => {
    const [continuation = '', ...nextLines] = decoder.decode(bytes, { stream: true }).split('\n');
    lines.push(partialLine + continuation, ...nextLines);
    partialLine = lines.pop() ?? '';
  });

  const batch: NoteSnapshot[] = [];
  let characterCount = 0;
  for await (const chunk of readChunks(fileStore, notesRange, INFLATE_CHUNK_BYTES, task)) {
    inflater.push(chunk);
    for (const line of lines.splice(0)) {
      batch.push(parseArchivedNote(line));
      characterCount += line.length;
      if (characterCount >= MAX_BATCH_CHARACTERS) {
        characterCount = 0;
        yield batch.splice(0);
      }
    }
  }
  inflater.push(new Uint8Array(), true);
  yield [...batch, ...lines.map(parseArchivedNote)];
}
