import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NoteColour } from '../domain/note/noteStyle';
import { MIN_TOUCH_TARGET, radii, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { CheckIcon, type IconComponent } from './icons';

interface FilterChipProps extends Omit<AppPressableProps, 'children' | 'style'> {
  label: string;
  /** Left out for a chip that acts as a button. */
  isSelected?: boolean;
  swatch?: NoteColour;
  icon?: IconComponent;
}

export function FilterChip({
  label,
  isSelected,
  swatch,
  icon,
  ...pressableProps
}: FilterChipProps): ReactElement {
  const { colours, notePalettes } = useAppTheme();
  const idlePalette = swatch
    ? notePalettes[swatch]
    : { fill: colours.surface, foreground: colours.text };
  const selectedPalette = swatch
    ? { fill: idlePalette.foreground, foreground: idlePalette.fill }
    : { fill: colours.accent, foreground: colours.onAccent };
  const { fill, foreground } = isSelected ? selectedPalette : idlePalette;
  const Icon = swatch && isSelected ? CheckIcon : icon;
  return (
    <AppPressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      style={styles.target}
      {...pressableProps}
    >
      <View style={[styles.chip, { backgroundColor: fill }]}>
        {Icon && <Icon size={14} strokeWidth={2.5} color={foreground} />}
        {!Icon && swatch && <View style={[styles.dot, { backgroundColor: foreground }]} />}
        <AppText variant="label" numberOfLines={1} style={[styles.label, { color: foreground }]}>
          {label}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 30,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  label: { flexShrink: 1, fontWeight: '600' },
});
