import { RootStack } from '../../navigation/routes';
import { AccountDeletionScreen } from './AccountDeletionScreen';
import { AccountScreen } from './AccountScreen';
import { CreateAccountScreen } from './CreateAccountScreen';
import { DeviceListScreen } from './DeviceListScreen';
import { PasswordChangeScreen } from './PasswordChangeScreen';
import { PasswordResetScreen } from './PasswordResetScreen';
import { ServerAddressScreen } from './ServerAddressScreen';

export type AccountRouteParams = {
  Account: undefined;
  CreateAccount: { email: string };
  PasswordReset: { email: string };
  PasswordChange: undefined;
  Devices: undefined;
  AccountDeletion: undefined;
  ServerAddress: undefined;
};

export const accountRoutes = (
  <RootStack.Group>
    <RootStack.Screen
      name="Account"
      component={AccountScreen}
      options={{ title: 'Account & Sync' }}
    />
    <RootStack.Screen
      name="CreateAccount"
      component={CreateAccountScreen}
      options={{ title: 'Create account' }}
    />
    <RootStack.Screen
      name="PasswordReset"
      component={PasswordResetScreen}
      options={{ title: 'Reset password' }}
    />
    <RootStack.Screen
      name="PasswordChange"
      component={PasswordChangeScreen}
      options={{ title: 'Change password' }}
    />
    <RootStack.Screen name="Devices" component={DeviceListScreen} options={{ title: 'Devices' }} />
    <RootStack.Screen
      name="AccountDeletion"
      component={AccountDeletionScreen}
      options={{ title: 'Delete account' }}
    />
    <RootStack.Screen
      name="ServerAddress"
      component={ServerAddressScreen}
      options={{ title: 'Server address' }}
    />
  </RootStack.Group>
);
