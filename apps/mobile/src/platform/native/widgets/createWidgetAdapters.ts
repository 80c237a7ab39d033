import type { CoreAdapters } from '../../coreAdapters';
import type { WidgetAdapters } from '../../widgets/widgetAdapters';
import { androidWidgetHost } from './androidWidgetHost';
import { iosWidgetHost } from './iosWidgetHost';

export function createWidgetAdapters({ deviceInfo }: CoreAdapters): WidgetAdapters {
  return { host: deviceInfo.platform === 'ios' ? iosWidgetHost : androidWidgetHost };
}
