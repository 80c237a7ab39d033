import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ButtonAction } from '../../components/AppButton';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import type { IconComponent } from '../../components/icons';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, shadows } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

interface SelectionToolbarProps {
  actions: (ButtonAction & { icon: IconComponent })[];
}

export function SelectionToolbar({ actions }: SelectionToolbarProps): ReactElement {
  const { colours } = useAppTheme();
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label="Selected notes" style={styles.toolbar}>
      {actions.map(({ label, icon: Icon, onPress }) => (
        <AppPressable key={label} aria-label={label} onPress={onPress} style={styles.action}>
          <Icon size={22} color={colours.inverseText} />
          <AppText
            variant="chip"
            colour="inverseText"
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
          >
            {label}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  toolbar: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    borderRadius: radii.xl,
    backgroundColor: colours.inverseSurface,
    boxShadow: shadows.floating,
  },
  action: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 10 },
}));
