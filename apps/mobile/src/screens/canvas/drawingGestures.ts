import {
  Gesture,
  type GestureTouchEvent,
  type PanGesture,
  type PinchGesture,
  PointerType,
} from 'react-native-gesture-handler';

import type { Position, Size } from '../../domain/canvas/stroke';
import { applyPinch, convertToPagePosition, type Zoom } from '../../domain/canvas/viewport';
import type { Pointer, PointerInput } from '../../services/canvas/pointerInput';
import type { Projection } from './StrokeLayer';

interface ZoomGestureOptions {
  input: PointerInput;
  frame: Size;
  startZoom: Zoom;
  onChange(zoom: Zoom): void;
  onEnd(zoom: Zoom): void;
}

/**
 * Positions come from touch events: the pan's own position is the average of all pointers, and a
 * tap never becomes a pan. Only pan events carry the pressure.
 */
export function createStrokeGesture(input: PointerInput, projection: Projection): PanGesture {
  const getPointers = ({ changedTouches }: GestureTouchEvent): Pointer[] =>
    changedTouches.map((touch) => ({
      id: touch.id,
      ...convertToPagePosition(touch, projection.size, projection.viewBox),
    }));
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ stylusData }) => input.setPressure(stylusData?.pressure))
    .onUpdate(({ stylusData }) => input.setPressure(stylusData?.pressure))
    .onTouchesDown((event) =>
      input.handleDown(getPointers(event), {
        pointerCount: event.numberOfTouches,
        isStylus: event.pointerType === PointerType.STYLUS,
      }),
    )
    .onTouchesMove((event) => input.handleMove(getPointers(event)))
    .onTouchesUp((event) => input.handleUp(getPointers(event)))
    .onTouchesCancelled((event) => input.handleCancel(getPointers(event)));
}

/** Two fingers zoom and move the page. */
export function createZoomGesture({
  input,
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
      // When one finger lifts, the focus jumps to the other. A stylus and a palm are no pinch.
      if (numberOfPointers < 2 || input.isStylusDown()) return;
      const focus = { x: focalX / frame.width, y: focalY / frame.height };
      pinch.startFocus ??= focus;
      pinch.zoom = applyPinch(startZoom, pinch.startFocus, focus, scale);
      onChange(pinch.zoom);
    })
    .onFinalize(() => onEnd(pinch.zoom));
}
