import { type ReactElement, useEffect, useRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { PAGE_COLOUR, type Rectangle } from '../../domain/canvas/stroke';
import type { StrokeShape } from '../../domain/canvas/strokeShape';
import { StrokeLayer } from './StrokeLayer';

export interface CaptureRequest {
  shapes: StrokeShape[];
  bounds: Rectangle;
  /** Receives the location of the temporary PNG. */
  resolve(capture: Promise<string>): void;
}

const IMAGE_LONG_SIDE_PIXELS = 1600;

/**
 * Renders the cropped drawing behind the page and captures it, so that the PNG depends on neither
 * the zoom nor the screen.
 */
export function DrawingCapture({ shapes, bounds, resolve }: CaptureRequest): ReactElement {
  const viewRef = useRef<View>(null);
  const scale = IMAGE_LONG_SIDE_PIXELS / PixelRatio.get() / Math.max(bounds.width, bounds.height);
  const size = {
    width: Math.round(bounds.width * scale),
    height: Math.round(bounds.height * scale),
  };

  useEffect(() => {
    // The native view is mounted in the frame after React commits it.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => resolve(captureRef(viewRef, { format: 'png' })));
    });
    return () => cancelAnimationFrame(frameId);
  }, [resolve]);

  return (
    <View ref={viewRef} aria-hidden collapsable={false} style={[styles.image, size]}>
      <StrokeLayer shapes={shapes} projection={{ size, viewBox: bounds }} />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', top: 0, left: 0, backgroundColor: PAGE_COLOUR },
});
