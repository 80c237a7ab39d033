import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppButton } from '../../components/AppButton';
import { EmptyListView } from '../../components/EmptyListView';
import { LockIcon } from '../../components/icons';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/createThemedStyles';

/** Hides `children` while the app is in the background with a private note open, until an unlock. */
export function PrivacyCover({ children }: { children: ReactNode }): ReactElement {
  const { privacy } = useServices();
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const styles = useStyles();
  const isCovered = useStore(privacy.store, (state) => state.suspendedAt !== null);

  function closeNote(): void {
    navigation.dispatch(StackActions.popTo('Tabs'));
    privacy.lockAllNotes();
  }

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isCovered && (
        <View style={styles.cover}>
          <View>
            <EmptyListView
              icon={LockIcon}
              swatch="purple"
              title="A private note is open"
              message="Unlock to carry on where you left off."
              action={{ label: 'Unlock', onPress: () => runAction(privacy.resumeAccess) }}
            />
            <AppButton variant="plain" label="Close note" onPress={closeNote} />
          </View>
        </View>
      )}
    </>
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
