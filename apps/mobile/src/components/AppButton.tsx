import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ThemeColours } from '../theme/themeColours';
import { CONTROL_HEIGHT, MIN_TOUCH_TARGET, radii, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import type { IconComponent } from './icons';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

const VARIANT_COLOURS: Record<
  ButtonVariant,
  { background?: keyof ThemeColours; foreground: keyof ThemeColours }
> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentTint', foreground: 'accent' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  plain: { foreground: 'accent' },
};

/** A labelled action, as offered by a banner, a toast or an empty list. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface AppButtonProps extends Omit<AppPressableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  isLoading?: boolean;
}

export function AppButton({
  label,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  isLoading = false,
  disabled,
  style,
  ...pressableProps
}: AppButtonProps): ReactElement {
  const { colours } = useAppTheme();
  const { background, foreground } = VARIANT_COLOURS[variant];
  const isSmall = size === 'small';
  return (
    <AppPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading || disabled}
      style={[styles.target, isLoading && styles.loading, style]}
      {...pressableProps}
    >
      <View
        style={[
          styles.content,
          styles[size],
          background && { backgroundColor: colours[background] },
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colours[foreground]} />}
        {!isLoading && Icon && <Icon size={isSmall ? 16 : 20} color={colours[foreground]} />}
        <AppText
          variant={isSmall ? 'calloutStrong' : 'header'}
          colour={foreground}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  loading: { opacity: 0.8 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  regular: {
    minHeight: CONTROL_HEIGHT,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  small: { minHeight: 34, gap: 6, paddingHorizontal: 14, borderRadius: radii.pill },
  label: { flexShrink: 1, textAlign: 'center' },
});
