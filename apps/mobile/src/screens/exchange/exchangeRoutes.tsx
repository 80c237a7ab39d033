import { RootStack } from '../../navigation/routes';
import { ImportExportScreen } from './ImportExportScreen';

export type ExchangeRouteParams = {
  ImportExport: undefined;
};

export const exchangeRoutes = (
  <RootStack.Screen
    name="ImportExport"
    component={ImportExportScreen}
    options={{ title: 'Import & export' }}
  />
);
