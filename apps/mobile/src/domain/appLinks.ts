export const APP_LINK_PREFIX = 'inkfold://';
export const NEW_NOTE_LINK = `${APP_LINK_PREFIX}new`;
export const CALENDAR_LINK = `${APP_LINK_PREFIX}calendar`;

export function getNoteLink(noteId: string): string {
  return `${APP_LINK_PREFIX}note/${noteId}`;
}

export function getWidgetNoteChooserLink(widgetId: number): string {
  return `${APP_LINK_PREFIX}widgets/${widgetId}`;
}
