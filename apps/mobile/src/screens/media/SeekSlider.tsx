import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useLayoutSize } from '../../components/useLayoutSize';
import { formatDuration } from '../../domain/quantityFormat';
import { clampNumber } from '../../domain/utils/clampNumber';
import { MIN_TOUCH_TARGET, spacing } from '../../theme/tokens';
import { Waveform } from './Waveform';

export const SKIP_SECONDS = 15;

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekSliderProps {
  peaks: number[] | null;
  colour: string;
  positionMs: number;
  durationMs: number;
  onSeek(positionMs: number): void;
}

/** A waveform between the elapsed and the total time. A drag seeks when it ends. */
export function SeekSlider({
  peaks,
  colour,
  positionMs,
  durationMs,
  onSeek,
}: SeekSliderProps): ReactElement {
  const { size, onLayout } = useLayoutSize();
  const [drag, setDrag] = useState<{ originX: number; pageX: number } | null>(null);
  const shownMs =
    drag && size
      ? clampNumber((drag.pageX - drag.originX) / size.width, 0, 1) * durationMs
      : positionMs;
  const timeStyle = [styles.time, { color: colour }];

  // On Android, `locationX` becomes relative to other views once the finger leaves this one.
  function startDrag({ nativeEvent: { pageX, locationX } }: GestureResponderEvent): void {
    setDrag({ originX: pageX - locationX, pageX });
  }

  function continueDrag({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    setDrag((previous) => previous && { ...previous, pageX });
  }

  function endDrag(): void {
    onSeek(shownMs);
    setDrag(null);
  }

  return (
    <View style={styles.row}>
      <View aria-hidden>
        {/* Reserves the width of the longest time, so the track keeps its size during a drag. */}
        <AppText variant="chip" style={[styles.time, styles.widthReserve]}>
          {formatDuration(durationMs).replace(/\d/g, '0')}
        </AppText>
        <AppText variant="chip" style={timeStyle}>
          {formatDuration(shownMs)}
        </AppText>
      </View>
      <View
        accessible
        role="slider"
        aria-label="Playback position"
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationMs / 1000)}
        aria-valuenow={Math.floor(shownMs / 1000)}
        aria-valuetext={`${formatDuration(shownMs)} of ${formatDuration(durationMs)}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onSeek(positionMs + (actionName === 'increment' ? 1 : -1) * SKIP_SECONDS * 1000)
        }
        onLayout={onLayout}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={continueDrag}
        onResponderRelease={endDrag}
        onResponderTerminate={() => setDrag(null)}
        style={styles.track}
      >
        <Waveform
          peaks={peaks}
          colour={colour}
          height={32}
          progress={durationMs > 0 ? shownMs / durationMs : 0}
        />
      </View>
      <AppText aria-hidden variant="chip" style={timeStyle}>
        {formatDuration(durationMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  time: { fontVariant: ['tabular-nums'] },
  widthReserve: { height: 0, opacity: 0 },
  track: { flex: 1, height: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
