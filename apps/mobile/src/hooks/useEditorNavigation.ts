import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useServices } from './useServices';
import { type EditorTarget, useSplitViewControls } from './useSplitView';

export interface EditorNavigation {
  openNote(noteId: string): void;
  openNewNote(): void;
}

/** Opens the editor beside the tabs in a wide window, and as its own screen otherwise. */
export function useEditorNavigation(): EditorNavigation {
  const navigation = useNavigation();
  const splitView = useSplitViewControls();
  const { generateId } = useServices().adapters;
  return useMemo(() => {
    function openEditor(target: EditorTarget): void {
      if (splitView?.isWide) splitView.openPane(target);
      else navigation.navigate('Editor', target);
    }
    return {
      openNote: (noteId) => openEditor({ noteId }),
      openNewNote: () => openEditor({ noteId: generateId(), isNew: true }),
    };
  }, [navigation, splitView, generateId]);
}
