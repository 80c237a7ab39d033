import type { NoteSheetProps } from '../editor/noteSheetProps';

export function RecorderSheet(_props: NoteSheetProps): null {
  return null;
}
