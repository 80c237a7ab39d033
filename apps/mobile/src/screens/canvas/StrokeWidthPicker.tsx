import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_TARGET, radii } from '../../theme/tokens';

interface StrokeWidthPickerProps {
  widths: readonly [number, number, number];
  value: number;
  onChange(width: number): void;
}

export function StrokeWidthPicker({
  widths,
  value,
  onChange,
}: StrokeWidthPickerProps): ReactElement {
  const styles = useStyles();
  const options = [
    { label: 'Thin', width: widths[0], sampleHeight: 2 },
    { label: 'Medium', width: widths[1], sampleHeight: 5 },
    { label: 'Thick', width: widths[2], sampleHeight: 10 },
  ];
  return (
    <View role="radiogroup" aria-label="Width" style={styles.row}>
      {options.map(({ label, width, sampleHeight }) => (
        <AppPressable
          key={label}
          role="radio"
          aria-label={label}
          aria-checked={width === value}
          onPress={() => onChange(width)}
          style={[styles.target, width === value && styles.selectedTarget]}
        >
          <View
            style={[
              styles.sample,
              { height: sampleHeight },
              width === value && styles.selectedSample,
            ]}
          />
        </AppPressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: { flexDirection: 'row' },
  target: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  selectedTarget: { backgroundColor: colours.accentTint },
  sample: {
    width: 26,
    borderRadius: radii.pill,
    backgroundColor: colours.secondaryText,
    transform: [{ rotate: '-45deg' }],
  },
  selectedSample: { backgroundColor: colours.accent },
}));
