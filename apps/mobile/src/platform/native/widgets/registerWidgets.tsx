import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget';

import { type AppEnvironment, AppProviders } from '../../../AppProviders';
import { WidgetConfigurationScreen } from '../../../screens/widgets/WidgetConfigurationScreen';

/** Registers the two entry points that Android's launcher starts, with or without the app running. */
export function registerWidgets(environment: AppEnvironment): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo: { widgetId } }) => {
    const { widgets } = await environment.loadServices();
    if (widgetAction === 'WIDGET_DELETED') await widgets.deleteWidgetConfig(widgetId);
    else await widgets.redrawWidget(widgetId);
  });

  registerWidgetConfigurationScreen(({ widgetInfo, setResult }) => (
    <AppProviders {...environment}>
      <WidgetConfigurationScreen widgetId={widgetInfo.widgetId} onFinish={setResult} />
    </AppProviders>
  ));
}
