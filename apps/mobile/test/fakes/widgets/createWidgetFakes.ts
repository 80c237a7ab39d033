export function createWidgetFakes() {
  const host = {
    futureDayCount: 0,
    maxRowCount: 30,
    widgets: [],
    /** The latest timeline of each widget id. */
    timelines: new Map(),
    drawCount: 0,
    acceptsRequests: true,
    addWidget: (type) => host.widgets.push({ widgetId: host.widgets.length + 1, type }),
    listWidgets: async () => host.widgets,
    async drawWidget({ widgetId }, timeline) {
      host.timelines.set(widgetId, timeline);
      host.drawCount += 1;
    },
    async requestWidget(type) {
      if (host.acceptsRequests) host.addWidget(type);
      return host.acceptsRequests;
    },
  };
  return { host };
}
