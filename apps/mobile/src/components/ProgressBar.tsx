import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { applyOpacity } from '../theme/colourMath';
import { radii } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  barColour?: string;
  style?: StyleProp<ViewStyle>;
}

export function toPercentage(progress: number): number {
  // The comparison is also false for the NaN of an empty job's 0 / 0.
  return progress > 0 ? Math.round(Math.min(progress, 1) * 100) : 0;
}

export function ProgressBar({ progress, label, barColour, style }: ProgressBarProps): ReactElement {
  const { colours } = useAppTheme();
  const colour = barColour ?? colours.accent;
  const percentage = toPercentage(progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: applyOpacity(colour, 0.2) }, style]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colour }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: radii.pill },
});
