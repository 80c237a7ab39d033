import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the image's centre from the page's centre. */
type Zoom = { scale: number; x: number; y: number };

const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

interface ZoomGestureOptions {
  pageSize: Size;
  /** The image's size at a scale of 1. */
  imageSize: Size;
  /** Changing it to false resets the zoom. */
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

interface ZoomGesture {
  gesture: ComposedGesture;
  zoomStyle: AnimatedStyle<ViewStyle>;
}

/** Pinch and double tap to zoom, and drag to move a zoomed image. */
export function useZoomGesture({
  pageSize,
  imageSize,
  isZoomed,
  onZoomChange,
}: ZoomGestureOptions): ZoomGesture {
  const zoom = useSharedValue(NO_ZOOM);

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming(NO_ZOOM));
  }, [isZoomed, zoom]);

  function clampOffset({ scale, x, y }: Zoom): Zoom {
    'worklet';
    const maxX = Math.max(0, (imageSize.width * scale - pageSize.width) / 2);
    const maxY = Math.max(0, (imageSize.height * scale - pageSize.height) / 2);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Keeps the part of the image at (`pageX`, `pageY`) where it is. */
  function scaleAroundPoint(scale: number, pageX: number, pageY: number): Zoom {
    'worklet';
    const current = zoom.get();
    const focusX = pageX - pageSize.width / 2;
    const focusY = pageY - pageSize.height / 2;
    const ratio = scale / current.scale;
    return clampOffset({
      scale,
      x: focusX - (focusX - current.x) * ratio,
      y: focusY - (focusY - current.y) * ratio,
    });
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(
        scaleAroundPoint(clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY),
      );
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampOffset({ scale, x: x + changeX, y: y + changeY }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      if (!isZoomed) zoom.set(withTiming(scaleAroundPoint(DOUBLE_TAP_SCALE, x, y)));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoomStyle };
}
