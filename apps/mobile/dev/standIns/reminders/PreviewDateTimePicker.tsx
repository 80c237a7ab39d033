import { lightFormat } from 'date-fns/lightFormat';
import type { ChangeEvent, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../src/components/AppText';
import { applyPickedValue, formatPickerValue } from '../../../src/domain/reminder/pickedTime';
import { useServices } from '../../../src/hooks/useServices';
import type { DateTimePickerProps } from '../../../src/platform/nativeViews';
import { radii, spacing } from '../../../src/theme/tokens';
import { useAppTheme } from '../../../src/theme/useAppTheme';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Looks like iOS's compact picker. A transparent input above it opens the browser's picker. */
export function PreviewDateTimePicker({
  label,
  mode,
  value,
  minimumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { scheme, colours } = useAppTheme();
  const locale = useServices().adapters.deviceInfo.getLocaleSettings();

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    // The system's pickers offer neither an empty value nor a date before the minimum.
    if (!target.validity.valid) return;
    const pickedValue = new Date(
      mode === 'date' ? `${target.value}T12:00` : `2000-01-01T${target.value}`,
    );
    onChange(applyPickedValue(value, pickedValue, mode));
  }

  return (
    <View style={[styles.control, { backgroundColor: colours.fill }]}>
      <AppText aria-hidden>{formatPickerValue(value, mode, locale)}</AppText>
      <input
        required
        aria-label={label}
        type={mode}
        defaultValue={lightFormat(value, INPUT_FORMATS[mode])}
        min={minimumDate && lightFormat(minimumDate, INPUT_FORMATS[mode])}
        max={mode === 'date' ? '2100-12-31' : undefined}
        onChange={handleChange}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0, colorScheme: scheme }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radii.sm },
});
