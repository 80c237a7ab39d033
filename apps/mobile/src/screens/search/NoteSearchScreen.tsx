export function NoteSearchScreen(): null {
  return null;
}
