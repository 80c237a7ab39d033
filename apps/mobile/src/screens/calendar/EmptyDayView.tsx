import type { ReactElement } from 'react';

import { EmptyListView } from '../../components/EmptyListView';
import { CalendarDaysIcon } from '../../components/icons';
import type { Timestamp } from '../../domain/note/noteSnapshot';
import { getDefaultReminderTime } from '../../domain/reminder/quickChoices';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useEditorNavigation } from '../../hooks/useEditorNavigation';
import { useServices } from '../../hooks/useServices';

export function EmptyDayView({ day, today }: { day: Timestamp; today: Timestamp }): ReactElement {
  const { reminders, adapters } = useServices();
  const { openNote, openNewNote } = useEditorNavigation();
  const runAction = useActionRunner();

  async function createNoteWithReminder(): Promise<void> {
    const noteId = adapters.generateId();
    await reminders.saveReminder(noteId, {
      fireAt: getDefaultReminderTime(day, adapters.clock.now()),
      repeat: 'none',
    });
    openNote(noteId);
  }

  const action =
    day > today
      ? { label: 'Add a reminder', onPress: () => runAction(createNoteWithReminder) }
      : { label: 'Write a note', onPress: openNewNote };
  return (
    <EmptyListView
      icon={CalendarDaysIcon}
      title="Nothing on this day"
      action={day >= today ? action : undefined}
    />
  );
}
