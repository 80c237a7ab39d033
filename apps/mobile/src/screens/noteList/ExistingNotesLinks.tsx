import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';

const LINKS = [
  { route: 'Account', label: 'Sign in', accessibleName: 'Sign in to get your notes' },
  { route: 'ImportExport', label: 'Import', accessibleName: 'Import notes' },
  { route: 'BackupRestore', label: 'Restore', accessibleName: 'Restore a backup' },
] as const;

/** For a user whose notes are on another device, in another app or in a backup. */
export function ExistingNotesLinks(): ReactElement {
  const navigation = useNavigation();
  const isSignedOut = useStore(useServices().account.store, (state) => state.session === null);
  const links = LINKS.filter(({ route }) => isSignedOut || route !== 'Account');
  return (
    <View style={styles.section}>
      <AppText variant="footnote" colour="secondaryText">
        Already have notes?
      </AppText>
      <View style={styles.links}>
        {links.map(({ route, label, accessibleName }) => (
          <AppButton
            key={route}
            label={label}
            aria-label={accessibleName}
            variant="plain"
            size="small"
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { alignItems: 'center', marginTop: spacing.xl },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
