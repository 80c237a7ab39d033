import type { WidgetTimeline, WidgetType } from '../../domain/widgets/widgetData';

export interface WidgetInstance {
  widgetId: number;
  type: WidgetType;
}

/** The system's home screen. */
export interface WidgetHost {
  /** The number of future days that a timeline must cover; 0 if the system asks the app to redraw. */
  futureDayCount: number;
  /** The most rows of a reminder widget that the host can show. */
  maxRowCount: number;
  listWidgets(): Promise<WidgetInstance[]>;
  drawWidget(widget: WidgetInstance, timeline: WidgetTimeline): Promise<void>;
  /** Null on iOS. Resolves to false if the launcher cannot add a widget for an app. */
  requestWidget: ((type: WidgetType) => Promise<boolean>) | null;
}

export interface WidgetAdapters {
  host: WidgetHost;
}
