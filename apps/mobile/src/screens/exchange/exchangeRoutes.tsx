import { RootStack } from '../../navigation/routes';

export type ExchangeRouteParams = {
  ImportExport: undefined;
};

export const exchangeRoutes = <RootStack.Group>{null}</RootStack.Group>;
