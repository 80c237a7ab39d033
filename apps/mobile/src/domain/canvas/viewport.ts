import { clampNumber } from '../utils/clampNumber';
import { type Position, type Rectangle, type Size, UNITS_PER_POINT } from './stroke';
import { expandRectangle, getMaxRadius, uniteRectangles } from './strokeGeometry';
import type { StrokeShape } from './strokeShape';

/** `x` and `y` are the top left corner of the visible part, as fractions of the page. */
export interface Zoom extends Position {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_ZOOM_SCALE = 5;
const PAGE_MARGIN = 12 * UNITS_PER_POINT;
const IMAGE_MARGIN = 24 * UNITS_PER_POINT;
const MIN_IMAGE_SIDE = 200 * UNITS_PER_POINT;

/** Grows `extent`, which starts at the page's top left corner, to hold `shapes`. */
export function growExtent(extent: Size, shapes: StrokeShape[]): Size {
  const { width, height } = shapes.reduce((union, shape) => uniteRectangles(union, shape.bounds), {
    x: 0,
    y: 0,
    ...extent,
  });
  return { width, height };
}

/** Leaves a margin, so that a drawing that must shrink does not touch the page's edge. */
export function getInitialExtent(shapes: StrokeShape[]): Size {
  const { width, height } = growExtent({ width: 0, height: 0 }, shapes);
  return { width: width + PAGE_MARGIN, height: height + PAGE_MARGIN };
}

/** Drawing units per screen point. A drawing keeps its size, and shrinks only to fit `frame`. */
export function getFitScale(extent: Size, frame: Size): number {
  return Math.max(UNITS_PER_POINT, extent.width / frame.width, extent.height / frame.height);
}

/** The visible part of the page, in drawing units. */
export function getViewBox(frame: Size, fitScale: number, zoom: Zoom): Rectangle {
  const pageWidth = frame.width * fitScale;
  const pageHeight = frame.height * fitScale;
  return {
    x: zoom.x * pageWidth,
    y: zoom.y * pageHeight,
    width: pageWidth / zoom.scale,
    height: pageHeight / zoom.scale,
  };
}

/** Converts a touch to drawing units. A touch outside `frame` moves to its edge. */
export function convertToPagePosition(touch: Position, frame: Size, viewBox: Rectangle): Position {
  return {
    x: Math.floor(viewBox.x + (clampNumber(touch.x, 0, frame.width) * viewBox.width) / frame.width),
    y: Math.floor(
      viewBox.y + (clampNumber(touch.y, 0, frame.height) * viewBox.height) / frame.height,
    ),
  };
}

/** Keeps what was under `startFocus` under `focus`. Both are fractions of the frame. */
export function applyPinch(
  startZoom: Zoom,
  startFocus: Position,
  focus: Position,
  pinchScale: number,
): Zoom {
  const scale = clampNumber(startZoom.scale * pinchScale, 1, MAX_ZOOM_SCALE);
  const getOffset = (axis: 'x' | 'y'): number =>
    clampNumber(
      startZoom[axis] + startFocus[axis] / startZoom.scale - focus[axis] / scale,
      0,
      1 - 1 / scale,
    );
  return { scale, x: getOffset('x'), y: getOffset('y') };
}

/** The part of the page that the PNG shows: the ink, centred in a margin. Null without ink. */
export function getImageBounds(shapes: StrokeShape[]): Rectangle | null {
  const inkBounds = shapes
    .filter(({ stroke }) => stroke.tool !== 'eraser')
    .map(({ stroke, bounds }) => expandRectangle(bounds, getMaxRadius(stroke)));
  if (inkBounds.length === 0) return null;
  const ink = inkBounds.reduce(uniteRectangles);
  const width = Math.max(MIN_IMAGE_SIDE, ink.width + 2 * IMAGE_MARGIN);
  const height = Math.max(MIN_IMAGE_SIDE, ink.height + 2 * IMAGE_MARGIN);
  return {
    x: ink.x - (width - ink.width) / 2,
    y: ink.y - (height - ink.height) / 2,
    width,
    height,
  };
}
