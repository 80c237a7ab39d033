import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { NotePreview } from '../domain/note/notePreview';
import { createNotePager, type NotePagerState, type PageLoader } from '../stores/notePager';
import { useServices } from './useServices';

export interface PagedNotes<Note> extends NotePagerState<Note> {
  reload(): void;
  loadNextPage(): void;
}

/** Keeps a screen's pages of notes current while the screen has focus. Memoize `loadPage`. */
export function usePagedNotes<Note extends NotePreview>(
  loadPage: PageLoader<Note>,
): PagedNotes<Note> {
  const { notes, adapters } = useServices();
  const isFocused = useIsFocused();
  const [pager] = useState(() => createNotePager<Note>(adapters.reportError));
  const reload = useCallback(() => void pager.refresh(loadPage), [pager, loadPage]);

  useEffect(() => {
    if (!isFocused) return undefined;
    reload();
    return notes.subscribe(reload);
  }, [isFocused, notes, reload]);

  return { ...useStore(pager.store), reload, loadNextPage: () => void pager.loadNextPage() };
}
