import { millisecondsInDay } from 'date-fns/constants';

import { createDocument, getPlainText } from '../richText/richText';
import { TRASH_RETENTION_DAYS } from './noteLimits';
import type { NoteLifecycleState, NoteSnapshot, NoteText, Timestamp } from './noteSnapshot';

/** The first save sets `deviceId` and raises `version` to 1. */
export function createBlankNote(id: string, now: Timestamp): NoteSnapshot {
  return {
    id,
    title: '',
    body: createDocument(),
    isChecklist: false,
    checklistItems: [],
    conversionId: null,
    colour: 'white',
    shape: 'rounded',
    pattern: 'none',
    state: 'active',
    trashedAt: null,
    isPinned: false,
    isPrivate: false,
    createdAt: now,
    updatedAt: now,
    deviceId: '',
    version: 0,
    tags: [],
    reminders: [],
    attachments: [],
    aiResults: [],
  };
}

export function getNoteText(note: NoteText): NoteText {
  const { title, body, isChecklist, checklistItems, conversionId } = note;
  return { title, body, isChecklist, checklistItems, conversionId };
}

/** Returns the body, or the items of a checklist, as lines of plain text. */
export function getContentText(note: NoteText): string {
  return note.isChecklist
    ? note.checklistItems.map((item) => item.text).join('\n')
    : getPlainText(note.body);
}

export function isTextBlank(note: NoteText): boolean {
  return note.title.trim() === '' && getContentText(note).trim() === '';
}

export function isNoteEmpty(note: NoteSnapshot): boolean {
  return (
    isTextBlank(note) &&
    note.attachments.length === 0 &&
    !note.reminders.some((reminder) => reminder.status === 'scheduled')
  );
}

export function setNoteState(
  note: NoteSnapshot,
  state: NoteLifecycleState,
  now: Timestamp,
): NoteSnapshot {
  if (note.state === state) return note;
  return { ...note, state, trashedAt: state === 'trashed' ? now : null };
}

export function getDaysUntilPurge(trashedAt: Timestamp, now: Timestamp): number {
  const elapsedDays = Math.floor(Math.max(0, now - trashedAt) / millisecondsInDay);
  return Math.max(0, TRASH_RETENTION_DAYS - elapsedDays);
}
