import { type ReactElement, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLayoutSize } from '../../components/useLayoutSize';
import { resampleValues } from '../../domain/media/waveform';

const BAR_WIDTH = 3;
/** The distance between the centres of two bars. */
export const BAR_SPACING = 5;
const UNPLAYED_OPACITY = 0.35;

interface WaveformProps {
  /** Null draws a flat line. */
  peaks: readonly number[] | null;
  colour: string;
  height: number;
  /** The fraction of the bars that is drawn at full opacity. */
  progress?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fills the width that its parent or `style` gives it. */
export function Waveform({
  peaks,
  colour,
  height,
  progress = 1,
  style,
}: WaveformProps): ReactElement {
  const { size, onLayout } = useLayoutSize();
  const barCount = Math.floor((size?.width ?? 0) / BAR_SPACING);
  const bars = useMemo(
    () =>
      resampleValues(peaks ?? [], barCount).map((level, index) => buildBar(level, index, height)),
    [peaks, barCount, height],
  );
  const playedCount = Math.round(progress * barCount);
  const stroke = { stroke: colour, strokeWidth: BAR_WIDTH, strokeLinecap: 'round' } as const;
  return (
    <View aria-hidden onLayout={onLayout} style={[styles.waveform, { height }, style]}>
      <Svg width={barCount * BAR_SPACING} height={height} style={styles.bars}>
        <Path d={bars.slice(0, playedCount).join('')} {...stroke} />
        <Path d={bars.slice(playedCount).join('')} {...stroke} strokeOpacity={UNPLAYED_OPACITY} />
      </Svg>
    </View>
  );
}

function buildBar(level: number, index: number, height: number): string {
  // Android draws no caps on a line of zero length.
  const length = Math.max(0.1, level * (height - BAR_WIDTH));
  return `M${(index + 0.5) * BAR_SPACING} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
}

const styles = StyleSheet.create({
  waveform: { pointerEvents: 'none' },
  bars: { position: 'absolute' },
});
