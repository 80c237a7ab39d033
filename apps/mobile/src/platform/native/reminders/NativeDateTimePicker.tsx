import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppButton } from '../../../components/AppButton';
import { applyPickedValue, formatPickerValue } from '../../../domain/reminder/pickedTime';
import { useAppTheme } from '../../../theme/useAppTheme';
import type { DateTimePickerProps } from '../../nativeViews';
import { expoDeviceInfo } from '../expoDeviceInfo';

/** iOS has an inline control; Android has only a dialog, which a button opens. */
export const NativeDateTimePicker = Platform.OS === 'ios' ? IosCompactPicker : AndroidDialogPicker;

function IosCompactPicker({
  label,
  mode,
  value,
  minimumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { scheme, colours } = useAppTheme();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="compact"
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      themeVariant={scheme}
      accentColor={colours.accent}
      onValueChange={(_event, pickedValue) => onChange(applyPickedValue(value, pickedValue, mode))}
    />
  );
}

function AndroidDialogPicker({
  label,
  mode,
  value,
  minimumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const locale = expoDeviceInfo.getLocaleSettings();
  const valueLabel = formatPickerValue(value, mode, locale);

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      is24Hour: locale.uses24HourClock,
      firstDayOfWeek: locale.firstWeekday,
      onValueChange: (_event, pickedValue) => onChange(applyPickedValue(value, pickedValue, mode)),
    });
  }

  return (
    <AppButton
      variant="secondary"
      size="small"
      label={valueLabel}
      aria-label={`${label}, ${valueLabel}`}
      onPress={openDialog}
    />
  );
}
