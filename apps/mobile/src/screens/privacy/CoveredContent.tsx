import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';

interface CoveredContentProps {
  /** An `OpaqueCover`, or null. */
  cover: ReactElement | null;
  children: ReactNode;
}

/** Keeps `children` mounted under the cover, so that unsaved input survives. */
export function CoveredContent({ cover, children }: CoveredContentProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View aria-hidden={cover !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {cover}
    </>
  );
}

export function OpaqueCover({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={styles.cover}>
      <View>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  content: { flex: 1 },
  cover: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: colours.background,
  },
}));
