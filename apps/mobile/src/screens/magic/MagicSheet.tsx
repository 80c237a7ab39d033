import type { NoteSheetProps } from '../editor/noteSheetProps';

export function MagicSheet(_props: NoteSheetProps): null {
  return null;
}
