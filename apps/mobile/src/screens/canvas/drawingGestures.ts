import {
  Gesture,
  type PanGesture,
  type PinchGesture,
  PointerType,
} from 'react-native-gesture-handler';

import type { Position, Size } from '../../domain/canvas/stroke';
import { applyPinch, convertToPagePosition, type Zoom } from '../../domain/canvas/viewport';
import type { DrawingSession } from '../../services/canvas/drawingSession';
import type { Projection } from './StrokeLayer';

interface ZoomGestureOptions {
  frame: Size;
  startZoom: Zoom;
  onChange(zoom: Zoom): void;
  onEnd(zoom: Zoom): void;
}

/** Touch events start and end a stroke, so a tap that never becomes a pan still makes a dot. */
export function createStrokeGesture(
  session: DrawingSession,
  { size, viewBox }: Projection,
): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onTouchesDown(({ numberOfTouches, changedTouches: [touch] }) => {
      if (numberOfTouches > 1) session.interruptStroke();
      else if (touch) session.beginStroke(convertToPagePosition(touch, size, viewBox));
    })
    .onUpdate((event) => {
      // On Android, a finger's events carry the data of the last stylus.
      const stylusData = event.pointerType === PointerType.STYLUS ? event.stylusData : undefined;
      session.extendStroke(
        convertToPagePosition(event, size, viewBox),
        stylusData?.pressure ?? null,
      );
    })
    .onTouchesUp(session.endStroke)
    .onFinalize(session.endStroke);
}

/** Two fingers zoom and move the page. */
export function createZoomGesture({
  frame,
  startZoom,
  onChange,
  onEnd,
}: ZoomGestureOptions): PinchGesture {
  // The worklets compiler copies captured variables into each callback, so they share an object.
  const pinch: { zoom: Zoom; startFocus?: Position } = { zoom: startZoom };
  return Gesture.Pinch()
    .runOnJS(true)
    .onUpdate(({ focalX, focalY, scale, numberOfPointers }) => {
      // When one finger lifts, the focus jumps to the other.
      if (numberOfPointers < 2) return;
      const focus = { x: focalX / frame.width, y: focalY / frame.height };
      pinch.startFocus ??= focus;
      pinch.zoom = applyPinch(startZoom, pinch.startFocus, focus, scale);
      onChange(pinch.zoom);
    })
    .onFinalize(() => onEnd(pinch.zoom));
}
