import { type ReactElement, useEffect } from 'react';

import { EmptyListView } from '../../components/EmptyListView';
import { LockIcon } from '../../components/icons';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';

interface LockedNoteViewProps {
  noteId: string;
  shouldPromptOnMount: boolean;
}

export function LockedNoteView({ noteId, shouldPromptOnMount }: LockedNoteViewProps): ReactElement {
  const { privacy } = useServices();
  const runAction = useActionRunner();

  useEffect(() => {
    if (shouldPromptOnMount) runAction(() => privacy.unlockNote(noteId));
  }, [shouldPromptOnMount, noteId, privacy, runAction]);

  return (
    <EmptyListView
      icon={LockIcon}
      swatch="purple"
      title="This note is private"
      message="Unlock it with your face, fingerprint or passcode."
      action={{ label: 'Unlock', onPress: () => runAction(() => privacy.unlockNote(noteId)) }}
    />
  );
}
