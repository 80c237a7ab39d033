import { useStore } from 'zustand';

import type { NoteSnapshot } from '../../domain/note/noteSnapshot';
import { useServices } from '../../hooks/useServices';

export function useIsNoteLocked(note?: Pick<NoteSnapshot, 'id' | 'isPrivate'>): boolean {
  return useStore(
    useServices().privacy.store,
    ({ unlockedNoteIds }) => note?.isPrivate === true && !unlockedNoteIds.includes(note.id),
  );
}
