import { type CSSProperties, type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { AppButton } from '../../src/components/AppButton';
import { AppText } from '../../src/components/AppText';
import { WIDGET_TYPES } from '../../src/domain/widgets/widgetData';
import { useServices } from '../../src/hooks/useServices';
import { WidgetConfigurationScreen } from '../../src/screens/widgets/WidgetConfigurationScreen';
import type { WidgetService } from '../../src/services/widgets/widgetService';
import { spacing } from '../../src/theme/tokens';
import { useAppTheme } from '../../src/theme/useAppTheme';
import { getWidgetDefinition } from '../../src/widgets/widgetDefinitions';
import { homeScreenStore, type PreviewWidget } from '../standIns/widgets/previewHomeScreen';
import { AndroidWidgetView } from './AndroidWidgetView';
import { type IosWidgetFamily, IosWidgetView } from './IosWidgetView';

const ANDROID_SIZES = [
  { cells: '2x2', width: 170, height: 190 },
  { cells: '4x2', width: 356, height: 190 },
  { cells: '4x3', width: 356, height: 296 },
];
const IOS_FAMILIES: IosWidgetFamily[] = ['systemSmall', 'systemMedium', 'systemLarge'];
const WALLPAPERS = {
  light: 'linear-gradient(160deg, #A9C7F2, #C9B8E8 55%, #F0C3BC)',
  dark: 'linear-gradient(160deg, #27405F, #3F3560 55%, #5A3A44)',
};
const ROW_STYLE: CSSProperties = {
  display: 'flex',
  flexWrap: 'wrap',
  gap: spacing.lg,
  marginBottom: spacing.lg,
};

/** A home screen with every widget. It follows edits made to the app in another browser tab. */
export function WidgetGallery(): ReactElement {
  const { widgets, adapters } = useServices();
  const { scheme } = useAppTheme();
  const previewWidgets = useStore(homeScreenStore, (state) => state.widgets);
  const [configuredWidgetId, setConfiguredWidgetId] = useState<number | null>(null);

  useEffect(() => {
    addMissingWidgets(widgets).catch(adapters.reportError);
  }, [widgets, adapters]);

  if (configuredWidgetId !== null) {
    return (
      <WidgetConfigurationScreen
        widgetId={configuredWidgetId}
        onFinish={() => setConfiguredWidgetId(null)}
      />
    );
  }
  return (
    <main
      style={{ flex: 1, overflow: 'auto', padding: spacing.lg, background: WALLPAPERS[scheme] }}
    >
      {previewWidgets.map((widget) => (
        <section key={widget.widgetId}>
          <div style={{ ...ROW_STYLE, alignItems: 'center' }}>
            <AppText role="heading" variant="sheetTitle">
              {getWidgetDefinition(widget.type).label}
            </AppText>
            {widget.type === 'pinned' && (
              <AppButton
                label="Configure"
                size="small"
                onPress={() => setConfiguredWidgetId(widget.widgetId)}
              />
            )}
          </div>
          <WidgetSizes {...widget} />
        </section>
      ))}
    </main>
  );
}

/** Android's sizes, then those of iOS. */
function WidgetSizes({ type, data }: PreviewWidget): ReactElement | null {
  if (!data) return null;
  const { name } = getWidgetDefinition(type);
  return (
    <div style={ROW_STYLE}>
      {ANDROID_SIZES.map(({ cells, ...size }) => (
        <AndroidWidgetView key={cells} label={`${name} Android ${cells}`} data={data} {...size} />
      ))}
      {IOS_FAMILIES.map((family) => (
        <IosWidgetView key={family} label={`${name} iOS ${family}`} data={data} family={family} />
      ))}
    </div>
  );
}

async function addMissingWidgets(widgets: WidgetService): Promise<void> {
  const existingTypes = homeScreenStore.getState().widgets.map(({ type }) => type);
  for (const type of WIDGET_TYPES) {
    if (!existingTypes.includes(type)) await widgets.requestWidget(type);
  }
  await widgets.runBackgroundTask();
}
