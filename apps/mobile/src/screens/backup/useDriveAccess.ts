import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import type { ButtonAction } from '../../components/AppButton';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';

interface DriveAccess {
  isDriveReady: boolean;
  /** The next step towards Drive access. Null once it is ready, and in a build without Drive. */
  setupAction: ButtonAction | null;
  /** Asks for access again, and calls `onConnected` once it is granted. */
  createReconnectAction(onConnected: () => Promise<void> | void): ButtonAction;
}

export function useDriveAccess(): DriveAccess {
  const { account, backup } = useServices();
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const isSignedIn = useStore(account.store, ({ session }) => session !== null);
  const isConnected = useStore(backup.configStore, ({ driveAccount }) => driveAccount !== null);

  function connectDrive(onConnected?: () => Promise<void> | void): void {
    runAction(async () => {
      if (await backup.connectDrive()) await onConnected?.();
    }, 'Couldn’t connect to Google Drive. Please try again.');
  }

  function getSetupAction(): ButtonAction | null {
    if (!backup.isDriveSupported) return null;
    if (!isSignedIn) {
      return { label: 'Sign in to Inkfold', onPress: () => navigation.navigate('Account') };
    }
    return isConnected ? null : { label: 'Connect Google Drive', onPress: () => connectDrive() };
  }

  return {
    isDriveReady: backup.isDriveSupported && isSignedIn && isConnected,
    setupAction: getSetupAction(),
    createReconnectAction: (onConnected) => ({
      label: 'Reconnect Google Drive',
      onPress: () => connectDrive(onConnected),
    }),
  };
}
