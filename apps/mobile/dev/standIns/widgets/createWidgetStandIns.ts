import type { WidgetAdapters } from '../../../src/platform/widgets/widgetAdapters';
import { homeScreenStore, updateHomeScreen } from './previewHomeScreen';

export function createWidgetStandIns(): WidgetAdapters {
  return {
    host: {
      futureDayCount: 0,
      maxRowCount: 30,
      listWidgets: async () => homeScreenStore.getState().widgets,
      async drawWidget({ widgetId }, [{ data }]) {
        updateHomeScreen((widgets) =>
          widgets.map((widget) => (widget.widgetId === widgetId ? { ...widget, data } : widget)),
        );
      },
      async requestWidget(type) {
        updateHomeScreen((widgets) => [...widgets, { widgetId: widgets.length + 1, type }]);
        return true;
      },
    },
  };
}
