import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { applyOpacity } from '../theme/colourMath';
import { MIN_TOUCH_TARGET, radii, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import type { ButtonAction } from './AppButton';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import {
  CircleAlertIcon,
  CircleCheckIcon,
  type IconComponent,
  InfoIcon,
  TriangleAlertIcon,
} from './icons';

/** The action wraps below the text rather than leave it less than this. */
const MIN_TEXT_WIDTH = 200;

const TONES = {
  info: { icon: InfoIcon, foreground: 'accent', background: 'accentTint' },
  success: { icon: CircleCheckIcon, foreground: 'success', background: 'successTint' },
  warning: { icon: TriangleAlertIcon, foreground: 'warning', background: 'warningTint' },
  error: { icon: CircleAlertIcon, foreground: 'danger', background: 'dangerTint' },
} as const;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconComponent;
  action?: ButtonAction;
}

export function Banner({ message, title, tone = 'info', icon, action }: BannerProps): ReactElement {
  const { colours } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const { foreground, background } = TONES[tone];
  const Icon = icon ?? TONES[tone].icon;
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.banner,
        {
          backgroundColor: colours[background],
          borderColor: applyOpacity(colours[foreground], 0.18),
        },
      ]}
    >
      <View style={styles.icon}>
        <Icon size={20} color={colours[foreground]} />
      </View>
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {title ? <AppText variant="calloutStrong">{title}</AppText> : null}
          <AppText variant="callout">{message}</AppText>
        </View>
        {action && (
          <AppPressable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="calloutStrong" colour={foreground}>
              {action.label}
            </AppText>
          </AppPressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  icon: { paddingTop: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  action: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -spacing.md,
    justifyContent: 'center',
  },
});
