import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_TARGET, spacing } from '../theme/tokens';
import { AppText } from './AppText';

interface TabScreenHeaderProps {
  title: string;
  /** Follows the title in a lighter weight, like the year after a month. */
  titleSuffix?: string;
  /** Round buttons: `IconButton`s of the `surface` variant. */
  children?: ReactNode;
}

export function TabScreenHeader({
  title,
  titleSuffix,
  children,
}: TabScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <View style={styles.title}>
        <AppText role="heading" variant="screenTitle">
          {title}
          {titleSuffix ? (
            <AppText
              variant="screenTitle"
              colour="secondaryText"
              style={styles.suffix}
            >{` ${titleSuffix}`}</AppText>
          ) : null}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: 14,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  suffix: { fontWeight: '400' },
});
