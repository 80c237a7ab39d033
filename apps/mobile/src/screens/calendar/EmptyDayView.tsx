import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ButtonAction } from '../../components/AppButton';
import { Banner } from '../../components/Banner';
import { EmptyListView } from '../../components/EmptyListView';
import { CalendarDaysIcon } from '../../components/icons';
import { deriveId } from '../../domain/deriveId';
import type { Timestamp } from '../../domain/note/noteSnapshot';
import { getDefaultReminderTime } from '../../domain/reminder/quickChoices';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useEditorNavigation } from '../../hooks/useEditorNavigation';
import { useServices } from '../../hooks/useServices';

const EMPTY_DAY_MESSAGE = 'Nothing on this day';
/** In a shorter window, the illustration would push the message and its action off the screen. */
const ILLUSTRATION_MIN_WINDOW_HEIGHT = 830;

export function EmptyDayView({ day, today }: { day: Timestamp; today: Timestamp }): ReactElement {
  const { reminders, adapters } = useServices();
  const { openNote, openNewNote } = useEditorNavigation();
  const runAction = useActionRunner();
  const { height, fontScale } = useWindowDimensions();
  // A double tap writes one note, because the id changes only when the user returns to the calendar.
  const [noteId, setNoteId] = useState(() => adapters.generateId());
  useFocusEffect(useCallback(() => setNoteId(adapters.generateId()), [adapters]));

  async function createNoteWithReminder(): Promise<void> {
    const fireAt = getDefaultReminderTime(day, adapters.clock.now());
    await reminders.saveReminder(noteId, { fireAt, repeat: 'none' }, deriveId(noteId));
    openNote(noteId);
  }

  function getAction(): ButtonAction | undefined {
    if (day < today) return undefined;
    if (day === today) return { label: 'Write a note', onPress: openNewNote };
    return { label: 'Add a reminder', onPress: () => runAction(createNoteWithReminder) };
  }

  return height >= ILLUSTRATION_MIN_WINDOW_HEIGHT * fontScale ? (
    <EmptyListView icon={CalendarDaysIcon} title={EMPTY_DAY_MESSAGE} action={getAction()} />
  ) : (
    <Banner icon={CalendarDaysIcon} message={EMPTY_DAY_MESSAGE} action={getAction()} />
  );
}
