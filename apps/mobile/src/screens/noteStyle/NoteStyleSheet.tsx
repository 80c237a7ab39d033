import type { NoteSheetProps } from '../editor/noteSheetProps';

export function NoteStyleSheet(_props: NoteSheetProps): null {
  return null;
}
