import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { AppButton } from '../../components/AppButton';
import { AppSheet } from '../../components/AppSheet';
import { Banner } from '../../components/Banner';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { ErrorView } from '../../components/ErrorView';
import { KeyboardIcon, MicOffIcon } from '../../components/icons';
import { getUserMessage, UserFacingError } from '../../domain/userFacingError';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import { PermissionDeniedError } from '../../services/media/mediaPermissions';
import type { NoteSheetProps } from '../editor/noteSheetProps';
import { PermissionNotice } from '../media/PermissionNotice';
import { RecorderPanel } from './RecorderPanel';

const START_FAILURE_MESSAGE =
  'Another app may be using the microphone, or this device may be out of space.';

/** Opening it starts a recording, or shows the one in progress. Closing it does not stop it. */
export function RecorderSheet(props: NoteSheetProps): ReactElement | null {
  return props.isOpen ? <OpenRecorderSheet {...props} /> : null;
}

function OpenRecorderSheet({ note, onClose }: NoteSheetProps): ReactElement {
  const { media, adapters } = useServices();
  const { recorder } = media;
  const runAction = useActionRunner();
  const recordingNoteId = useStore(recorder.store, (state) => state.recording?.noteId ?? note.id);
  const [startError, setStartError] = useState<unknown>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  useEffect(() => {
    if (startError !== null) return;
    recorder.startRecording(note.id).catch((error: unknown) => {
      if (!(error instanceof UserFacingError)) adapters.reportError(error);
      setStartError(error);
    });
  }, [recorder, note.id, startError, adapters]);

  useEffect(
    () =>
      recorder.store.subscribe(({ recording }) => {
        if (!recording) onClose();
      }),
    [recorder, onClose],
  );

  function renderContent(): ReactElement {
    if (startError instanceof PermissionDeniedError) {
      return <PermissionNotice error={startError} onOpenSettings={onClose} />;
    }
    if (startError !== null) {
      return (
        <ErrorView
          icon={MicOffIcon}
          title="Can’t record"
          message={getUserMessage(startError, START_FAILURE_MESSAGE)}
          onRetry={() => setStartError(null)}
        />
      );
    }
    return (
      <>
        {recordingNoteId !== note.id && (
          <Banner message="This recording will be saved in the note where it started." />
        )}
        <RecorderPanel onDiscard={() => setIsConfirmingDiscard(true)} />
        <AppButton
          variant="plain"
          icon={KeyboardIcon}
          label="Type while recording"
          onPress={onClose}
        />
      </>
    );
  }

  return (
    <>
      <AppSheet isOpen title="Voice memo" onClose={onClose}>
        {renderContent()}
      </AppSheet>
      <ConfirmationDialog
        isOpen={isConfirmingDiscard}
        isDestructive
        title="Discard this recording?"
        message="It will be deleted, and this can’t be undone."
        confirmLabel="Discard"
        cancelLabel="Keep"
        onConfirm={() => runAction(recorder.discardRecording)}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
