import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SquareIcon } from '../../components/icons';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

export function StopButtonFace({ size }: { size: number }): ReactElement {
  const { colours } = useAppTheme();
  const styles = useStyles();
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <SquareIcon size={size * 0.4} color={colours.surface} fill={colours.surface} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colours.danger,
  },
}));
