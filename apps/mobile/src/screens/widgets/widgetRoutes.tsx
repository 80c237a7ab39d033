import { RootStack } from '../../navigation/routes';

export type WidgetRouteParams = {
  WidgetSettings: undefined;
};

export const widgetRoutes = <RootStack.Group>{null}</RootStack.Group>;
