import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { NoteColour } from '../../domain/note/noteStyle';
import type { AppTheme } from '../../theme/buildAppTheme';
import { blendColours } from '../../theme/colourMath';
import { useAppTheme } from '../../theme/useAppTheme';
import type { LayerPaint, PathLayer } from './pathGeometry';

interface PathLayersProps {
  layers: PathLayer[];
  colour: NoteColour;
  opacityScale?: number;
}

export function PathLayers({ layers, colour, opacityScale = 1 }: PathLayersProps): ReactElement[] {
  const theme = useAppTheme();
  return layers.map(({ path, paint = 'foreground', opacity = 1, strokeWidth, dashes }, index) => {
    const paintColour = resolvePaint(paint, colour, theme);
    return strokeWidth === undefined ? (
      <Path key={index} d={path} fill={paintColour} fillOpacity={opacity * opacityScale} />
    ) : (
      <Path
        key={index}
        d={path}
        fill="none"
        stroke={paintColour}
        strokeOpacity={opacity * opacityScale}
        strokeWidth={strokeWidth}
        strokeDasharray={dashes}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  });
}

function resolvePaint(
  paint: LayerPaint,
  colour: NoteColour,
  { scheme, colours, notePalettes }: AppTheme,
): string {
  const { fill, foreground } = notePalettes[colour];
  switch (paint) {
    case 'foreground':
      return foreground;
    case 'accent':
      return colours.accent;
    case 'fold':
      return blendColours(fill, foreground, 0.28);
    case 'tape':
      return blendColours(fill, foreground, scheme === 'dark' ? 0.7 : 0.48);
    case 'gloss':
      return scheme === 'dark' ? blendColours(fill, foreground, 0.36) : colours.surface;
    case 'wire':
      return blendColours(fill, colours.secondaryText, 0.85);
    case 'hole':
      return scheme === 'dark' ? colours.background : blendColours(fill, foreground, 0.25);
  }
}
