import { createBlankNote, isNoteEmpty } from '../../domain/note/note';
import type { NoteSnapshot } from '../../domain/note/noteSnapshot';
import type { CoreServices } from '../coreServices';
import type { MediaService } from '../media/mediaService';
import { createEditorSession, type EditorSession } from './editorSession';

export interface EditorService {
  /** Resolves to null if the note does not exist and `isNew` is false. */
  openSession(noteId: string, options?: { isNew: boolean }): Promise<EditorSession | null>;
  /** Saves the draft and discards an empty note. A draft that fails to save stays until it saves. */
  closeSession(session: EditorSession): Promise<void>;
}

interface SessionEntry {
  session: EditorSession;
  /** A tablet can show one note in its pane and in a pushed screen. */
  viewCount: number;
  /** Null for a new note. */
  openedNote: NoteSnapshot | null;
}

export function createEditorService(
  dependencies: CoreServices & { media: MediaService },
): EditorService {
  const { notes, noteActions, noteOpener, media, privacy, toasts, deviceId, adapters } =
    dependencies;
  const entries = new Map<string, SessionEntry>();

  async function discardIfEmpty(noteId: string, openedNote: NoteSnapshot | null): Promise<void> {
    // Another device may still be writing a note that arrived empty, or that it emptied.
    if (openedNote && isNoteEmpty(openedNote)) return;
    if (media.recorder.store.getState().recording?.noteId === noteId) return;
    const note = await notes.getNote(noteId);
    if (note?.deviceId !== deviceId || note.state === 'trashed' || !isNoteEmpty(note)) return;
    // An older note goes to the trash, because its history can still hold text.
    await (openedNote === null
      ? noteActions.deleteForever([noteId])
      : noteActions.moveNotes([noteId], 'trashed'));
    toasts.showToast({ message: 'Empty note discarded', tone: 'info' });
  }

  return {
    async openSession(noteId, { isNew } = { isNew: false }) {
      const storedNote = await notes.getNote(noteId);
      const entry = entries.get(noteId);
      if (entry) {
        entry.viewCount += 1;
        return entry.session;
      }
      if (!storedNote && !isNew) return null;
      const session = createEditorSession(
        storedNote ?? createBlankNote(noteId, adapters.clock.now()),
        dependencies,
      );
      entries.set(noteId, { session, viewCount: 1, openedNote: storedNote });
      return session;
    },
    async closeSession(session) {
      const noteId = session.store.getState().note.id;
      session.moveTitleOverflow();
      const isSaved = await session.saveNow();
      const entry = entries.get(noteId);
      if (!entry) return;
      entry.viewCount -= 1;
      if (entry.viewCount > 0) return;
      privacy.lockNote(noteId);
      if (!isSaved) {
        toasts.showToast({
          message: 'A note has unsaved changes.',
          tone: 'error',
          action: { label: 'Open', run: () => noteOpener.openNote(noteId) },
        });
        return;
      }
      entries.delete(noteId);
      session.dispose();
      await discardIfEmpty(noteId, entry.openedNote);
    },
  };
}
