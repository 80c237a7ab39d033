import type { ReactElement } from 'react';

import { GroupedSection } from '../../components/GroupedSection';
import type { NoteSnapshot, Reminder } from '../../domain/note/noteSnapshot';
import { listReminderTimings, listSuggestions } from '../../domain/reminder/reminderDisplay';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { NotificationsOffBanner, useAreNotificationsDenied } from './NotificationsOffBanner';
import { ScheduledReminderRow } from './ScheduledReminderRow';
import { SuggestionRow } from './SuggestionRow';

interface NoteReminderListProps {
  note: NoteSnapshot;
  onEdit?(reminder: Reminder): void;
}

/** A note's suggestions and scheduled reminders, as groups for the body of a sheet. */
export function NoteReminderList({ note, onEdit }: NoteReminderListProps): ReactElement {
  const now = useCurrentMinute();
  const areNotificationsDenied = useAreNotificationsDenied();
  const sections = [
    {
      heading: 'Suggested from this note',
      Row: SuggestionRow,
      timings: listSuggestions(note.reminders, now),
    },
    {
      heading: 'Scheduled',
      Row: ScheduledReminderRow,
      timings: listReminderTimings(note.reminders, 'scheduled', now),
    },
  ].filter(({ timings }) => timings.length > 0);
  return (
    <>
      {areNotificationsDenied && <NotificationsOffBanner />}
      {sections.map(({ heading, Row, timings }) => (
        <GroupedSection key={heading} heading={heading}>
          {timings.map((timing) => (
            <Row
              key={timing.reminder.id}
              noteId={note.id}
              timing={timing}
              onPress={onEdit && (() => onEdit(timing.reminder))}
            />
          ))}
        </GroupedSection>
      ))}
    </>
  );
}
