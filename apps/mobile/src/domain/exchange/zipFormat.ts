// Field offsets follow PKWARE's ZIP specification. Every number is little-endian. Each parser
// throws on a wrong signature or a record that ends early.
import type { Timestamp } from '../note/noteSnapshot';

export interface ZipEntry {
  path: string;
  sizeBytes: number;
  modifiedAt: Timestamp | null;
  compressedBytes: number;
  headerOffset: number;
  method: number;
  crc: number;
  isEncrypted: boolean;
}

interface DirectoryLocation {
  entryCount: number;
  offset: number;
  length: number;
}

const SIGNATURES = {
  localHeader: 0x04034b50,
  directoryHeader: 0x02014b50,
  endRecord: 0x06054b50,
  zip64EndRecord: 0x06064b50,
  zip64Locator: 0x07064b50,
};
const END_RECORD_BYTES = 22;
const ZIP64_LOCATOR_BYTES = 20;
const DIRECTORY_HEADER_BYTES = 46;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;

export const LOCAL_HEADER_BYTES = 30;
/** Covers the end records and an archive comment of the maximum length, 64 KB. */
export const END_RECORD_SEARCH_BYTES = 66 * 1024;

/** `tail` holds the archive from `tailOffset` to its end. */
export function parseEndRecord(tail: DataView, tailOffset: number): DirectoryLocation {
  let offset = tail.byteLength - END_RECORD_BYTES;
  while (tail.getUint32(offset, true) !== SIGNATURES.endRecord) offset -= 1;

  const locatorOffset = offset - ZIP64_LOCATOR_BYTES;
  if (locatorOffset < 0 || tail.getUint32(locatorOffset, true) !== SIGNATURES.zip64Locator) {
    return {
      entryCount: tail.getUint16(offset + 10, true),
      length: tail.getUint32(offset + 12, true),
      offset: tail.getUint32(offset + 16, true),
    };
  }
  offset = getUint64(tail, locatorOffset + 8) - tailOffset;
  assertSignature(tail, offset, 'zip64EndRecord');
  return {
    entryCount: getUint64(tail, offset + 32),
    length: getUint64(tail, offset + 40),
    offset: getUint64(tail, offset + 48),
  };
}

export function parseDirectory(view: DataView): ZipEntry[] {
  const entries: ZipEntry[] = [];
  const decoder = new TextDecoder();
  for (let offset = 0; offset < view.byteLength;) {
    assertSignature(view, offset, 'directoryHeader');
    const name = sliceView(
      view,
      offset + DIRECTORY_HEADER_BYTES,
      view.getUint16(offset + 28, true),
    );
    const extraFields = sliceView(
      view,
      offset + DIRECTORY_HEADER_BYTES + name.byteLength,
      view.getUint16(offset + 30, true),
    );
    const resolveValue = createZip64Resolver(extraFields);
    entries.push({
      path: decoder
        .decode(name)
        .replace(/\\/g, '/')
        .replace(/^\.?\//, ''),
      // ZIP64 values are stored in the order of these three fields.
      sizeBytes: resolveValue(view.getUint32(offset + 24, true)),
      compressedBytes: resolveValue(view.getUint32(offset + 20, true)),
      headerOffset: resolveValue(view.getUint32(offset + 42, true)),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      method: view.getUint16(offset + 10, true),
      modifiedAt: convertDosTime(
        view.getUint16(offset + 14, true),
        view.getUint16(offset + 12, true),
      ),
      crc: view.getUint32(offset + 16, true),
    });
    offset +=
      DIRECTORY_HEADER_BYTES +
      name.byteLength +
      extraFields.byteLength +
      view.getUint16(offset + 32, true);
  }
  return entries;
}

/** Returns the distance from the start of a local header to the entry's data. */
export function parseDataOffset(header: DataView): number {
  assertSignature(header, 0, 'localHeader');
  return LOCAL_HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
}

/** Returns a function that replaces each placeholder with the next value of the ZIP64 extra field. */
function createZip64Resolver(extraFields: DataView): (value: number) => number {
  let valueCount = 0;
  return (value) => {
    if (value !== ZIP64_PLACEHOLDER) return value;
    let offset = 0;
    while (extraFields.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID)
      offset += 4 + extraFields.getUint16(offset + 2, true);
    return getUint64(extraFields, offset + 4 + 8 * valueCount++);
  };
}

/** Writers that record no time store a date in 1980, the first year of the format. */
function convertDosTime(date: number, time: number): Timestamp | null {
  const yearOffset = date >> 9;
  if (yearOffset === 0) return null;
  return new Date(
    1980 + yearOffset,
    ((date >> 5) & 15) - 1,
    date & 31,
    time >> 11,
    (time >> 5) & 63,
    (time & 31) * 2,
  ).getTime();
}

function assertSignature(
  view: DataView,
  offset: number,
  recordName: keyof typeof SIGNATURES,
): void {
  if (view.getUint32(offset, true) !== SIGNATURES[recordName])
    throw new Error(`No ${recordName} signature at offset ${offset}`);
}

function sliceView(view: DataView, offset: number, length: number): DataView {
  return new DataView(view.buffer, view.byteOffset + offset, length);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}
