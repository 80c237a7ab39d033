import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { ServerIcon } from '../../components/icons';
import { formatServerUrl } from '../../domain/account/serverUrl';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

export function ServerAddressButton(): ReactElement {
  const navigation = useNavigation();
  const serverUrl = useStore(useServices().account.store, (state) => state.serverUrl);
  const { colours } = useAppTheme();
  const styles = useStyles();
  const address = serverUrl === null ? 'No server chosen' : formatServerUrl(serverUrl);
  return (
    <AppPressable
      aria-label={`Server address: ${address}`}
      style={styles.button}
      onPress={() => navigation.navigate('ServerAddress')}
    >
      <ServerIcon size={18} color={colours.secondaryText} />
      <AppText variant="callout" style={styles.address}>
        {address}
      </AppText>
      <AppText variant="calloutStrong" colour="accent">
        {serverUrl === null ? 'Choose' : 'Change'}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colours.fill,
  },
  address: { flex: 1, minWidth: 0 },
}));
