import { lightFormat } from 'date-fns/lightFormat';
import type { ChangeEvent, ReactElement } from 'react';

import { applyPickedValue } from '../../../src/domain/reminder/pickedTime';
import type { DateTimePickerProps } from '../../../src/platform/nativeViews';
import { radii, spacing, textVariants } from '../../../src/theme/tokens';
import { useAppTheme } from '../../../src/theme/useAppTheme';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function PreviewDateTimePicker({
  label,
  mode,
  value,
  minimumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { scheme, colours } = useAppTheme();

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    // The system's pickers offer neither an empty value nor a date before the minimum.
    if (!target.validity.valid) return;
    const pickedValue = new Date(
      mode === 'date' ? `${target.value}T12:00` : `2000-01-01T${target.value}`,
    );
    onChange(applyPickedValue(value, pickedValue, mode));
  }

  return (
    <input
      required
      aria-label={label}
      type={mode}
      defaultValue={lightFormat(value, INPUT_FORMATS[mode])}
      min={minimumDate && lightFormat(minimumDate, INPUT_FORMATS[mode])}
      max={mode === 'date' ? '2100-12-31' : undefined}
      onChange={handleChange}
      style={{
        height: 36,
        padding: `0 ${spacing.md}px`,
        border: 'none',
        borderRadius: radii.sm,
        background: colours.fill,
        color: colours.text,
        colorScheme: scheme,
        fontFamily: 'inherit',
        fontSize: textVariants.body.fontSize,
      }}
    />
  );
}
