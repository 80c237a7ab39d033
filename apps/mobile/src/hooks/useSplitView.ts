import { createContext, useContext } from 'react';

import type { RootRouteParams } from '../navigation/routes';

export type EditorTarget = RootRouteParams['Editor'];

export interface SplitViewControls {
  /** True if the window is wide enough for the editor to open beside the tabs. */
  isWide: boolean;
  openPane(target: EditorTarget): void;
  closePane(): void;
}

/** Null on screens that cover the tabs. */
export const SplitViewControlsContext = createContext<SplitViewControls | null>(null);

/** Separate from the controls, so that opening a note does not change every card's callback. */
export const PaneNoteIdContext = createContext<string | null>(null);

export function useSplitViewControls(): SplitViewControls | null {
  return useContext(SplitViewControlsContext);
}

export function usePaneNoteId(): string | null {
  return useContext(PaneNoteIdContext);
}
