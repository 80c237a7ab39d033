import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconBadge, type IconBadgeProps } from '../../components/IconBadge';
import { spacing } from '../../theme/tokens';

export interface StatusHeadingProps extends IconBadgeProps {
  title: string;
  message: string;
}

export function StatusHeading({ icon, tone, title, message }: StatusHeadingProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.heading}>
      <IconBadge icon={icon} tone={tone} />
      <AppText role="heading" variant="sheetTitle" style={[styles.text, styles.title]}>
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
  title: { marginTop: spacing.sm },
  text: { maxWidth: '100%', textAlign: 'center' },
});
