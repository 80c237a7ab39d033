/** Builds the boxes of an MP4 file with one AAC track (ISO/IEC 14496-12 and 14496-14). */

import { type AacFormat, SAMPLES_PER_FRAME } from './adts';

type Bytes = number[];

const BOX_HEADER_BYTES = 8;
const TRACK_ID = 1;
const FIXED_POINT_ONE = 0x0001_0000;
const FULL_VOLUME = encodeUint16(0x0100);
const NO_FLAGS = encodeUint32(0);
const UNKNOWN_CREATION_TIMES = encodeUint32(0, 0);
const UNDETERMINED_LANGUAGE = encodeUint16(0x55c4);
const IDENTITY_MATRIX = encodeUint32(FIXED_POINT_ONE, 0, 0, 0, FIXED_POINT_ONE, 0, 0, 0, 2 ** 30);

/** Returns everything that precedes the frames' payloads, which follow without gaps. */
export function buildM4aHeader(format: AacFormat, frameSizes: readonly number[]): Uint8Array {
  const fileType = buildBox(
    'ftyp',
    encodeText('M4A '),
    encodeUint32(0),
    encodeText('M4A mp42isom'),
  );
  const payloadBytes = frameSizes.reduce((sum, size) => sum + size, 0);
  const header = Uint8Array.from(
    fileType.concat(
      buildMovieBox(format, frameSizes),
      encodeUint32(BOX_HEADER_BYTES + payloadBytes),
      encodeText('mdat'),
    ),
  );
  // The movie box ends with the offset of the first payload, which is the header's own length.
  new DataView(header.buffer).setUint32(header.length - BOX_HEADER_BYTES - 4, header.length);
  return header;
}

function buildMovieBox(format: AacFormat, frameSizes: readonly number[]): Bytes {
  const sampleCount = frameSizes.length * SAMPLES_PER_FRAME;
  const timing = NO_FLAGS.concat(
    UNKNOWN_CREATION_TIMES,
    encodeUint32(format.sampleRate, sampleCount),
  );
  const movieHeader = buildBox(
    'mvhd',
    timing,
    encodeUint32(FIXED_POINT_ONE),
    FULL_VOLUME,
    createZeros(10),
    IDENTITY_MATRIX,
    createZeros(24),
    encodeUint32(TRACK_ID + 1),
  );
  const enabledTrackFlags = encodeUint32(0b11);
  const trackHeader = buildBox(
    'tkhd',
    enabledTrackFlags,
    UNKNOWN_CREATION_TIMES,
    encodeUint32(TRACK_ID, 0, sampleCount),
    createZeros(12),
    FULL_VOLUME,
    createZeros(2),
    IDENTITY_MATRIX,
    createZeros(8),
  );
  const selfContainedData = buildBox('url ', encodeUint32(1));
  const media = buildBox(
    'mdia',
    buildBox('mdhd', timing, UNDETERMINED_LANGUAGE, createZeros(2)),
    buildBox('hdlr', NO_FLAGS, createZeros(4), encodeText('soun'), createZeros(13)),
    buildBox(
      'minf',
      buildBox('smhd', NO_FLAGS, createZeros(4)),
      buildBox('dinf', buildSingleEntryBox('dref', selfContainedData)),
      buildSampleTable(format, frameSizes),
    ),
  );
  return buildBox('moov', movieHeader, buildBox('trak', trackHeader, media));
}

/** Describes all frames as one chunk. */
function buildSampleTable(format: AacFormat, frameSizes: readonly number[]): Bytes {
  const frameCount = frameSizes.length;
  const sizeTable = frameSizes.flatMap((size) => encodeUint32(size));
  return buildBox(
    'stbl',
    buildSingleEntryBox('stsd', buildAudioSampleEntry(format)),
    buildSingleEntryBox('stts', encodeUint32(frameCount, SAMPLES_PER_FRAME)),
    buildSingleEntryBox('stsc', encodeUint32(1, frameCount, 1)),
    buildBox('stsz', NO_FLAGS, encodeUint32(0, frameCount), sizeTable),
    buildSingleEntryBox('stco', encodeUint32(0)),
  );
}

function buildAudioSampleEntry(format: AacFormat): Bytes {
  const dataReferenceIndex = 1;
  const bitsPerSample = 16;
  return buildBox(
    'mp4a',
    createZeros(6),
    encodeUint16(dataReferenceIndex),
    createZeros(8),
    encodeUint16(format.channelCount, bitsPerSample),
    createZeros(4),
    encodeUint16(format.sampleRate, 0),
    buildBox('esds', NO_FLAGS, buildStreamDescriptor(format)),
  );
}

function buildStreamDescriptor({ objectType, sampleRateIndex, channelCount }: AacFormat): Bytes {
  const audioSpecificConfig = buildDescriptor(
    0x05,
    encodeUint16((objectType << 11) | (sampleRateIndex << 7) | (channelCount << 3)),
  );
  const mpeg4AudioStream = [0x40, 0x15];
  const decoderConfig = buildDescriptor(
    0x04,
    mpeg4AudioStream.concat(createZeros(11), audioSpecificConfig),
  );
  const syncLayerConfig = buildDescriptor(0x06, [0x02]);
  return buildDescriptor(0x03, createZeros(3).concat(decoderConfig, syncLayerConfig));
}

function buildDescriptor(tag: number, content: Bytes): Bytes {
  return [tag, content.length, ...content];
}

function buildSingleEntryBox(type: string, entry: Bytes): Bytes {
  return buildBox(type, NO_FLAGS, encodeUint32(1), entry);
}

function buildBox(type: string, ...fields: Bytes[]): Bytes {
  const size = fields.reduce((sum, field) => sum + field.length, BOX_HEADER_BYTES);
  return encodeUint32(size).concat(encodeText(type), ...fields);
}

function encodeUint32(...values: number[]): Bytes {
  return values.flatMap((value) => [
    value >>> 24,
    (value >>> 16) & 0xff,
    (value >>> 8) & 0xff,
    value & 0xff,
  ]);
}

function encodeUint16(...values: number[]): Bytes {
  return values.flatMap((value) => [value >>> 8, value & 0xff]);
}

function encodeText(text: string): Bytes {
  return Array.from(new TextEncoder().encode(text));
}

function createZeros(count: number): Bytes {
  return new Array<number>(count).fill(0);
}
