import { createStore } from 'zustand/vanilla';

import type { WidgetData } from '../../../src/domain/widgets/widgetData';
import type { WidgetInstance } from '../../../src/platform/widgets/widgetAdapters';

export interface PreviewWidget extends WidgetInstance {
  /** Absent until the app draws the widget. */
  data?: WidgetData;
}

const STORAGE_KEY = 'previewHomeScreen';

function loadWidgets(): PreviewWidget[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]') as PreviewWidget[];
}

/** Like a launcher, it keeps what the app last drew. Every browser tab shares it. */
export const homeScreenStore = createStore(() => ({ widgets: loadWidgets() }));

window.addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEY) homeScreenStore.setState({ widgets: loadWidgets() });
});

export function updateHomeScreen(update: (widgets: PreviewWidget[]) => PreviewWidget[]): void {
  const widgets = update(loadWidgets());
  localStorage.setItem(STORAGE_KEY, JSON.stringify(widgets));
  homeScreenStore.setState({ widgets });
}
