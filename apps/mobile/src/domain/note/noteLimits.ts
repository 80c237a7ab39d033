/** Lengths are counted in Unicode code points. */
export const MAX_TITLE_LENGTH = 200;
export const MAX_TAG_NAME_LENGTH = 40;

/** Size of a `NoteSnapshot` as UTF-8 JSON. */
export const MAX_NOTE_BYTES = 2 * 1024 * 1024;

/** Depth of `content` nesting in a note body; the `doc` node has depth 1. */
export const MAX_BODY_DEPTH = 48;

export const MAX_ATTACHMENT_BYTES = 100 * 1024 * 1024;
export const MAX_ATTACHMENT_COUNT = 30;

export const TRASH_RETENTION_DAYS = 30;
