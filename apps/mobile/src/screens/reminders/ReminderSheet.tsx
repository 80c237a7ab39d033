import type { NoteSheetProps } from '../editor/noteSheetProps';

export function ReminderSheet(_props: NoteSheetProps): null {
  return null;
}
