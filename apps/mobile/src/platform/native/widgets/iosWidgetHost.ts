import { createWidget } from 'expo-widgets';

import { WIDGET_TYPES } from '../../../domain/widgets/widgetData';
import { renderIosWidget } from '../../../widgets/ios/renderIosWidget';
import { getWidgetDefinition } from '../../../widgets/widgetDefinitions';
import { WIDGET_THEMES } from '../../../widgets/widgetTheme';
import type { WidgetHost } from '../../widgets/widgetAdapters';

/**
 * All widgets of one type share a timeline, which the system's widget picker also shows. Each type
 * therefore counts as one instance, whether or not it is on the home screen.
 */
export const iosWidgetHost: WidgetHost = {
  futureDayCount: 14,
  maxRowCount: 6,
  listWidgets: async () => WIDGET_TYPES.map((type, widgetId) => ({ widgetId, type })),
  async drawWidget({ type }, timeline) {
    createWidget(getWidgetDefinition(type).name, renderIosWidget).updateTimeline(
      timeline.map(({ startTime, data }) => ({
        date: new Date(startTime),
        props: { data, themes: WIDGET_THEMES },
      })),
    );
  },
  requestWidget: null,
};
