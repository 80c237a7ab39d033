const MEGABYTE = 1024 * 1024;

export const MAX_IMPORT_FILE_BYTES = 4096 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 8192 * MEGABYTE;
export const MAX_ZIP_ENTRY_COUNT = 100_000;

/** One note in its source format, whose markup can be larger than the stored note. */
export const MAX_NOTE_SOURCE_BYTES = 5 * MEGABYTE;
