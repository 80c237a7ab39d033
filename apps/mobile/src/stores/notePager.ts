import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PageRange } from '../database/notes/noteQueries';
import type { NotePreview } from '../domain/note/notePreview';
import { createCoalescedTask } from '../domain/utils/coalescedTask';
import type { ErrorReporter } from '../platform/coreAdapters';

export const NOTE_PAGE_SIZE = 20;

export type PageLoader<Note> = (range: PageRange) => Promise<Note[]>;

export interface NotePagerState<Note> {
  /** Undefined until the first page has loaded. The previous notes stay during a reload. */
  notes: Note[] | undefined;
  hasMore: boolean;
  hasFailed: boolean;
}

export interface NotePager<Note> {
  store: StoreApi<NotePagerState<Note>>;
  /** Reloads the loaded pages; with a different `loadPage`, loads only its first page. */
  refresh(loadPage: PageLoader<Note>): Promise<void>;
  loadNextPage(): Promise<void>;
}

export function createNotePager<Note extends NotePreview>(
  reportError: ErrorReporter,
): NotePager<Note> {
  const store = createStore<NotePagerState<Note>>(() => ({
    notes: undefined,
    hasMore: false,
    hasFailed: false,
  }));
  let currentLoader: PageLoader<Note> | null = null;
  let requestedCount = NOTE_PAGE_SIZE;
  let isStale = false;

  const loadRequestedNotes = createCoalescedTask(async () => {
    const loadPage = currentLoader;
    const loadedNotes = store.getState().notes ?? [];
    const keptNotes = isStale ? [] : loadedNotes;
    const limit = requestedCount - keptNotes.length;
    if (!loadPage || limit === 0) return;
    isStale = false;
    try {
      // The extra row shows whether another page exists.
      const rows = await loadPage({ offset: keptNotes.length, limit: limit + 1 });
      // A write during the query can shift offsets; the refresh that it queued loads this page.
      if (loadPage !== currentLoader || (isStale && keptNotes.length > 0)) return;
      const notes = [...keptNotes, ...reuseUnchangedNotes(rows.slice(0, limit), loadedNotes)];
      store.setState({ notes, hasMore: rows.length > limit, hasFailed: false });
    } catch (error) {
      reportError(error);
      isStale = true;
      store.setState({ hasFailed: true });
    }
  });

  return {
    store,
    refresh(loadPage) {
      if (loadPage !== currentLoader) requestedCount = NOTE_PAGE_SIZE;
      currentLoader = loadPage;
      isStale = true;
      return loadRequestedNotes();
    },
    async loadNextPage() {
      const { notes = [], hasMore } = store.getState();
      if (!hasMore) return;
      requestedCount = notes.length + NOTE_PAGE_SIZE;
      await loadRequestedNotes();
    },
  };
}

/** An unchanged note keeps its object identity, so its memoized card does not render again. */
function reuseUnchangedNotes<Note extends NotePreview>(
  notes: Note[],
  previousNotes: Note[],
): Note[] {
  const previousById = new Map(previousNotes.map((note) => [note.id, note]));
  return notes.map((note) => {
    const previous = previousById.get(note.id);
    return previous && isEqual(previous, note) ? previous : note;
  });
}
