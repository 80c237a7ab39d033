import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { CONTROL_HEIGHT, MAX_SHEET_WIDTH, radii, shadows, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import type { ButtonAction } from './AppButton';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { CircleCheckIcon, type IconComponent } from './icons';

interface ToastViewProps {
  message: string;
  icon?: IconComponent;
  action?: ButtonAction;
}

export function ToastView({
  message,
  icon: Icon = CircleCheckIcon,
  action,
}: ToastViewProps): ReactElement {
  const { colours } = useAppTheme();
  const styles = useStyles();
  return (
    <View role="status" style={styles.toast}>
      <Icon size={20} color={colours.inverseText} />
      <AppText variant="callout" colour="inverseText" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <AppPressable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="calloutStrong" colour="inverseAccent">
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colours.inverseSurface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, padding: spacing.md, fontWeight: '500' },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
