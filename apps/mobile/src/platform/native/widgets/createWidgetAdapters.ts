import type { CoreAdapters } from '../../coreAdapters';
import type { WidgetAdapters } from '../../widgets/widgetAdapters';

export function createWidgetAdapters(_core: CoreAdapters): WidgetAdapters {
  return {};
}
