import { RootStack } from '../../navigation/routes';

export type AccountRouteParams = {
  Account: undefined;
};

export const accountRoutes = <RootStack.Group>{null}</RootStack.Group>;
