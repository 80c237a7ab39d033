import { EXPORTED_MEDIA_PATH } from './noteFileFormat';

/** In the order of import: a Keep export's label list is recognised by the labels of its notes. */
export const NOTE_FORMATS = ['keep', 'enex', 'markdown', 'text'] as const;
export type NoteFormat = (typeof NOTE_FORMATS)[number];

const FORMAT_EXTENSIONS: Record<NoteFormat, RegExp> = {
  keep: /\.json$/i,
  enex: /\.enex$/i,
  markdown: /\.(md|markdown|mdown|mkd)$/i,
  text: /\.(txt|text)$/i,
};

const SYSTEM_FILE =
  /(^|\/)((__MACOSX|\.git|\.obsidian|\.trash)\/|\._|(\.DS_Store|Thumbs\.db|desktop\.ini)$)/i;

export function getNoteFormat(path: string): NoteFormat | null {
  if (EXPORTED_MEDIA_PATH.test(path)) return null;
  return NOTE_FORMATS.find((format) => FORMAT_EXTENSIONS[format].test(path)) ?? null;
}

export function isZipFile(path: string): boolean {
  return /\.zip$/i.test(path);
}

/** Whether an operating system or an editor, not the user, put the file in an archive. */
export function isSystemFile(path: string): boolean {
  return SYSTEM_FILE.test(path) && !EXPORTED_MEDIA_PATH.test(path);
}
