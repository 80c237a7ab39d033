import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import type { IconComponent } from './icons';

export interface IconBadgeProps {
  icon: IconComponent;
  tone?: 'accent' | 'success' | 'warning' | 'danger';
}

export function IconBadge({ icon: Icon, tone = 'accent' }: IconBadgeProps): ReactElement {
  const { colours } = useAppTheme();
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colours[`${tone}Tint`] }]}>
      <Icon size={30} color={colours[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
