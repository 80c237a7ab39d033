import { millisecondsInHour } from 'date-fns/constants';

export const MAX_RECORDING_DURATION_MS = millisecondsInHour;

/** Recordings are mono at this rate, which is what speech recognisers take. */
export const RECORDING_SAMPLE_RATE = 16_000;
