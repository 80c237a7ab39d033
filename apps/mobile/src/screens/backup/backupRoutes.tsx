import { RootStack } from '../../navigation/routes';
import { BackupPassphraseScreen } from './BackupPassphraseScreen';
import { BackupRestoreScreen } from './BackupRestoreScreen';
import { BackupScreen } from './BackupScreen';

export type BackupRouteParams = {
  Backup: undefined;
  BackupPassphrase: { shouldSaveFile?: boolean } | undefined;
  BackupRestore: undefined;
};

export const backupRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="Backup" component={BackupScreen} options={{ title: 'Backup' }} />
    <RootStack.Screen
      name="BackupPassphrase"
      component={BackupPassphraseScreen}
      options={{ title: 'Passphrase' }}
    />
    <RootStack.Screen
      name="BackupRestore"
      component={BackupRestoreScreen}
      options={{ title: 'Restore' }}
    />
  </RootStack.Group>
);
