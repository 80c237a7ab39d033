import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../navigation/routes';
import { EditorPane } from './EditorPane';

export function EditorScreen({ route, navigation }: RootScreenProps<'Editor'>): ReactElement {
  const { noteId, isNew } = route.params;

  function closeScreen(): void {
    // A second tap on Back, made while the draft saves, must not close the screen below too.
    if (navigation.isFocused()) navigation.goBack();
  }

  // A link's query parameters are strings, so a link cannot create a note with an id of its choice.
  return <EditorPane key={noteId} noteId={noteId} isNew={isNew === true} onClose={closeScreen} />;
}
