import type { NoteSheetProps } from '../editor/noteSheetProps';

export function AttachSheet(_props: NoteSheetProps): null {
  return null;
}
