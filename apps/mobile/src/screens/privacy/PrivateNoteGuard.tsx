import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback } from 'react';

import { AppButton } from '../../components/AppButton';
import { useNoteQuery } from '../../hooks/useNoteQuery';
import { useServices } from '../../hooks/useServices';
import { CoveredContent, OpaqueCover } from './CoveredContent';
import { LockedNoteView } from './LockedNoteView';
import { useIsNoteLocked } from './useIsNoteLocked';

interface PrivateNoteGuardProps {
  route: { params: { noteId: string } };
  children: ReactNode;
}

/** The layout of a screen that opens from the editor. Another device can make its note private. */
export function PrivateNoteGuard({ route, children }: PrivateNoteGuardProps): ReactElement {
  const { noteId } = route.params;
  const { notes } = useServices();
  const navigation = useNavigation();
  const { data } = useNoteQuery(useCallback(() => notes.getPreviews([noteId]), [notes, noteId]));
  const cover = useIsNoteLocked(data?.[0]) ? (
    <OpaqueCover>
      <LockedNoteView noteId={noteId} shouldPromptOnMount={false} />
      <AppButton variant="plain" label="Back" onPress={() => navigation.goBack()} />
    </OpaqueCover>
  ) : null;

  return <CoveredContent cover={cover}>{children}</CoveredContent>;
}
