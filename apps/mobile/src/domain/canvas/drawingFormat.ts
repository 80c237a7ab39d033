import { z } from 'zod';

import { UserFacingError } from '../userFacingError';
import {
  DRAWING_TOOLS,
  MAX_STROKE_COUNT,
  MAX_STROKE_POINT_COUNT,
  type Stroke,
  type StrokePoint,
} from './stroke';

const FORMAT_VERSION = 1;
const MAX_COORDINATE = 10_000_000;
const MAX_STROKE_WIDTH = 4000;

const versionSchema = z.object({ version: z.int().min(1) });

export const drawingSchema = z.object({
  strokes: z
    .array(
      z.object({
        tool: z.enum(DRAWING_TOOLS),
        colour: z.string().regex(/^#[0-9A-F]{6}$/i),
        width: z.number().positive().max(MAX_STROKE_WIDTH),
        hasPressure: z.boolean(),
        // A schema per point would take longer than drawing it.
        points: z.custom<StrokePoint[]>(isPointList),
      }),
    )
    .max(MAX_STROKE_COUNT),
});

export function serializeDrawing(strokes: Stroke[]): string {
  return JSON.stringify({ version: FORMAT_VERSION, strokes });
}

/** Throws a `UserFacingError` for a newer or invalid file. */
export function parseDrawing(json: string): Stroke[] {
  try {
    const value: unknown = JSON.parse(json);
    if (versionSchema.parse(value).version === FORMAT_VERSION) {
      return drawingSchema.parse(value).strokes;
    }
  } catch (cause) {
    throw new UserFacingError('Its strokes are damaged. The picture in your note is unchanged.', {
      cause,
    });
  }
  throw new UserFacingError(
    'It was made by a newer version of Inkfold. Update the app to edit it.',
  );
}

function isPointList(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.length > 0 &&
    value.length <= MAX_STROKE_POINT_COUNT &&
    value.every(isPoint)
  );
}

function isPoint(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    isInRange(value[0], MAX_COORDINATE) &&
    isInRange(value[1], MAX_COORDINATE) &&
    isInRange(value[2], 1)
  );
}

function isInRange(value: unknown, maximum: number): boolean {
  return typeof value === 'number' && value >= 0 && value <= maximum;
}
