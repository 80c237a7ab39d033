export function createWidgetFakes(_core) {
  return {};
}
