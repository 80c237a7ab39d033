import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_TARGET, radii, shadows, spacing } from '../theme/tokens';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches between views; `radio` sets a value. */
  segmentRole?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  segmentRole = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isTabList = segmentRole === 'tab';
  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role={segmentRole}
            aria-label={option.label}
            {...(isTabList ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText variant="label" style={[styles.label, isSelected && styles.selectedLabel]}>
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ scheme, colours }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.md,
    backgroundColor: colours.fill,
  },
  target: { flexGrow: 1, minHeight: MIN_TOUCH_TARGET, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
  selectedSegment: {
    backgroundColor: scheme === 'dark' ? colours.inverseSurface : colours.surface,
    boxShadow: shadows.raised,
  },
  label: { textAlign: 'center', fontWeight: '600', color: colours.secondaryText },
  selectedLabel: { color: colours.text },
}));
