import { ATTACHMENT_COUNT_LIMIT_TEXT, ATTACHMENT_SIZE_LIMIT_TEXT } from '../media/attachment';
import { MAX_NOTE_BYTES } from '../note/noteLimits';
import { formatByteCount } from '../quantityFormat';
import { UserFacingError } from '../userFacingError';
import { MAX_IMPORT_FILE_BYTES, MAX_UNPACKED_BYTES, MAX_ZIP_ENTRY_COUNT } from './importLimits';

export interface SkippedItem {
  name: string;
  reason: string;
}

export const SKIP_REASONS = {
  unsupportedFile: 'Not a ZIP, Keep, Evernote, Markdown or text file, and no note refers to it.',
  fileTooLarge: `An import file can be up to ${formatByteCount(MAX_IMPORT_FILE_BYTES)}. Export your notes in smaller parts.`,
  tooManyEntries: `A ZIP can hold up to ${MAX_ZIP_ENTRY_COUNT.toLocaleString('en-GB')} files. Export your notes in smaller parts.`,
  unpackedTooLarge: `A ZIP can unpack to at most ${formatByteCount(MAX_UNPACKED_BYTES)}. Export your notes in smaller parts.`,
  damagedZip: 'The ZIP is damaged or incomplete. Download or export it again.',
  encryptedZip: 'The ZIP has a password. Unpack it, then import the files.',
  unsupportedCompression:
    'The ZIP uses an unusual kind of compression. Unpack it, then import the files.',
  nestedZip: 'A ZIP inside a ZIP. Unpack the outer one, then import this one.',
  notUtf8: 'Not UTF-8 text. Save the file as UTF-8, then import it again.',
  invalidJson: 'Not valid JSON. The file may be damaged or incomplete.',
  notKeepNote: 'This JSON is not a Google Keep note.',
  notEnex: 'Not an Evernote export.',
  truncatedEnex: 'The Evernote export ends early, so later notes are missing. Export it again.',
  unreadableNote:
    'Its formatting couldn’t be read. Rename the file to .txt to import it as plain text.',
  noteTooLarge: `A note can hold up to ${formatByteCount(MAX_NOTE_BYTES)} of text and formatting.`,
  emptyNote: 'The note is empty.',
  encryptedText: 'Encrypted text was left out. Decrypt it in Evernote, then export again.',
  unusedProperties: 'Front matter that Inkfold can’t use was left out.',
  missingAttachment:
    'The attachment is not among the chosen files. A ZIP of the whole export should hold it.',
  damagedAttachment: 'The attachment’s data is damaged. Export the note again.',
  attachmentTooLarge: ATTACHMENT_SIZE_LIMIT_TEXT,
  tooManyAttachments: ATTACHMENT_COUNT_LIMIT_TEXT,
};

export type SkipReason = keyof typeof SKIP_REASONS;

/** A fault in one source file. The import reports it and continues with the next file. */
export class SourceFileError extends UserFacingError {
  override name = 'SourceFileError';

  constructor(reason: SkipReason, options?: ErrorOptions) {
    super(SKIP_REASONS[reason], options);
  }
}

/** Runs a parser, and converts whatever it throws into a `SourceFileError` with `reason`. */
export function runParser<Result>(reason: SkipReason, parse: () => Result): Result {
  try {
    return parse();
  } catch (cause) {
    throw cause instanceof SourceFileError ? cause : new SourceFileError(reason, { cause });
  }
}

export function getAttachmentName({ fileName }: { fileName: string }, noteName: string): string {
  return `“${noteName}”: ${fileName}`;
}

export function groupNamesByReason(items: SkippedItem[]): [reason: string, names: string[]][] {
  const namesByReason = new Map<string, string[]>();
  for (const { name, reason } of items) {
    const names = namesByReason.get(reason) ?? [];
    names.push(name);
    namesByReason.set(reason, names);
  }
  return [...namesByReason];
}
