import type { DateTimePickerProps } from '../../nativeViews';

export function NativeDateTimePicker(_props: DateTimePickerProps): null {
  return null;
}
