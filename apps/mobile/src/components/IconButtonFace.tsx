import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ThemeColours } from '../theme/themeColours';
import { MIN_TOUCH_TARGET, radii } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import type { IconComponent } from './icons';

type IconButtonVariant = 'plain' | 'surface' | 'tinted' | 'filled';

const DIAMETER = 40;

const VARIANT_COLOURS: Record<
  IconButtonVariant,
  { background?: keyof ThemeColours; foreground: keyof ThemeColours }
> = {
  plain: { foreground: 'text' },
  surface: { background: 'surface', foreground: 'accent' },
  tinted: { background: 'accentTint', foreground: 'accent' },
  filled: { background: 'accent', foreground: 'onAccent' },
};

export interface IconButtonFaceProps {
  icon: IconComponent;
  variant?: IconButtonVariant;
  iconColour?: string;
  circleColour?: string;
  iconSize?: number;
}

/** An icon button without touch handling, for a native menu's anchor. */
export function IconButtonFace({
  icon: Icon,
  variant = 'plain',
  iconColour,
  circleColour,
  iconSize = 22,
}: IconButtonFaceProps): ReactElement {
  const { colours } = useAppTheme();
  const { background, foreground } = VARIANT_COLOURS[variant];
  return (
    <View
      style={[
        styles.circle,
        { backgroundColor: circleColour ?? (background && colours[background]) },
      ]}
    >
      <Icon size={iconSize} color={iconColour ?? colours[foreground]} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    margin: (MIN_TOUCH_TARGET - DIAMETER) / 2,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
