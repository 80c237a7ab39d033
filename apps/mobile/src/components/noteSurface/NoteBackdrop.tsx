import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { NoteStyle } from '../../domain/note/noteStyle';
import { applyOpacity } from '../../theme/colourMath';
import { useAppTheme } from '../../theme/useAppTheme';
import { useLayoutSize } from '../useLayoutSize';
import { PathLayers } from './PathLayers';
import { buildPatternLayers } from './patternLayers';

type NoteBackdropProps = Pick<NoteStyle, 'colour' | 'pattern'>;

/** Fills its parent. The pattern fades towards the top, where the header and the text are. */
export const NoteBackdrop = memo(function NoteBackdrop({
  colour,
  pattern,
}: NoteBackdropProps): ReactElement {
  const { fill } = useAppTheme().notePalettes[colour];
  const { size, onLayout } = useLayoutSize();
  return (
    <View aria-hidden onLayout={onLayout} style={[styles.backdrop, { backgroundColor: fill }]}>
      {size && pattern !== 'none' && (
        <>
          <Svg {...size}>
            <PathLayers layers={buildPatternLayers(pattern, size)} colour={colour} />
          </Svg>
          <LinearGradient
            colors={[fill, applyOpacity(fill, 0.4), applyOpacity(fill, 0)]}
            locations={[0.06, 0.3, 1]}
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
