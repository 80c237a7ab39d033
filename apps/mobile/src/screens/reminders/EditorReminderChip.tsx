import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import type { NoteSnapshot } from '../../domain/note/noteSnapshot';
import { getActiveReminders } from '../../domain/reminder/activeReminders';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { ReminderChip } from './ReminderChip';

interface EditorReminderChipProps {
  note: NoteSnapshot;
  onPress(): void;
}

export function EditorReminderChip({
  note,
  onPress,
}: EditorReminderChipProps): ReactElement | null {
  const { notePalettes } = useAppTheme();
  const reminders = getActiveReminders(note);
  if (reminders.length === 0) return null;
  return (
    <AppPressable
      accessibilityHint="Opens this note’s reminders"
      style={styles.target}
      onPress={onPress}
    >
      <ReminderChip reminders={reminders} palette={notePalettes[note.colour]} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
