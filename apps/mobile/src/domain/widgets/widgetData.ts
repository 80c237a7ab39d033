import type { Timestamp } from '../note/noteSnapshot';
import type { NoteColour } from '../note/noteStyle';

export const REMINDER_WIDGET_TYPES = ['remindersDay', 'remindersWeek', 'remindersMonth'] as const;
export const WIDGET_TYPES = ['pinned', 'recent', ...REMINDER_WIDGET_TYPES] as const;

export type ReminderWidgetType = (typeof REMINDER_WIDGET_TYPES)[number];
export type WidgetType = (typeof WIDGET_TYPES)[number];

export interface WidgetMessage {
  icon: 'note' | 'lock' | 'bell';
  title: string;
  detail: string;
}

export interface WidgetRow {
  link: string;
  colour: NoteColour;
  title: string;
  detail: string;
}

export interface MessageWidgetData {
  layout: 'message';
  link: string;
  colour: NoteColour;
  message: WidgetMessage;
}

export interface NoteWidgetData {
  layout: 'note';
  link: string;
  colour: NoteColour;
  title: string;
  text: string;
  items: { text: string; done: boolean }[];
  /** Includes the items that `items` leaves out. */
  totalCount: number;
  /** "3/5", or empty if the note is no checklist. */
  progressLabel: string;
}

export interface ListWidgetData {
  layout: 'list';
  link: string;
  title: string;
  caption: string;
  /** Empty if the widget has no "+" button. */
  newNoteLink: string;
  rows: WidgetRow[];
  /** Includes the rows that `rows` leaves out. */
  totalCount: number;
  emptyMessage: WidgetMessage;
}

/** What a widget shows on either platform. It holds no null, which iOS cannot store in widget props. */
export type WidgetData = MessageWidgetData | NoteWidgetData | ListWidgetData;

export interface WidgetTimelineEntry {
  startTime: Timestamp;
  data: WidgetData;
}

/** In ascending order of time; the first entry is the current one. */
export type WidgetTimeline = [WidgetTimelineEntry, ...WidgetTimelineEntry[]];
