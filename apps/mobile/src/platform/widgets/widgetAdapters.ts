export interface WidgetAdapters {}
