export function NoteListScreen(): null {
  return null;
}
