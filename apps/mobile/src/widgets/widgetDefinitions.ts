import extensionPlugins from '../../extensions.config.json';
import type { WidgetType } from '../domain/widgets/widgetData';

interface WidgetDefinition {
  /** The name of the native class on both platforms. */
  name: string;
  label: string;
  description: string;
}

const WIDGET_NAMES: Record<WidgetType, string> = {
  pinned: 'PinnedNote',
  recent: 'RecentList',
  remindersDay: 'RemindersDay',
  remindersWeek: 'RemindersWeek',
  remindersMonth: 'RemindersMonth',
};

export function getWidgetDefinition(type: WidgetType): WidgetDefinition {
  const { widgets } = extensionPlugins['react-native-android-widget'];
  const definition = widgets.find(({ name }) => name === WIDGET_NAMES[type]);
  if (!definition)
    throw new Error(`extensions.config.json has no widget named "${WIDGET_NAMES[type]}"`);
  return definition;
}
