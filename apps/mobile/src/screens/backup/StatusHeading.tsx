import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { IconComponent } from '../../components/icons';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

export interface StatusHeadingProps {
  icon: IconComponent;
  tone?: 'accent' | 'success' | 'danger';
  title: string;
  message: string;
}

export function StatusHeading({
  icon: Icon,
  tone = 'accent',
  title,
  message,
}: StatusHeadingProps): ReactElement {
  const { colours } = useAppTheme();
  return (
    <View aria-live="polite" style={styles.heading}>
      <View style={[styles.badge, { backgroundColor: colours[`${tone}Tint`] }]}>
        <Icon size={30} color={colours[tone]} />
      </View>
      <AppText role="heading" variant="sheetTitle" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="callout" colour="secondaryText" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.lg },
  badge: { marginBottom: spacing.sm, padding: spacing.lg, borderRadius: radii.pill },
  text: { maxWidth: '100%', textAlign: 'center' },
});
