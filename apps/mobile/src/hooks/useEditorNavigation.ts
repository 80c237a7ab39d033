import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useServices } from './useServices';

export interface EditorNavigation {
  openNote(noteId: string): void;
  openNewNote(): void;
}

export function useEditorNavigation(): EditorNavigation {
  const navigation = useNavigation();
  const { generateId } = useServices().adapters;
  return useMemo(
    () => ({
      openNote: (noteId) => navigation.navigate('Editor', { noteId }),
      openNewNote: () => navigation.navigate('Editor', { noteId: generateId(), isNew: true }),
    }),
    [navigation, generateId],
  );
}
