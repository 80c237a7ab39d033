import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { AppButton } from '../../components/AppButton';
import { DialogCoverContext } from '../../components/dialogCoverContext';
import { EmptyListView } from '../../components/EmptyListView';
import { LockIcon } from '../../components/icons';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import { CoveredContent, OpaqueCover } from './CoveredContent';

/** Hides `children` while the app is in the background with a private note open, until an unlock. */
export function PrivacyCover({ children }: { children: ReactNode }): ReactElement {
  const { privacy } = useServices();
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const isCovered = useStore(privacy.store, (state) => state.suspendedAt !== null);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  // The keyboard would edit the covered note, and its suggestions would show the note's words.
  useEffect(() => {
    if (isCovered && isKeyboardVisible) void KeyboardController.dismiss();
  }, [isCovered, isKeyboardVisible]);

  function closeNote(): void {
    navigation.dispatch(StackActions.popTo('Tabs'));
    privacy.lockAllNotes();
  }

  const cover = isCovered ? (
    <OpaqueCover>
      <EmptyListView
        icon={LockIcon}
        swatch="purple"
        title="A private note is open"
        message="Unlock to carry on where you left off."
        action={{ label: 'Unlock', onPress: () => runAction(privacy.resumeAccess) }}
      />
      <AppButton variant="plain" label="Close note" onPress={closeNote} />
    </OpaqueCover>
  ) : null;

  return (
    <DialogCoverContext value={cover}>
      <CoveredContent cover={cover}>{children}</CoveredContent>
    </DialogCoverContext>
  );
}
