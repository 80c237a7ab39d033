import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { GroupedSection } from '../../components/GroupedSection';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';

const STEPS = {
  android: [
    'Touch and hold an empty part of your home screen.',
    'Tap Widgets, then Inkfold.',
    'Drag a widget into place. Touch and hold it to resize it.',
  ],
  ios: [
    'Touch and hold an empty part of your Home Screen.',
    'Tap Edit, then Add Widget, and find Inkfold.',
    'Swipe to a widget and size, then tap Add Widget.',
  ],
};

export function HomeScreenSteps(): ReactElement {
  const { platform } = useServices().adapters.deviceInfo;
  const styles = useStyles();
  return (
    <GroupedSection heading="Add one from the home screen">
      {STEPS[platform].map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <AppText variant="chip" colour="accent" style={styles.number}>
            {index + 1}
          </AppText>
          <AppText variant="callout" style={styles.text}>
            {step}
          </AppText>
        </View>
      ))}
    </GroupedSection>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  number: {
    minWidth: 24,
    padding: spacing.xs,
    overflow: 'hidden',
    textAlign: 'center',
    borderRadius: radii.md,
    backgroundColor: colours.accentTint,
  },
  text: { flex: 1 },
}));
