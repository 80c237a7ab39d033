import type { NoteSheetProps } from '../editor/noteSheetProps';

export function NoteTagsSheet(_props: NoteSheetProps): null {
  return null;
}
