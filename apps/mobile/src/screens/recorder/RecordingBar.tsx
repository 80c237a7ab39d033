export function RecordingBar(_props: { onExpand(noteId: string): void }): null {
  return null;
}
