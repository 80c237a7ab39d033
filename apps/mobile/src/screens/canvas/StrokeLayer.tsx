import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Rectangle, Size } from '../../domain/canvas/stroke';
import type { StrokeShape } from '../../domain/canvas/strokeShape';

/** Shows `viewBox`, in drawing units, in a view of `size` points. */
export interface Projection {
  size: Size;
  viewBox: Rectangle;
}

interface StrokeLayerProps {
  shapes: StrokeShape[];
  projection: Projection;
  children?: ReactNode;
}

const StrokePath = memo(function StrokePath({ shape }: { shape: StrokeShape }): ReactElement {
  return <Path d={shape.path} fill={shape.stroke.colour} fillOpacity={shape.opacity} />;
});

export const StrokeLayer = memo(function StrokeLayer({
  shapes,
  projection: { size, viewBox },
  children,
}: StrokeLayerProps): ReactElement {
  return (
    <View style={styles.layer}>
      <Svg {...size} viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}>
        {shapes.map((shape) => (
          <StrokePath key={shape.id} shape={shape} />
        ))}
        {children}
      </Svg>
    </View>
  );
}, areLayersEqual);

function areLayersEqual(previous: StrokeLayerProps, next: StrokeLayerProps): boolean {
  return (
    previous.projection === next.projection &&
    previous.children === next.children &&
    previous.shapes.length === next.shapes.length &&
    previous.shapes.every((shape, index) => shape === next.shapes[index])
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
