import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';

export function RecordingDot({ isActive }: { isActive: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.dot, isActive && styles.activeDot]} />;
}

const useStyles = createThemedStyles(({ colours }) => ({
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colours.secondaryText },
  activeDot: { backgroundColor: colours.danger },
}));
