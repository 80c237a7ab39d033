import type { NoteSnapshot } from '../../domain/note/noteSnapshot';

export function EditorReminderChip(_props: { note: NoteSnapshot; onPress(): void }): null {
  return null;
}
