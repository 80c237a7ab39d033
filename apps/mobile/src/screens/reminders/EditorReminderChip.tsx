import type { ReactElement } from 'react';

import { AppPressable } from '../../components/AppPressable';
import type { NoteSnapshot } from '../../domain/note/noteSnapshot';
import { getActiveReminders } from '../../domain/reminder/activeReminders';
import { spacing } from '../../theme/tokens';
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
      hitSlop={{ top: spacing.md, bottom: spacing.md }}
      onPress={onPress}
    >
      <ReminderChip reminders={reminders} palette={notePalettes[note.colour]} />
    </AppPressable>
  );
}
