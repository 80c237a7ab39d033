import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ThemeColours } from '../theme/themeColours';
import { type TextVariant, textVariants } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';

/** Body text scales past 200%; titles stop at this size so that a word still fits a line. */
const MAX_SCALED_FONT_SIZE = 42;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  colour?: keyof ThemeColours;
}

export function AppText({
  variant = 'body',
  colour = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colours } = useAppTheme();
  const variantStyle = textVariants[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / variantStyle.fontSize}
      style={[variantStyle, { color: colours[colour] }, style]}
      {...textProps}
    />
  );
}
