import type { ReactElement } from 'react';

import type { NoteSnapshot } from '../../domain/note/noteSnapshot';
import { HistorySheet } from '../history/HistorySheet';
import { MagicSheet } from '../magic/MagicSheet';
import { AttachSheet } from '../media/AttachSheet';
import { NoteStyleSheet } from '../noteStyle/NoteStyleSheet';
import { RecorderSheet } from '../recorder/RecorderSheet';
import { ReminderSheet } from '../reminders/ReminderSheet';
import { NoteTagsSheet } from '../tags/NoteTagsSheet';

const SHEETS = {
  attach: AttachSheet,
  record: RecorderSheet,
  magic: MagicSheet,
  reminder: ReminderSheet,
  tags: NoteTagsSheet,
  style: NoteStyleSheet,
  history: HistorySheet,
};

export type EditorSheetName = keyof typeof SHEETS;

interface EditorSheetsProps {
  note: NoteSnapshot;
  openSheetName: EditorSheetName | null;
  onClose(): void;
}

export function EditorSheets({ note, openSheetName, onClose }: EditorSheetsProps): ReactElement[] {
  return Object.entries(SHEETS).map(([name, Sheet]) => (
    <Sheet key={name} note={note} isOpen={name === openSheetName} onClose={onClose} />
  ));
}
