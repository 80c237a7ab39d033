import type { Stroke } from './stroke';
import {
  expandRectangle,
  getStrokeBounds,
  intersectsRectangle,
  isStrokeNearSegment,
} from './strokeGeometry';
import type { StrokeShape } from './strokeShape';

/**
 * Removes the ink that the last segment of `eraser` touches, and returns `shapes` itself if there
 * is none. Strokes of the area eraser stay: removing one would bring erased ink back.
 */
export function eraseTouchedStrokes(shapes: StrokeShape[], eraser: Stroke): StrokeShape[] {
  const end = eraser.points.at(-1);
  if (!end) return shapes;
  const start = eraser.points.at(-2) ?? end;
  const eraserBounds = getStrokeBounds(eraser);
  const remainingShapes = shapes.filter(({ stroke, bounds }) => {
    const contactDistance = (stroke.width + eraser.width) / 2;
    return (
      stroke.tool === 'eraser' ||
      !intersectsRectangle(bounds, expandRectangle(eraserBounds, contactDistance)) ||
      !isStrokeNearSegment(stroke, start, end, contactDistance)
    );
  });
  return remainingShapes.length === shapes.length ? shapes : remainingShapes;
}
