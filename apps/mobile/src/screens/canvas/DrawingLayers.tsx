import { memo, type ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { useStore } from 'zustand';

import { splitIntoLayers } from '../../domain/canvas/strokeLayers';
import { createStrokeShape } from '../../domain/canvas/strokeShape';
import type { DrawingSession } from '../../services/canvas/drawingSession';
import { DEFAULT_COLOURS } from '../../theme/themeColours';
import { type Projection, StrokeLayer } from './StrokeLayer';

interface DrawingLayersProps {
  session: DrawingSession;
  projection: Projection;
}

export const DrawingLayers = memo(function DrawingLayers(props: DrawingLayersProps): ReactElement {
  return (
    <>
      <FinishedStrokeLayers {...props} />
      <ActiveStrokeLayer {...props} />
    </>
  );
});

function FinishedStrokeLayers({ session, projection }: DrawingLayersProps): ReactElement[] {
  const shapes = useStore(session.store, (state) => state.shapes);
  return splitIntoLayers(shapes).map((layerShapes, index) => (
    <StrokeLayer key={index} shapes={layerShapes} projection={projection} />
  ));
}

function ActiveStrokeLayer({ session, projection }: DrawingLayersProps): ReactElement {
  const stroke = useStore(session.store, (state) => state.activeStroke);
  const lastPoint = stroke?.points.at(-1);
  return (
    <StrokeLayer shapes={stroke ? [createStrokeShape(stroke, 0)] : []} projection={projection}>
      {stroke?.tool === 'eraser' && lastPoint && (
        <Circle
          cx={lastPoint[0]}
          cy={lastPoint[1]}
          r={stroke.width / 2}
          fill="none"
          stroke={DEFAULT_COLOURS.light.secondaryText}
          strokeWidth={projection.viewBox.width / projection.size.width}
        />
      )}
    </StrokeLayer>
  );
}
