import type { CoreAdapters } from '../../../src/platform/coreAdapters';
import type { WidgetAdapters } from '../../../src/platform/widgets/widgetAdapters';

export function createWidgetStandIns(_core: CoreAdapters): WidgetAdapters {
  return {};
}
