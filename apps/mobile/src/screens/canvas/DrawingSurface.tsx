import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { AppButton } from '../../components/AppButton';
import { PAGE_COLOUR, type Size } from '../../domain/canvas/stroke';
import { getFitScale, getViewBox, NO_ZOOM, type Zoom } from '../../domain/canvas/viewport';
import type { DrawingSession } from '../../services/canvas/drawingSession';
import { createPointerInput } from '../../services/canvas/pointerInput';
import { spacing } from '../../theme/tokens';
import { createStrokeGesture, createZoomGesture } from './drawingGestures';
import { DrawingLayers } from './DrawingLayers';
import { EmptyPageHint } from './EmptyPageHint';

interface DrawingSurfaceProps {
  session: DrawingSession;
  frame: Size;
}

export function DrawingSurface({ session, frame }: DrawingSurfaceProps): ReactElement {
  const fitScale = useStore(session.store, ({ extent }) => getFitScale(extent, frame));
  const [zoom, setZoom] = useState(NO_ZOOM);
  // During a pinch the rendered layers are only transformed. They are redrawn when it ends.
  const [pinchZoom, setPinchZoom] = useState<Zoom | null>(null);
  const projection = useMemo(
    () => ({ size: frame, viewBox: getViewBox(frame, fitScale, zoom) }),
    [frame, fitScale, zoom],
  );
  const input = useMemo(() => createPointerInput(session), [session]);
  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        createStrokeGesture(input, projection),
        createZoomGesture({
          input,
          frame,
          startZoom: zoom,
          onChange: setPinchZoom,
          onEnd(finalZoom) {
            setZoom(finalZoom);
            setPinchZoom(null);
          },
        }),
      ),
    [input, projection, frame, zoom],
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Drawing page"
          collapsable={false}
          style={styles.page}
        >
          <EmptyPageHint session={session} />
          <View style={[styles.layers, getPinchStyle(frame, zoom, pinchZoom ?? zoom)]}>
            <DrawingLayers session={session} projection={projection} />
          </View>
        </View>
      </GestureDetector>
      {zoom.scale > 1 && (
        <AppButton
          label={`${Math.round((pinchZoom ?? zoom).scale * 100)}%`}
          aria-label="Reset zoom"
          size="small"
          onPress={() => setZoom(NO_ZOOM)}
          style={styles.zoomButton}
        />
      )}
    </>
  );
}

function getPinchStyle(frame: Size, rendered: Zoom, target: Zoom): ViewStyle {
  return {
    transform: [
      { translateX: (rendered.x - target.x) * target.scale * frame.width },
      { translateY: (rendered.y - target.y) * target.scale * frame.height },
      { scale: target.scale / rendered.scale },
    ],
  };
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: PAGE_COLOUR },
  layers: { position: 'absolute', inset: 0, transformOrigin: 'left top', pointerEvents: 'none' },
  zoomButton: { position: 'absolute', top: spacing.xs, right: spacing.sm },
});
