import { createStore, type StoreApi } from 'zustand/vanilla';

/** Lets a service open the editor. On a cold start the request waits until the navigator mounts. */
export interface NoteOpener {
  store: StoreApi<{ requestedNoteId: string | null }>;
  openNote(noteId: string): void;
  clearRequest(): void;
}

export function createNoteOpener(): NoteOpener {
  const store = createStore<{ requestedNoteId: string | null }>(() => ({ requestedNoteId: null }));
  return {
    store,
    openNote: (noteId) => store.setState({ requestedNoteId: noteId }),
    clearRequest: () => store.setState({ requestedNoteId: null }),
  };
}
