import { PixelRatio } from 'react-native';
import {
  getWidgetInfo,
  requestPinWidget,
  requestWidgetUpdateById,
} from 'react-native-android-widget';

import { WIDGET_TYPES, type WidgetType } from '../../../domain/widgets/widgetData';
import { AndroidWidgetLayout } from '../../../widgets/android/AndroidWidgetLayout';
import { getWidgetDefinition } from '../../../widgets/widgetDefinitions';
import { WIDGET_THEMES } from '../../../widgets/widgetTheme';
import type { WidgetHost, WidgetInstance } from '../../widgets/widgetAdapters';

export const androidWidgetHost: WidgetHost = {
  futureDayCount: 0,
  // Every row is encoded as two bitmaps at each redraw.
  maxRowCount: 30,
  listWidgets: async () => (await Promise.all(WIDGET_TYPES.map(listWidgetsOfType))).flat(),
  drawWidget: ({ widgetId, type }, [{ data }]) =>
    requestWidgetUpdateById({
      widgetName: getWidgetDefinition(type).name,
      widgetId,
      renderWidget(widgetInfo) {
        const height = widgetInfo.height / PixelRatio.getFontScale();
        return {
          light: <AndroidWidgetLayout data={data} theme={WIDGET_THEMES.light} height={height} />,
          dark: <AndroidWidgetLayout data={data} theme={WIDGET_THEMES.dark} height={height} />,
        };
      },
    }),
  requestWidget: (type) => requestPinWidget({ widgetName: getWidgetDefinition(type).name }),
};

async function listWidgetsOfType(type: WidgetType): Promise<WidgetInstance[]> {
  const widgetInfos = await getWidgetInfo(getWidgetDefinition(type).name);
  return widgetInfos.map(({ widgetId }) => ({ widgetId, type }));
}
