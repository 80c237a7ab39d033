import type { NoteSnapshot } from '../../domain/note/noteSnapshot';

export function ReminderBanner(_props: { note: NoteSnapshot; onOpenSheet(): void }): null {
  return null;
}
