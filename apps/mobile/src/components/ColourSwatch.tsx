import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '../theme/colourMath';
import { createThemedStyles } from '../theme/createThemedStyles';
import type { NotePalette } from '../theme/notePalettes';
import { radii } from '../theme/tokens';
import { AppPressable } from './AppPressable';
import { CheckIcon } from './icons';

interface SwatchGroupProps {
  label: string;
  children: ReactNode;
}

/** Lays out swatches five to a row. */
export function SwatchGroup({ label, children }: SwatchGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

interface ColourSwatchProps {
  label: string;
  palette: NotePalette;
  isSelected: boolean;
  onPress: () => void;
}

export function ColourSwatch({
  label,
  palette,
  isSelected,
  onPress,
}: ColourSwatchProps): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View
          style={[
            styles.swatch,
            { backgroundColor: palette.fill, borderColor: applyOpacity(palette.foreground, 0.35) },
          ]}
        >
          {isSelected && <CheckIcon size={18} strokeWidth={3} color={palette.foreground} />}
        </View>
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { width: '20%', alignItems: 'center' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.pill },
  selectedRing: { borderColor: colours.accent },
  swatch: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
}));
