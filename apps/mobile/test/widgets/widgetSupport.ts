import { createTestDevice } from '../support/testDevice';

/** Returns a device with one widget of `type` on its home screen. */
export async function createWidgetDevice(type, deviceOptions = {}) {
  return addWidget(await createTestDevice(deviceOptions), type);
}

export function addWidget(device, type) {
  const { host } = device.adapters.widgets;
  const widgetId = host.addWidget(type);
  const getTimeline = () => host.timelines.get(widgetId);
  const getDrawnData = () => getTimeline()[0].data;
  return {
    device,
    host,
    widgetId,
    getTimeline,
    getDrawnData,
    getRowTitles: () => getDrawnData().rows.map((row) => row.title),
    redrawWidget: () => device.widgets.redrawWidget(widgetId),
  };
}
