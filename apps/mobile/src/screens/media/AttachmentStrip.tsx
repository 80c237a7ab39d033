import type { NoteSnapshot } from '../../domain/note/noteSnapshot';

export function AttachmentStrip(_props: { note: NoteSnapshot; isReadOnly: boolean }): null {
  return null;
}
