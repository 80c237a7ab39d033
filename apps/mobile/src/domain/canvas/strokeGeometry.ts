import { clampNumber } from '../utils/clampNumber';
import type { Position, Rectangle, Stroke, StrokePoint } from './stroke';

/** Full pressure widens a pen stroke to one and a half times its width. */
const MAX_RADIUS_RATIO = 0.75;

/** The bounds of the stroke's centre line. */
export function getStrokeBounds({ points }: Stroke): Rectangle {
  const xValues = points.map((point) => point[0]);
  const yValues = points.map((point) => point[1]);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function getMaxRadius(stroke: Stroke): number {
  return stroke.width * MAX_RADIUS_RATIO;
}

export function expandRectangle({ x, y, width, height }: Rectangle, margin: number): Rectangle {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function uniteRectangles(first: Rectangle, second: Rectangle): Rectangle {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(first.x + first.width, second.x + second.width) - x,
    height: Math.max(first.y + first.height, second.y + second.height) - y,
  };
}

export function intersectsRectangle(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}

/** True if the stroke's centre line comes within `distance` of the segment from `start` to `end`. */
export function isStrokeNearSegment(
  { points }: Stroke,
  start: StrokePoint,
  end: StrokePoint,
  distance: number,
): boolean {
  // A fast finger reports positions far apart, so the segment is sampled.
  const stepCount = Math.ceil(Math.hypot(end[0] - start[0], end[1] - start[1]) / distance) || 1;
  const samples = Array.from({ length: stepCount + 1 }, (_, step) =>
    interpolatePoints(start, end, step / stepCount),
  );
  return points.some((point, index) =>
    samples.some(
      (sample) => getDistanceToSegment(sample, points[index - 1] ?? point, point) <= distance,
    ),
  );
}

function interpolatePoints(start: StrokePoint, end: StrokePoint, fraction: number): Position {
  return {
    x: start[0] + (end[0] - start[0]) * fraction,
    y: start[1] + (end[1] - start[1]) * fraction,
  };
}

function getDistanceToSegment({ x, y }: Position, start: StrokePoint, end: StrokePoint): number {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const projection =
    ((x - start[0]) * deltaX + (y - start[1]) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const nearest = interpolatePoints(start, end, clampNumber(projection, 0, 1));
  return Math.hypot(x - nearest.x, y - nearest.y);
}
