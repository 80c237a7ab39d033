import type { DateTimePickerProps } from '../../../src/platform/nativeViews';

export function PreviewDateTimePicker(_props: DateTimePickerProps): null {
  return null;
}
