import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { getMonthRange } from '../../domain/calendar/monthGrid';
import type { Timestamp } from '../../domain/note/noteSnapshot';
import { useNoteQuery } from '../../hooks/useNoteQuery';
import { useServices } from '../../hooks/useServices';
import type { CalendarItem, MonthMarkers } from '../../services/reminders/reminderQueries';

const NOTE_PAGE_SIZE = 100;

interface CalendarData {
  /** Undefined until the first load ends, like `items`. */
  markers: MonthMarkers | undefined;
  items: CalendarItem[] | undefined;
  hasFailed: boolean;
  loadMoreItems(): void;
  reloadData(): void;
}

export function useCalendarData(day: Timestamp): CalendarData {
  const { reminders } = useServices();
  const isFocused = useIsFocused();
  const monthStart = getMonthRange(day).start;
  const [pagination, setPagination] = useState({ day, noteLimit: NOTE_PAGE_SIZE });
  const noteLimit = pagination.day === day ? pagination.noteLimit : NOTE_PAGE_SIZE;

  const loadMarkers = useCallback(
    () => reminders.getMonthMarkers(monthStart),
    [reminders, monthStart],
  );
  const loadItems = useCallback(
    () => reminders.listDayItems(day, noteLimit),
    [reminders, day, noteLimit],
  );
  const markers = useNoteQuery(loadMarkers, isFocused);
  const items = useNoteQuery(loadItems, isFocused);

  return {
    markers: markers.data,
    items: items.data,
    hasFailed: markers.hasFailed || items.hasFailed,
    loadMoreItems() {
      const noteCount = items.data?.filter(({ reminder }) => reminder === null).length;
      if (noteCount === noteLimit) setPagination({ day, noteLimit: noteLimit + NOTE_PAGE_SIZE });
    },
    reloadData() {
      markers.reload();
      items.reload();
    },
  };
}
