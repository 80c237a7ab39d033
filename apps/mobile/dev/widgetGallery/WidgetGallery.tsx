export function WidgetGallery(): null {
  return null;
}
