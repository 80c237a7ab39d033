import { getStroke, type StrokeOptions, type Vec2 } from 'perfect-freehand';

import type { DrawingTool, Rectangle, Stroke, StrokePoint } from './stroke';
import { getStrokeBounds } from './strokeGeometry';

/** A stroke with everything that rendering and hit testing derive from it. */
export interface StrokeShape {
  /** Unique within an open drawing. */
  id: number;
  stroke: Stroke;
  /** SVG path data of the filled outline. */
  path: string;
  opacity: number;
  bounds: Rectangle;
}

const TOOL_STYLES: Record<DrawingTool, StrokeOptions & { opacity: number }> = {
  pen: { opacity: 1, thinning: 0.5, smoothing: 0.5, streamline: 0.4 },
  marker: { opacity: 0.9, thinning: 0, smoothing: 0.3, streamline: 0.5 },
  highlighter: {
    opacity: 0.38,
    thinning: 0,
    smoothing: 0.2,
    streamline: 0.65,
    start: { cap: false },
    end: { cap: false },
  },
  eraser: { opacity: 1, thinning: 0, smoothing: 0.2, streamline: 0.1 },
};

/** A finger moves slightly during a tap; a stroke within this share of its width is a dot. */
const DOT_TOLERANCE = 0.25;

export function createStrokeShape(stroke: Stroke, id: number): StrokeShape {
  const { opacity, ...options } = TOOL_STYLES[stroke.tool];
  const dotCentre = findDotCentre(stroke);
  const path = dotCentre
    ? buildCirclePath(dotCentre, stroke.width / 2)
    : buildOutlinePath(
        getStroke(stroke.points, {
          ...options,
          size: stroke.width,
          simulatePressure: !stroke.hasPressure,
          // The ink then reaches the finger, and does not move when the finger lifts.
          last: true,
        }),
      );
  return { id, stroke, path, opacity, bounds: getStrokeBounds(stroke) };
}

function findDotCentre({ points, width }: Stroke): StrokePoint | null {
  const [first] = points;
  if (!first) return null;
  const isDot = points.every(
    ([x, y]) => Math.hypot(x - first[0], y - first[1]) <= width * DOT_TOLERANCE,
  );
  return isDot ? first : null;
}

function buildCirclePath([x, y]: StrokePoint, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** Joins the midpoints of the outline's edges with quadratic curves, which rounds each vertex. */
function buildOutlinePath(outline: Vec2[]): string {
  const [first] = outline;
  const last = outline.at(-1);
  if (!first || !last) return '';
  const curves = outline.map(
    (vertex, index) =>
      `${Math.round(vertex[0])} ${Math.round(vertex[1])} ${formatMidpoint(vertex, outline[index + 1] ?? first)}`,
  );
  return `M${formatMidpoint(last, first)}Q${curves.join('Q')}Z`;
}

function formatMidpoint(start: Vec2, end: Vec2): string {
  return `${Math.round((start[0] + end[0]) / 2)} ${Math.round((start[1] + end[1]) / 2)}`;
}
