import { startOfDay } from 'date-fns/startOfDay';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { Banner } from '../../components/Banner';
import { GroupedSection } from '../../components/GroupedSection';
import { CalendarIcon, ClockIcon } from '../../components/icons';
import { SegmentedControl, type SegmentOption } from '../../components/SegmentedControl';
import type { ReminderRepeat } from '../../domain/note/noteSnapshot';
import type { ReminderSchedule } from '../../domain/reminder/occurrences';
import { describeSchedule } from '../../domain/reminder/reminderDisplay';
import { getScheduleError } from '../../domain/reminder/reminderEdits';
import { spacing } from '../../theme/tokens';
import { PickerRow } from './PickerRow';
import { useReminderClock } from './useReminderClock';

const REPEAT_OPTIONS: SegmentOption<ReminderRepeat>[] = [
  { value: 'none', label: 'None' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
];

interface ReminderFormProps {
  initialSchedule: ReminderSchedule;
  onSave(schedule: ReminderSchedule): void;
  onCancel(): void;
}

export function ReminderForm({
  initialSchedule,
  onSave,
  onCancel,
}: ReminderFormProps): ReactElement {
  const { now, locale } = useReminderClock();
  const [date, setDate] = useState(() => new Date(initialSchedule.fireAt));
  const [repeat, setRepeat] = useState(initialSchedule.repeat);
  const schedule = { fireAt: date.getTime(), repeat };
  const errorMessage = getScheduleError(schedule, now);
  // A repeating reminder can have started in the past, and a picker cannot show a date below its minimum.
  const minimumDate = startOfDay(Math.min(now, initialSchedule.fireAt));
  return (
    <>
      <GroupedSection>
        <PickerRow
          icon={CalendarIcon}
          label={repeat === 'none' ? 'Date' : 'Starts'}
          mode="date"
          value={date}
          minimumDate={minimumDate}
          onChange={setDate}
        />
        <PickerRow icon={ClockIcon} label="Time" mode="time" value={date} onChange={setDate} />
      </GroupedSection>
      {errorMessage !== null && <Banner tone="error" message={errorMessage} />}
      <GroupedSection heading="Repeat" footer={describeSchedule(schedule, locale)}>
        <SegmentedControl
          label="Repeat"
          options={REPEAT_OPTIONS}
          value={repeat}
          onChange={setRepeat}
        />
      </GroupedSection>
      <View style={styles.buttons}>
        <AppButton variant="secondary" label="Cancel" onPress={onCancel} style={styles.button} />
        <AppButton
          label="Save"
          disabled={errorMessage !== null}
          onPress={() => onSave(schedule)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.xs },
  button: { flex: 1 },
});
