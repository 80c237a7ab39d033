import { RootStack } from '../../navigation/routes';

export type MediaRouteParams = {
  Transfers: undefined;
};

export const mediaRoutes = <RootStack.Group>{null}</RootStack.Group>;
