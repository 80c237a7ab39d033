import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import type { EditorSession } from '../../services/editor/editorSession';

type SessionState =
  { status: 'loading' | 'missing' | 'failed' } | { status: 'open'; session: EditorSession };

/** Opens the note's session, and closes it on unmount, which saves the draft. */
export function useEditorSession(noteId: string, isNew: boolean): SessionState & { retry(): void } {
  const { editor, adapters } = useServices();
  const [state, setState] = useState<SessionState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const openedSession = editor.openSession(noteId, { isNew }).then(
      (session) => {
        setState(session ? { status: 'open', session } : { status: 'missing' });
        return session;
      },
      (error: unknown) => {
        adapters.reportError(error);
        setState({ status: 'failed' });
        return null;
      },
    );
    return () => {
      openedSession
        .then((session) => session && editor.closeSession(session))
        .catch(adapters.reportError);
    };
  }, [noteId, isNew, attemptCount, editor, adapters]);

  return { ...state, retry: () => setAttemptCount((count) => count + 1) };
}
