import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useLayoutSize } from '../../components/useLayoutSize';
import type { RecordingState } from '../../services/media/recorderService';
import { useAppTheme } from '../../theme/useAppTheme';
import { BAR_SPACING, Waveform } from '../media/Waveform';

interface LiveWaveformProps {
  recording: RecordingState | null;
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** The latest input levels, one bar each, moving from right to left. */
export function LiveWaveform({ recording, height, style }: LiveWaveformProps): ReactElement {
  const { colours } = useAppTheme();
  const { size, onLayout } = useLayoutSize();
  const barCount = Math.floor((size?.width ?? 0) / BAR_SPACING);
  return (
    <View onLayout={onLayout} style={style}>
      <Waveform
        peaks={recording?.levels.slice(-barCount) ?? null}
        colour={recording?.phase === 'recording' ? colours.danger : colours.secondaryText}
        height={height}
      />
    </View>
  );
}
