import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { AppPressable } from '../../components/AppPressable';
import { AppSheet } from '../../components/AppSheet';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import {
  CameraIcon,
  FolderOpenIcon,
  ImagesIcon,
  ShareIcon,
  VideoIcon,
} from '../../components/icons';
import {
  ATTACHMENT_COUNT_LIMIT_TEXT,
  ATTACHMENT_SIZE_LIMIT_TEXT,
  hasMaxAttachments,
} from '../../domain/media/attachment';
import { MAX_ATTACHMENT_COUNT } from '../../domain/note/noteLimits';
import { getUserMessage, UserFacingError } from '../../domain/userFacingError';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useServices } from '../../hooks/useServices';
import type { PickedFile } from '../../platform/documentPicker';
import { PermissionDeniedError } from '../../services/media/mediaPermissions';
import type { AttachmentSource } from '../../services/media/pickerService';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import type { NoteSheetProps } from '../editor/noteSheetProps';
import { PermissionNotice } from './PermissionNotice';

const SOURCE_OPTIONS = [
  { source: 'cameraPhoto', label: 'Take photo', icon: CameraIcon, swatch: 'blue' },
  { source: 'cameraVideo', label: 'Record video', icon: VideoIcon, swatch: 'red' },
  { source: 'library', label: 'Photo library', icon: ImagesIcon, swatch: 'green' },
  { source: 'files', label: 'Files', icon: FolderOpenIcon, swatch: 'orange' },
] as const;

export function AttachSheet(props: NoteSheetProps): ReactElement | null {
  return props.isOpen ? <OpenAttachSheet {...props} /> : null;
}

function OpenAttachSheet({ note, onClose }: NoteSheetProps): ReactElement {
  const { media, toasts, adapters } = useServices();
  const { notePalettes } = useAppTheme();
  const styles = useStyles();
  const runAction = useActionRunner();
  const [activeSource, setActiveSource] = useState<AttachmentSource | null>(null);
  const [failureMessages, setFailureMessages] = useState<string[]>([]);
  const [permissionError, setPermissionError] = useState<PermissionDeniedError | null>(null);
  const [skippedCapture, setSkippedCapture] = useState<PickedFile | null>(null);
  const isMounted = useRef(false);
  const isFull = hasMaxAttachments(note);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  /** Copying continues if the user closes the sheet. */
  function showFailures(messages: string[]): void {
    if (isMounted.current) setFailureMessages(messages);
    else toasts.showToast({ message: messages.join('\n'), tone: 'error' });
  }

  async function attachFromSource(source: AttachmentSource): Promise<void> {
    setActiveSource(source);
    setFailureMessages([]);
    try {
      const result = await media.attachFromSource(note.id, source);
      setSkippedCapture(result.skippedCapture);
      if (result.skippedMessages.length > 0) showFailures(result.skippedMessages);
      else if (result.attachments.length > 0 && isMounted.current) onClose();
    } catch (error) {
      if (!(error instanceof UserFacingError)) adapters.reportError(error);
      if (error instanceof PermissionDeniedError) setPermissionError(error);
      else showFailures([getUserMessage(error, 'Nothing was attached. Please try again.')]);
    }
    setActiveSource(null);
  }

  if (permissionError) {
    return (
      <AppSheet isOpen title="Attach" onClose={onClose}>
        <PermissionNotice error={permissionError} onOpenSettings={() => setPermissionError(null)} />
      </AppSheet>
    );
  }
  return (
    <AppSheet
      isOpen
      title="Attach"
      onClose={onClose}
      headerAccessory={
        note.attachments.length > 0 && (
          <AppText variant="footnote" colour="secondaryText">
            {note.attachments.length} of {MAX_ATTACHMENT_COUNT}
          </AppText>
        )
      }
    >
      {failureMessages.map((message) => (
        <Banner key={message} tone="error" message={message} />
      ))}
      {skippedCapture && (
        <AppButton
          variant="secondary"
          icon={ShareIcon}
          label="Save it somewhere else"
          onPress={() =>
            runAction(() => adapters.shareSheet.shareFile(skippedCapture.uri, skippedCapture.mime))
          }
        />
      )}
      {isFull && failureMessages.length === 0 && (
        <Banner
          tone="warning"
          message={`${ATTACHMENT_COUNT_LIMIT_TEXT} Remove one to add another.`}
        />
      )}
      <View style={styles.options}>
        {SOURCE_OPTIONS.map(({ source, label, icon: Icon, swatch }) => (
          <AppPressable
            key={source}
            aria-label={label}
            aria-busy={activeSource === source}
            disabled={isFull || activeSource !== null}
            onPress={() => void attachFromSource(source)}
            style={[styles.option, activeSource === source && styles.activeOption]}
          >
            <View style={[styles.icon, { backgroundColor: notePalettes[swatch].fill }]}>
              {activeSource === source ? (
                <ActivityIndicator aria-hidden color={notePalettes[swatch].foreground} />
              ) : (
                <Icon size={24} color={notePalettes[swatch].foreground} />
              )}
            </View>
            <AppText variant="calloutStrong" style={styles.centredText}>
              {label}
            </AppText>
          </AppPressable>
        ))}
      </View>
      <AppText variant="footnote" colour="secondaryText" style={styles.centredText}>
        {ATTACHMENT_SIZE_LIMIT_TEXT}
      </AppText>
    </AppSheet>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colours.surface,
  },
  activeOption: { opacity: 1 },
  icon: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  centredText: { textAlign: 'center' },
}));
