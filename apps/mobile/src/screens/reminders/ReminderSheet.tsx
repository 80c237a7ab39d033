import { type ReactElement, useState } from 'react';

import { AppSheet } from '../../components/AppSheet';
import type { Reminder } from '../../domain/note/noteSnapshot';
import type { ReminderSchedule } from '../../domain/reminder/occurrences';
import { getDefaultReminderTime } from '../../domain/reminder/quickChoices';
import { getConfirmationMessage } from '../../domain/reminder/reminderDisplay';
import { getScheduleError } from '../../domain/reminder/reminderEdits';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import type { NoteSheetProps } from '../editor/noteSheetProps';
import { NoteReminderList } from './NoteReminderList';
import { QuickChoiceSection } from './QuickChoiceSection';
import { ReminderForm } from './ReminderForm';
import { useReminderClock } from './useReminderClock';

interface FormState {
  title: string;
  reminderId: string;
  initialSchedule: ReminderSchedule;
}

export function ReminderSheet(props: NoteSheetProps): ReactElement | null {
  return props.isOpen ? <OpenReminderSheet {...props} /> : null;
}

function OpenReminderSheet({ note, onClose }: NoteSheetProps): ReactElement {
  const { reminders, toasts, adapters } = useServices();
  const runAction = useActionRunner();
  const { now, locale } = useReminderClock();
  // One id per opening, so that a double tap adds one reminder.
  const [newReminderId] = useState(() => adapters.generateId());
  const [form, setForm] = useState<FormState | null>(null);
  const defaultSchedule: ReminderSchedule = {
    fireAt: getDefaultReminderTime(now, now),
    repeat: 'none',
  };

  function saveReminder(schedule: ReminderSchedule, reminderId: string): void {
    runAction(async () => {
      await reminders.saveReminder(note.id, schedule, reminderId);
      adapters.haptics.playSelection();
      toasts.showToast({ message: getConfirmationMessage(schedule, now, locale) });
      onClose();
    }, 'The reminder couldn’t be saved. Please try again.');
  }

  function editReminder(reminder: Reminder): void {
    const initialSchedule = getScheduleError(reminder, now) === null ? reminder : defaultSchedule;
    setForm({ title: 'Edit reminder', reminderId: reminder.id, initialSchedule });
  }

  return (
    <AppSheet isOpen title={form?.title ?? 'Reminders'} onClose={onClose}>
      {form ? (
        <ReminderForm
          initialSchedule={form.initialSchedule}
          onSave={(schedule) => saveReminder(schedule, form.reminderId)}
          onCancel={() => setForm(null)}
        />
      ) : (
        <>
          <NoteReminderList note={note} onEdit={editReminder} />
          <QuickChoiceSection
            onSelectTime={(fireAt) => saveReminder({ fireAt, repeat: 'none' }, newReminderId)}
            onOpenForm={() =>
              setForm({
                title: 'New reminder',
                reminderId: newReminderId,
                initialSchedule: defaultSchedule,
              })
            }
          />
        </>
      )}
    </AppSheet>
  );
}
