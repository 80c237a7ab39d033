import {
  getBaseName,
  getPathKey,
  removeExtension,
  resolvePath,
} from '../../../domain/exchange/filePaths';
import { EXPORTED_MEDIA_PATH } from '../../../domain/exchange/noteFileFormat';
import { getNoteFormat } from '../../../domain/exchange/sourceFormats';
import type { SourceFile } from './sourceFiles';

/** Keep's JSON can say ".jpeg" or ".png" for a ".jpg" file, and ".3gp" for a ".3gpp" file. */
const IMAGE_EXTENSION = /\.(jpe?g|png|gif|webp|heic)$/;
const AUDIO_EXTENSION = /\.(3gpp?|aac|amr|awb|m4a)$/;
const TAKEOUT_INDEX_PAGE = /^takeout\/[^/]+\.html$/;

export interface SourceIndex {
  /** Finds the file that the note at `notePath` refers to. */
  findFile(notePath: string, reference: string): SourceFile | null;
  /** Returns the files that are neither notes nor were found by `findFile`. */
  listUnusedFiles(): SourceFile[];
}

export function createSourceIndex(files: SourceFile[]): SourceIndex {
  const filesByKey = new Map<string, SourceFile>();
  for (const file of files) {
    for (const key of getLookupKeys(file.path)) filesByKey.set(key, file);
  }
  const usedPaths = new Set<string>();

  /** Takeout adds an index page, and a copy of each Keep note as a web page. */
  function isTakeoutPage(path: string): boolean {
    const key = getPathKey(path);
    return (
      TAKEOUT_INDEX_PAGE.test(key) ||
      (key.endsWith('.html') && filesByKey.has(`path:${removeExtension(key)}.json`))
    );
  }

  return {
    findFile(notePath, reference) {
      const keys = getLookupKeys(resolvePath(notePath, reference));
      const file = keys.map((key) => filesByKey.get(key)).find(Boolean) ?? null;
      if (file) usedPaths.add(file.path);
      return file;
    },
    listUnusedFiles: () =>
      files.filter(
        ({ path }) => !usedPaths.has(path) && getNoteFormat(path) === null && !isTakeoutPage(path),
      ),
  };
}

/** From the most to the least exact. Obsidian refers to a file by its name alone. */
function getLookupKeys(path: string): string[] {
  const key = getPathKey(path);
  // Different attachments of an Inkfold export often have the same name.
  if (EXPORTED_MEDIA_PATH.test(key)) return [`path:${key}`];
  const mediaKey = key.replace(IMAGE_EXTENSION, '.image').replace(AUDIO_EXTENSION, '.audio');
  return [`path:${key}`, `name:${getBaseName(key)}`, `media:${mediaKey}`];
}
