import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import {
  APP_LINK_PREFIX,
  CALENDAR_LINK,
  getNoteLink,
  getWidgetNoteChooserLink,
  NEW_NOTE_LINK,
} from '../appLinks';
import { formatClockTime, formatRelativeDateTime, type LocaleSettings } from '../dateFormat';
import { buildNotePreview, getPreviewHeading, type NotePreview } from '../note/notePreview';
import type { NoteSnapshot, Timestamp } from '../note/noteSnapshot';
import type { ReminderOccurrence, TimeRange } from '../reminder/occurrences';
import { describeNoteContent } from '../reminder/reminderDisplay';
import type { ReminderWidgetType, WidgetData, WidgetRow } from './widgetData';

export const RECENT_NOTE_COUNT = 10;
const PINNED_NOTE_LIMITS = { excerptLength: 1500, itemCount: 40 };

export interface PinnedSource {
  type: 'pinned';
  widgetId: number;
  /** Null until the user chooses a note. */
  noteId: string | null;
  /** Null if the note is trashed or deleted. */
  note: NoteSnapshot | null;
}

interface ReminderSource {
  type: ReminderWidgetType;
  /** In time order. Those outside the widget's period are ignored. */
  occurrences: ReminderOccurrence[];
  maxRowCount: number;
}

export type WidgetSource = PinnedSource | { type: 'recent'; notes: NotePreview[] } | ReminderSource;

const PERIOD_TITLES: Record<ReminderWidgetType, string> = {
  remindersDay: 'Today',
  remindersWeek: 'This week',
  remindersMonth: 'This month',
};

/** Returns what a widget shows on the day of `now`, on Android and on iOS. */
export function buildWidgetData(
  source: WidgetSource,
  now: Timestamp,
  locale: LocaleSettings,
): WidgetData {
  if (source.type === 'pinned') return buildPinnedData(source);
  if (source.type === 'recent') return buildRecentData(source.notes);
  return buildReminderData(source, now, locale);
}

/** From the start of the day of `now` to the end of that day, week or month. */
export function getReminderPeriod(
  type: ReminderWidgetType,
  now: Timestamp,
  { firstWeekday }: LocaleSettings,
): TimeRange {
  const periodEnds = {
    remindersDay: addDays(startOfDay(now), 1),
    remindersWeek: addWeeks(startOfWeek(now, { weekStartsOn: firstWeekday }), 1),
    remindersMonth: addMonths(startOfMonth(now), 1),
  };
  return { start: startOfDay(now).getTime(), end: periodEnds[type].getTime() };
}

function buildPinnedData({ widgetId, noteId, note }: PinnedSource): WidgetData {
  if (note === null) {
    const text =
      noteId === null
        ? { title: 'Choose a note', detail: 'Tap to pick the note to show here.' }
        : { title: 'Note unavailable', detail: 'Tap to choose another note.' };
    return {
      layout: 'message',
      link: getWidgetNoteChooserLink(widgetId),
      colour: 'white',
      message: { icon: 'note', ...text },
    };
  }

  const preview = buildNotePreview(note, PINNED_NOTE_LIMITS);
  const { title, excerpt, checklist, colour } = preview;
  const link = getNoteLink(preview.id);
  if (preview.isPrivate) {
    return {
      layout: 'message',
      link,
      colour,
      message: { icon: 'lock', title, detail: 'Tap to unlock.' },
    };
  }
  const defaultTitle = checklist ? 'Checklist' : excerpt === '' ? getPreviewHeading(preview) : '';
  return {
    layout: 'note',
    link,
    colour,
    title: title || defaultTitle,
    text: checklist ? '' : excerpt,
    items: checklist?.items ?? [],
    totalCount: checklist?.totalCount ?? 0,
    progressLabel: checklist ? `${checklist.doneCount}/${checklist.totalCount}` : '',
  };
}

function buildRecentData(notes: NotePreview[]): WidgetData {
  return {
    layout: 'list',
    link: APP_LINK_PREFIX,
    title: 'Recent',
    caption: '',
    newNoteLink: NEW_NOTE_LINK,
    rows: notes.map((note) => buildRow(note, describeNoteContent(note) ?? '')),
    totalCount: notes.length,
    emptyMessage: { icon: 'note', title: 'No notes yet', detail: 'Tap + to write one.' },
  };
}

function buildReminderData(
  { type, occurrences, maxRowCount }: ReminderSource,
  now: Timestamp,
  locale: LocaleSettings,
): WidgetData {
  const period = getReminderPeriod(type, now, locale);
  const periodOccurrences = occurrences.filter(
    ({ time }) => time >= period.start && time < period.end,
  );
  const rows = periodOccurrences
    .slice(0, maxRowCount)
    .map(({ time, note }) =>
      buildRow(
        note,
        type === 'remindersDay'
          ? formatClockTime(time, locale)
          : formatRelativeDateTime(time, now, locale),
      ),
    );
  const title = PERIOD_TITLES[type];
  return {
    layout: 'list',
    link: CALENDAR_LINK,
    title,
    caption: formatPeriod(type, period, locale),
    newNoteLink: '',
    rows,
    totalCount: periodOccurrences.length,
    emptyMessage: {
      icon: 'bell',
      title: 'No reminders',
      detail: `Nothing is due ${title.toLowerCase()}.`,
    },
  };
}

function formatPeriod(
  type: ReminderWidgetType,
  { start, end }: TimeRange,
  { languageTag }: LocaleSettings,
): string {
  if (type === 'remindersMonth')
    return new Date(start).toLocaleDateString(languageTag, { month: 'long' });
  const lastDay = new Date(end - 1).toLocaleDateString(languageTag, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });
  return type === 'remindersDay' ? lastDay : `Until ${lastDay}`;
}

function buildRow(note: NotePreview, detail: string): WidgetRow {
  return {
    link: getNoteLink(note.id),
    colour: note.colour,
    title: getPreviewHeading(note),
    detail,
  };
}
