import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { SmartphoneIcon, XIcon } from '../../components/icons';
import { useEditorNavigation } from '../../hooks/useEditorNavigation';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

interface ContinueBannerProps {
  style?: StyleProp<ViewStyle>;
}

export function ContinueBanner({ style }: ContinueBannerProps): ReactElement | null {
  const { handoff } = useServices().sync;
  const offer = useStore(handoff.store, (state) => state.offer);
  const { openNote } = useEditorNavigation();
  const { colours } = useAppTheme();
  const styles = useStyles();
  if (!offer) return null;

  const title = `Continue from ${offer.deviceName}`;
  return (
    <View style={[styles.banner, style]}>
      <AppPressable
        aria-label={`${title}: ${offer.heading}`}
        style={styles.offer}
        onPress={() => {
          handoff.dismissOffer();
          openNote(offer.noteId);
        }}
      >
        <SmartphoneIcon size={22} color={colours.accent} />
        <View style={styles.text}>
          <AppText variant="calloutStrong" colour="accent" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="footnote" numberOfLines={1}>
            {offer.heading}
          </AppText>
        </View>
      </AppPressable>
      <IconButton icon={XIcon} iconSize={18} label="Dismiss" onPress={handoff.dismissOffer} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colours.accentTint,
  },
  offer: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingLeft: spacing.md,
  },
  text: { flex: 1 },
}));
