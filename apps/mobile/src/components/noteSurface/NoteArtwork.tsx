import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import type { NoteStyle } from '../../domain/note/noteStyle';
import { blendColours } from '../../theme/colourMath';
import { shadows } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import type { Size } from './pathGeometry';
import { PathLayers } from './PathLayers';
import { buildPatternLayers } from './patternLayers';
import { GLASS_RADIUS } from './shapeDecorations';
import { SHAPE_DEFINITIONS } from './shapeDefinitions';

/** How far tape, rings and the shadow may extend past the note's box. */
const BLEED = 10;

interface NoteArtworkProps extends NoteStyle, Size {
  isOutlined: boolean;
  isThumbnail: boolean;
}

export const NoteArtwork = memo(function NoteArtwork({
  colour,
  shape,
  pattern,
  width,
  height,
  isOutlined,
  isThumbnail,
}: NoteArtworkProps): ReactElement {
  const { scheme, colours, notePalettes } = useAppTheme();
  const clipId = useId();
  const size = { width, height };
  const { traceOutline, buildDecoration } = SHAPE_DEFINITIONS[shape];
  const outline = traceOutline(size);
  const isGlass = shape === 'frostedGlass';
  return (
    <View aria-hidden style={styles.artwork}>
      {isGlass && <GlassGradient colour={colour} />}
      {/* A recycled card stretches its previous artwork until its new size is measured. */}
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-BLEED} ${-BLEED} ${width + BLEED * 2} ${height + BLEED * 2}`}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        {!isGlass && scheme === 'light' && (
          <Path
            d={outline}
            transform="translate(0 0.8)"
            fill="none"
            stroke={colours.text}
            strokeOpacity={0.07}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        )}
        {!isGlass && <Path d={outline} fill={notePalettes[colour].fill} />}
        {pattern !== 'none' && (
          <>
            <Defs>
              {/* On Android a clip path caches its shape, and ignores a change to its child's `d`. */}
              <ClipPath key={outline} id={clipId}>
                <Path d={outline} />
              </ClipPath>
            </Defs>
            <G clipPath={`url(#${clipId})`}>
              <PathLayers
                layers={buildPatternLayers(pattern, size)}
                colour={colour}
                opacityScale={isThumbnail ? 2.4 : 1}
              />
            </G>
          </>
        )}
        {isThumbnail && (
          <PathLayers
            layers={[{ path: outline, strokeWidth: 1.5, opacity: 0.35 }]}
            colour={colour}
          />
        )}
        {isOutlined && (
          <PathLayers
            layers={[{ path: outline, paint: 'accent', strokeWidth: isThumbnail ? 4 : 2.5 }]}
            colour={colour}
          />
        )}
        {buildDecoration && <PathLayers layers={buildDecoration(size)} colour={colour} />}
      </Svg>
    </View>
  );
});

function GlassGradient({ colour }: Pick<NoteStyle, 'colour'>): ReactElement {
  const { scheme, colours, notePalettes } = useAppTheme();
  const { fill, foreground } = notePalettes[colour];
  const glow =
    scheme === 'dark'
      ? blendColours(fill, foreground, 0.14)
      : blendColours(fill, colours.surface, 0.85);
  return (
    <LinearGradient
      colors={[glow, fill, blendColours(fill, foreground, 0.2)]}
      locations={[0, 0.55, 1]}
      start={{ x: 0, y: 1 }}
      end={{ x: 1, y: 0 }}
      style={styles.glass}
    />
  );
}

const styles = StyleSheet.create({
  artwork: { position: 'absolute', inset: -BLEED, pointerEvents: 'none' },
  glass: {
    position: 'absolute',
    inset: BLEED,
    borderRadius: GLASS_RADIUS,
    boxShadow: shadows.raised,
  },
});
