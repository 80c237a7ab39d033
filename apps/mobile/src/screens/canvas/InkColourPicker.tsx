import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import type { InkColour } from '../../domain/canvas/toolSettings';
import { applyOpacity } from '../../theme/colourMath';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../theme/tokens';

interface InkColourPickerProps {
  inkColours: InkColour[];
  value: string;
  onChange(colour: string): void;
}

export function InkColourPicker({
  inkColours,
  value,
  onChange,
}: InkColourPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Ink colour"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {inkColours.map((ink) => (
        <AppPressable
          key={ink.name}
          role="radio"
          aria-label={ink.name}
          aria-checked={ink.hex === value}
          onPress={() => onChange(ink.hex)}
          style={styles.target}
        >
          <View style={ink.hex === value && styles.selectionRing}>
            <View style={[styles.swatch, { backgroundColor: ink.hex }]} />
          </View>
        </AppPressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colours, scheme }) => ({
  row: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingHorizontal: spacing.md,
  },
  target: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectionRing: {
    padding: 3,
    borderWidth: 2,
    borderColor: colours.accent,
    borderRadius: radii.pill,
  },
  swatch: {
    width: 28,
    height: 28,
    borderWidth: 1,
    borderColor: applyOpacity(colours.text, scheme === 'dark' ? 0.45 : 0.2),
    borderRadius: radii.pill,
  },
}));
