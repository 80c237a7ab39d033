import { clampNumber } from '../utils/clampNumber';

const WAVEFORM_PEAK_COUNT = 96;

/** Sound this far below the loudest level is drawn as silence. */
const MAX_RANGE_DECIBELS = 45;
/** Keeps the small variations of a steady sound from filling the whole height. */
const MIN_RANGE_DECIBELS = 15;

/** Maps decibels relative to the loudest level (0 or less) to a bar height from 0 to 1. */
export function convertDecibelsToLevel(
  decibels: number,
  rangeDecibels = MAX_RANGE_DECIBELS,
): number {
  return clampNumber(1 + decibels / rangeDecibels, 0, 1);
}

/** Returns `count` values, each the mean of an equal share of `values`; zeros if there are none. */
export function resampleValues(values: readonly number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const start = Math.floor((index * values.length) / count);
    const end = Math.max(start + 1, Math.floor(((index + 1) * values.length) / count));
    return values.slice(start, end).reduce((sum, value) => sum + value, 0) / (end - start);
  });
}

/** Reduces a recording's evenly spaced loudness to `Attachment.waveformPeaks`. */
export function buildWaveformPeaks(loudnessDecibels: readonly number[]): number[] {
  const segments = resampleValues(loudnessDecibels, WAVEFORM_PEAK_COUNT);
  const maxDecibels = Math.max(...segments);
  const rangeDecibels = Math.min(
    MAX_RANGE_DECIBELS,
    Math.max(MIN_RANGE_DECIBELS, maxDecibels - Math.min(...segments)),
  );
  return segments.map((decibels) =>
    Number(convertDecibelsToLevel(decibels - maxDecibels, rangeDecibels).toFixed(2)),
  );
}
