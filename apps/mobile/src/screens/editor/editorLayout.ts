/** The distance from the pane's edge to the title, the body and the checklist. */
export const EDITOR_TEXT_INSET = 20;
